import { View } from 'react-native';
import { createStyles, radius, spacing } from '../theme/index.js';
import { Text } from './Text.jsx';

const MAX_COUNT = 99;

/** The amber counter on an icon. The parent's label must carry `count` for screen readers. */
export function CountBadge({ count, style }) {
  const styles = useStyles();
  if (!count) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.anchor, style]}>
      <View style={styles.badge}>
        <Text variant="caption" weight="bold" color="onAccent" maxFontSizeMultiplier={1.2}>
          {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  // Wider than the icon beneath, so that three characters stay on one line.
  anchor: { position: 'absolute', width: 44, alignItems: 'center', pointerEvents: 'none' },
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
