import { Platform } from 'react-native';

/** Props of every vertical scroll view. In a browser it takes the focus, so that keys scroll it. */
export const SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  ...Platform.select({
    web: { tabIndex: 0 },
    // The iOS number pads have no key that closes them.
    ios: { keyboardDismissMode: 'on-drag' },
  }),
};
