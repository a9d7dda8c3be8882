import { View } from 'react-native';
import { createStyles, radius } from '../theme/index.js';
import { MenuRow } from './MenuRow.jsx';

/** A setting that is on or off. The whole row is the switch, so a gloved thumb can hit it. */
export function SwitchRow({ value, onChange, ...props }) {
  const styles = useStyles();
  return (
    <MenuRow
      {...props}
      role="switch"
      aria-label={props.label}
      aria-checked={Boolean(value)}
      accessibilityHint={props.description}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn, props.disabled && styles.disabled]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const useStyles = createStyles(colors => ({
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.muted,
    borderRadius: radius.pill,
    backgroundColor: colors.field,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: 16,
    height: 16,
    marginHorizontal: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.muted,
  },
  thumbOn: { width: 24, height: 24, marginHorizontal: 2, backgroundColor: colors.onPrimary },
  disabled: { opacity: 0.4 },
}));
