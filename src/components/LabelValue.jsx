import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../hooks/useHasLargeText.js';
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
  const hasLargeText = useHasLargeText();
  const isInline = inline && !hasLargeText;
  return (
    <View accessible {...props} style={[isInline && styles.inline, style]}>
      <Text
        variant={inline ? 'secondary' : 'caption'}
        color="muted"
        style={isInline && styles.inlineLabel}
      >
        {label}
      </Text>
      <Text
        variant={large ? 'headline' : 'body'}
        weight={large ? 'bold' : 'semibold'}
        color={color}
        style={isInline && styles.inlineValue}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.lg },
  inlineLabel: { maxWidth: '60%' },
  inlineValue: { flex: 1, textAlign: 'right' },
});
