import { lazy, Suspense } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ErrorBoundary } from '../components/ErrorBoundary.jsx';
import { LaunchScreen } from '../components/LaunchScreen.jsx';
import { usePlatform } from '../hooks/usePlatform.js';
import { useRequestContext } from '../hooks/useRequestContext.js';
import { useSession } from '../hooks/useSession.js';
import { authScreens } from '../screens/auth/screens.js';
import { ServerAddressScreen } from '../screens/server-address/ServerAddressScreen.jsx';
import { createStyles } from '../theme/index.js';
import { ScreenStack } from './ScreenStack.jsx';
import { OPERATOR_TABS } from './tabs.js';
import { useSavedRoutes } from './useSavedRoutes.js';
import { WarehouseNavigator } from './WarehouseNavigator.jsx';

// Keeps the supervisors' screens and form libraries out of an operator's first load.
const SupervisorNavigator = lazy(() => import('./SupervisorNavigator.jsx'));

const FIRST_RUN_SCREENS = { ServerAddress: ServerAddressScreen };
const SIGNED_OUT_SCREENS = { ...authScreens, ...FIRST_RUN_SCREENS };

function SessionNavigator() {
  const { baseURL } = useRequestContext();
  const { isSignedIn, user, role, warehouse } = useSession();
  if (!isSignedIn || !warehouse) {
    return <ScreenStack key={baseURL} screens={baseURL ? SIGNED_OUT_SCREENS : FIRST_RUN_SCREENS} />;
  }
  const scope = `${user.id}/${warehouse.id}`;
  return role === 'supervisor' ? (
    <SupervisorNavigator key={scope} />
  ) : (
    <WarehouseNavigator key={scope} tabs={OPERATOR_TABS} hasScanButton />
  );
}

export function RootNavigator() {
  const styles = useStyles();
  const { browser } = usePlatform();
  const savedRoutes = useSavedRoutes();
  return (
    <SafeAreaView edges={['left', 'right']} style={styles.root}>
      {/* Clearing the routes stops a screen that throws from being restored again and again. */}
      <ErrorBoundary onError={savedRoutes.clearState} onRestart={browser?.reloadPage}>
        <Suspense fallback={<LaunchScreen />}>
          <SessionNavigator />
        </Suspense>
      </ErrorBoundary>
    </SafeAreaView>
  );
}

const useStyles = createStyles(colors => ({
  root: { flex: 1, backgroundColor: colors.header },
}));
