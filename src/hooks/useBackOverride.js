import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useBrowserBack } from './useBrowserBack.js';

/** While `isEnabled`, Android's or the browser's Back calls `onBack` and stays on the screen. */
export function useBackOverride(onBack, isEnabled) {
  const isActive = useIsFocused() && isEnabled;
  useBrowserBack(onBack, isActive);
  useEffect(() => {
    if (!isActive || Platform.OS === 'web') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive, onBack]);
}
