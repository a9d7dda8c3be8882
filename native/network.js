import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// NetInfo would probe an outside host. The app's own requests tell whether its server is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  httpAdapter: 'xhr',
  openSocket: url => new WebSocket(url),

  /** Calls `listener(isConnected)` when the connection changes or the app is shown again. */
  subscribe(listener) {
    const notify = ({ isConnected }) => listener(isConnected !== false);
    const unsubscribeFromNetInfo = NetInfo.addEventListener(notify);
    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        NetInfo.refresh().then(notify);
      }
    });
    return () => {
      unsubscribeFromNetInfo();
      appStateSubscription.remove();
    };
  },
};
