import { memo, useId } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { createStyles, radius, sizes, spacing, useColors } from '../theme/index.js';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

const LABEL_COLORS = {
  primary: 'onPrimary',
  outline: 'primary',
  danger: 'onSolid',
  dangerOutline: 'bad',
  link: 'info',
};

const Gloss = memo(function Gloss() {
  const colors = useColors();
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.primaryGloss} />
            <Stop offset="1" stopColor={colors.primary} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

export function Button({
  label,
  variant = 'primary',
  icon,
  disabled = false,
  loading = false,
  compact = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const colors = useColors();
  const isLink = variant === 'link';
  const color = disabled ? 'onDisabled' : LABEL_COLORS[variant];
  return (
    <Touchable
      {...props}
      disabled={Boolean(disabled || loading)}
      aria-busy={loading}
      style={[
        styles.button,
        compact && styles.compact,
        styles[variant],
        disabled && !isLink && styles.disabled,
        style,
      ]}
    >
      {variant === 'primary' && !disabled && <Gloss />}
      {loading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !loading && <Icon icon={icon} size={20} color={color} />}
      <Text
        variant={compact || isLink ? 'strong' : 'subtitle'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  button: {
    minHeight: sizes.flowTouch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  compact: { minHeight: sizes.touch },
  primary: { backgroundColor: colors.primary },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.primary },
  danger: { backgroundColor: colors.badSolid },
  dangerOutline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.bad },
  link: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.sm,
  },
  disabled: { backgroundColor: colors.disabled, borderColor: colors.disabled },
  label: { flexShrink: 1 },
}));
