import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useColors } from '../theme/index.js';
import { ScreenLayout } from './ScreenLayout.jsx';

const Stack = createNativeStackNavigator();

const DOCUMENT_TITLE = { enabled: false };

/** A native stack of `screens`, a map from route name to component. The first is the initial route. */
export function ScreenStack({
  screens,
  initialState,
  onStateChange,
  getScreenOptions,
  renderTabBar,
  children,
  ...navigatorProps
}) {
  const colors = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } }),
    [colors],
  );
  const renderScreenLayout = props => <ScreenLayout {...props} tabBar={renderTabBar?.(props)} />;
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
      initialState={initialState}
      onStateChange={onStateChange}
    >
      <Stack.Navigator
        screenOptions={({ route }) => ({ headerShown: false, ...getScreenOptions?.(route) })}
        screenLayout={renderScreenLayout}
        {...navigatorProps}
      >
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}
