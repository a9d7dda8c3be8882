import { triggerPattern } from 'react-native-haptic-feedback';

// The app has its own vibration switch, and a phone on silent must still signal a wrong scan.
const OPTIONS = { enableVibrateFallback: true, ignoreAndroidSystemSettings: true };

export const haptics = {
  vibrate(durationMs) {
    triggerPattern([{ time: 0, type: 'continuous', duration: durationMs, intensity: 1 }], OPTIONS);
  },
};
