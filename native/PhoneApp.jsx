import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { App } from '../src/App.jsx';
import { platform } from './platform.js';

export function PhoneApp() {
  return (
    <GestureHandlerRootView>
      <App platform={platform} />
    </GestureHandlerRootView>
  );
}
