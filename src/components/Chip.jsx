import { createStyles, radius, sizes, spacing } from '../theme/index.js';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

export function Chip({ label, icon, trailingIcon, active = false, large = false, ...props }) {
  const styles = useStyles();
  const color = active ? 'onPrimary' : 'text';
  return (
    <Touchable
      {...props}
      style={[
        styles.chip,
        large && styles.large,
        active && styles.active,
        props.disabled && styles.disabled,
      ]}
    >
      {icon && <Icon icon={icon} size={18} color={color} />}
      <Text
        variant={large ? 'body' : 'label'}
        weight="semibold"
        align="center"
        color={color}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  chip: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  large: { minHeight: sizes.flowTouch, flexGrow: 1, flexBasis: '45%' },
  active: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
}));
