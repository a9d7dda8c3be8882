import { browser } from './browser.js';
import { Camera } from './Camera.jsx';
import { files } from './files.js';
import { haptics } from './haptics.js';
import { KeyboardScanner } from './KeyboardScanner.jsx';
import { network } from './network.js';
import { passkeys } from './passkeys.js';
import { secrets } from './secrets.js';
import { sound } from './sound.js';
import { storage } from './storage.js';
import { tabs } from './tabs.js';

export const platform = {
  serverUrl: window.location.origin,
  browser,
  Camera,
  files,
  haptics,
  KeyboardScanner,
  network,
  passkeys,
  secrets,
  sound,
  storage,
  tabs,
};
