import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/index.js';

export function Row({ gap = 'sm', align = 'center', justify, wrap = false, style, ...props }) {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[styles.row, layout, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
