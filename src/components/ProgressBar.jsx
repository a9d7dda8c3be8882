import { View } from 'react-native';
import { createStyles, radius } from '../theme/index.js';

export function ProgressBar({ value, total, label = 'Progress', style }) {
  const styles = useStyles();
  const percentage = total > 0 ? Math.min(100, Math.floor((value / total) * 100)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}
    >
      <View
        style={[styles.fill, percentage === 100 && styles.complete, { width: `${percentage}%` }]}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  track: {
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.primary },
  complete: { backgroundColor: colors.good },
}));
