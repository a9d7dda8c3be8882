import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { operatorScreens } from '../screens/operator/screens.js';
import { ProfileScreen } from '../screens/profile/ProfileScreen.jsx';
import { scanningScreens } from '../screens/scanning/screens.js';
import { PasskeyOffer } from '../screens/security/PasskeyOffer.jsx';
import { securityScreens } from '../screens/security/screens.js';
import { ScreenStack } from './ScreenStack.jsx';
import { SideRail } from './SideRail.jsx';
import { TabBar } from './TabBar.jsx';
import { extendRouterWithTabs, isTabRoute } from './tabs.js';
import { useSavedRoutes } from './useSavedRoutes.js';

const MEMBER_SCREENS = {
  ...operatorScreens,
  ...scanningScreens,
  ...securityScreens,
  Profile: ProfileScreen,
};

const TAB_SCREEN_OPTIONS = { animation: 'none', gestureEnabled: false };

/** The signed-in app: every member's screens plus `roleScreens`, with a tab bar or a side rail. */
export function WarehouseNavigator({
  tabs,
  roleScreens,
  hasScanButton = false,
  hasSideRail = false,
}) {
  const homeName = tabs[0].name;
  const savedRoutes = useSavedRoutes();
  const [initialState] = useState(() => savedRoutes.loadState(homeName));

  function renderTabBar({ route, navigation }) {
    if (hasSideRail || !isTabRoute(tabs, route.name)) {
      return null;
    }
    const openLookup = () => navigation.navigate('Lookup');
    return (
      <TabBar
        tabs={tabs}
        selectedName={route.name}
        onSelect={navigation.navigate}
        onScan={hasScanButton ? openLookup : undefined}
      />
    );
  }

  function renderLayout({ state, navigation, children }) {
    const selectedRoute = state.routes.findLast(route => isTabRoute(tabs, route.name));
    return (
      <View style={styles.layout}>
        {hasSideRail && (
          <SideRail tabs={tabs} selectedName={selectedRoute?.name} onSelect={navigation.navigate} />
        )}
        <View style={styles.stack}>{children}</View>
      </View>
    );
  }

  return (
    <ScreenStack
      screens={{ ...MEMBER_SCREENS, ...roleScreens }}
      initialRouteName={homeName}
      initialState={initialState}
      onStateChange={savedRoutes.saveState}
      getScreenOptions={route => (isTabRoute(tabs, route.name) ? TAB_SCREEN_OPTIONS : null)}
      renderTabBar={renderTabBar}
      layout={renderLayout}
      UNSTABLE_router={stackRouter => extendRouterWithTabs(stackRouter, tabs)}
    >
      <PasskeyOffer />
    </ScreenStack>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row' },
  stack: { flex: 1 },
});
