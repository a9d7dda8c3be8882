// First, because it defines the crypto.getRandomValues that action uuids are made from.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { PhoneApp } from './native/PhoneApp.jsx';

AppRegistry.registerComponent('Shelfhand', () => PhoneApp);
