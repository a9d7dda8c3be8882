import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/index.js';
import { Text } from './Text.jsx';

export function LabelValue({
  label,
  value,
  color,
  large = false,
  inline = false,
  style,
  ...props
}) {
  return (
    <View accessible {...props} style={[inline && styles.inline, style]}>
      <Text variant={inline ? 'secondary' : 'caption'} color="muted">
        {label}
      </Text>
      <Text
        variant={large ? 'headline' : 'body'}
        weight={large ? 'bold' : 'semibold'}
        color={color}
        style={inline && styles.inlineValue}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.lg },
  inlineValue: { flex: 1, textAlign: 'right' },
});
