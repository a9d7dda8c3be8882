import { StyleSheet, View } from 'react-native';
import { radius, spacing, useColors } from '../theme/index.js';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';

export function Badge({ label, tone = 'neutral', icon, style }) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }, style]}>
      {icon && <Icon icon={icon} size={14} color={tone} />}
      <Text variant="caption" weight="semibold" color={tone} maxFontSizeMultiplier={1.6}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 24,
    paddingHorizontal: 10,
    borderRadius: radius.pill,
  },
});
