import { createStyles, radius, sizes } from '../theme/index.js';
import { CountBadge } from './CountBadge.jsx';
import { Icon } from './Icon.jsx';
import { Touchable } from './Touchable.jsx';

export function IconButton({
  icon,
  label,
  color = 'text',
  variant = 'plain',
  large = false,
  badgeCount,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[
        styles.button,
        large && styles.large,
        variant === 'outline' && styles.outline,
        props.disabled && styles.disabled,
        style,
      ]}
    >
      <Icon icon={icon} size={24} color={color} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  large: { width: sizes.flowTouch, height: sizes.flowTouch },
  outline: { borderWidth: 1, borderColor: colors.primary },
  disabled: { opacity: 0.4 },
  badge: { top: 3, left: 13 },
}));
