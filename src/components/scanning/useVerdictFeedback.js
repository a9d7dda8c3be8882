import { useCallback } from 'react';
import { usePlatform } from '../../hooks/usePlatform.js';
import { useSettings } from '../../hooks/useSettings.js';

const VIBRATION_MS = { good: 60, bad: 500 };

/** Returns a function that plays a verdict's vibration and tone, as far as the settings allow. */
export function useVerdictFeedback() {
  const { haptics, sound } = usePlatform();
  const [{ vibration: isVibrationOn, sound: isSoundOn }] = useSettings();

  return useCallback(
    verdict => {
      const tone = verdict.result === 'ok' ? 'good' : 'bad';
      if (isVibrationOn) {
        haptics.vibrate(VIBRATION_MS[tone]);
      }
      if (isSoundOn) {
        sound.play(tone);
      }
    },
    [haptics, sound, isVibrationOn, isSoundOn],
  );
}
