import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 300;

/**
 * Covers its parent just after mounting. A sheet's confirm button appears where the button that
 * opened the sheet was, so the second tap of a double tap would confirm unread.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  // A phone would otherwise flatten away a view that draws nothing.
  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
