import { StyleSheet, View } from 'react-native';
import { createStyles, radius, sizes, spacing } from '../theme/index.js';
import { Text } from './Text.jsx';

/** Puts an input between its label and its error or hint. */
export function Field({ label, error, hint, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="secondary" weight="medium" color="bad">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});

/** The box that text fields and pickers share. */
export const useInputBoxStyles = createStyles(colors => ({
  box: {
    minHeight: sizes.flowTouch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  readOnly: { backgroundColor: colors.field },
  invalid: { borderColor: colors.bad, boxShadow: `0 0 0 1px ${colors.bad}` },
}));
