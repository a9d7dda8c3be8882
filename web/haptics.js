export const haptics = {
  /** Safari has no vibration, and Chrome blocks it until the page has been touched. */
  vibrate(durationMs) {
    if (navigator.userActivation?.hasBeenActive) {
      navigator.vibrate?.(durationMs);
    }
  },
};
