import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing, useColors } from '../theme/index.js';
import { Text } from './Text.jsx';

export function Spinner({ label, style }) {
  const colors = useColors();
  return (
    <View style={[styles.container, style]}>
      <ActivityIndicator aria-label={label ?? 'Loading'} size="large" color={colors.primary} />
      {label ? <Text variant="secondary">{label}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
});
