import { Platform, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createStyles, radius, shadows, spacing, useColors } from '../theme/index.js';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

const MAX_FONT_SCALE = 1.3;
const MAX_LARGE_DIGITS = 2;
const NARROW_WIDTH = 360;
// The window width at which a one-word label such as "Unassigned" just fits its tile.
const MIN_UNSCALED_WIDTH = 310;
// A toggle button is "pressed" in a browser and "selected" on a phone.
const TOGGLE_STATE_PROP = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

export function StatTile({ label, value, icon, color = 'info', selected = false, onPress }) {
  const styles = useStyles();
  const colors = useColors();
  const valueText = String(value ?? '–');
  const Container = onPress ? Touchable : View;
  const { width } = useWindowDimensions();
  const isNarrow = width < NARROW_WIDTH;
  const maxLabelScale = Math.max(1, Math.min(MAX_FONT_SCALE, width / MIN_UNSCALED_WIDTH));
  const roleProps = onPress
    ? { onPress, [TOGGLE_STATE_PROP]: selected }
    : { role: 'group', accessible: true };
  return (
    <Container
      aria-label={`${label} ${valueText}`}
      {...roleProps}
      style={[styles.tile, isNarrow && styles.narrow, selected && styles.selected]}
    >
      <View aria-hidden style={styles.wave}>
        <Svg width="100%" height="100%" viewBox="0 0 120 44" preserveAspectRatio="none">
          <Path d="M0 11C18 3 32 4 52 10S92 12 120 2V44H0z" fill={colors.cardWave} />
        </Svg>
      </View>
      <Text variant="caption" weight="bold" numberOfLines={2} maxFontSizeMultiplier={maxLabelScale}>
        {label}
      </Text>
      <View style={styles.figures}>
        <Text
          variant={valueText.length > MAX_LARGE_DIGITS ? 'title' : 'instruction'}
          weight="bold"
          color="text"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.value}
        >
          {valueText}
        </Text>
        <Icon icon={icon} size={26} color={color} style={styles.icon} />
      </View>
    </Container>
  );
}

const useStyles = createStyles(colors => ({
  tile: {
    flex: 1,
    justifyContent: 'space-between',
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
    boxShadow: shadows.tile,
  },
  narrow: { paddingLeft: spacing.sm },
  selected: { boxShadow: `0 0 0 3px ${colors.accent}` },
  wave: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 44,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
    overflow: 'hidden',
  },
  // A long value wraps the icon out of view, and is never cut short itself.
  figures: {
    height: 48,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingRight: 10,
    overflow: 'hidden',
  },
  value: { lineHeight: 42, minHeight: 48 },
  icon: { alignSelf: 'flex-end' },
}));
