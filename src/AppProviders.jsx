import { StatusBar } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { LaunchScreen } from './components/LaunchScreen.jsx';
import { ToastHost } from './components/toast.jsx';
import { PlatformContext } from './hooks/usePlatform.js';
import { ScanProvider } from './scanning/ScanProvider.jsx';
import { StoreProvider } from './store/StoreProvider.jsx';
import { ThemeProvider } from './theme/index.js';

export function AppProviders({ platform, children }) {
  return (
    <PlatformContext value={platform}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <StatusBar barStyle="light-content" />
          <StoreProvider platform={platform} fallback={<LaunchScreen />}>
            <ScanProvider>{children}</ScanProvider>
          </StoreProvider>
          <ToastHost />
        </ThemeProvider>
      </SafeAreaProvider>
    </PlatformContext>
  );
}
