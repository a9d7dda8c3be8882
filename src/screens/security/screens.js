import { PasskeysScreen } from './PasskeysScreen.jsx';
import { SessionsScreen } from './SessionsScreen.jsx';

export const securityScreens = { Passkeys: PasskeysScreen, Sessions: SessionsScreen };
