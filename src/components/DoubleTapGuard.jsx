import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 300;

/**
 * Covers a sheet just after it opens. The second tap of a double tap would otherwise press whatever
 * appears under the finger, such as the button that confirms.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  // A phone would otherwise flatten away a view that draws nothing.
  return isActive ? (
    <View collapsable={false} style={[StyleSheet.absoluteFill, styles.guard]} />
  ) : null;
}

const styles = StyleSheet.create({
  guard: { zIndex: 2, userSelect: 'none' },
});
