import { LookupScreen } from './LookupScreen.jsx';
import { ScanSettingsScreen } from './ScanSettingsScreen.jsx';

export const scanningScreens = { Lookup: LookupScreen, ScanSettings: ScanSettingsScreen };
