import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBrowserBack } from '../hooks/useBrowserBack.js';

/** Wraps every screen of a stack. A `tabBar` takes over the bottom inset from the screen. */
export function ScreenLayout({ navigation, route, tabBar, children }) {
  const insets = useSafeAreaInsets();
  const hasTabBar = Boolean(tabBar);
  const screenInsets = useMemo(
    () => (hasTabBar ? { ...insets, bottom: 0 } : insets),
    [insets, hasTabBar],
  );
  const isFirstRoute = navigation.getState().routes[0].key === route.key;
  useBrowserBack(() => navigation.goBack(), !isFirstRoute);
  return (
    <View style={styles.fill}>
      <SafeAreaInsetsContext.Provider value={screenInsets}>
        {children}
      </SafeAreaInsetsContext.Provider>
      {tabBar}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
