import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 720;

/** True where the window, at the current text size, is too short for the regular spacing. */
export function useIsCompact() {
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return (height - insets.top - insets.bottom) / fontScale < MIN_REGULAR_HEIGHT;
}
