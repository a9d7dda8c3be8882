import CircleCheck from 'lucide-react-native/icons/circle-check';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { createStyles, radius, sizes, spacing } from '../../theme/index.js';
import { Icon } from '../Icon.jsx';
import { Text } from '../Text.jsx';
import { Touchable } from '../Touchable.jsx';
import { useIsRecent } from './useIsRecent.js';

const FLASH_MS = 300;
const ICON_SIZE = 28;
// Any larger, and a refusal would push the instruction off a phone's screen.
const MAX_FONT_SCALE = 1.5;
const MIN_INDENTED_WIDTH = 375;

function getExplanation({ message, hint }) {
  return hint ? `${message} ${hint}` : message;
}

/** Returns a number that changes whenever `value` changes identity. */
function useChangeCount(value) {
  const [last, setLast] = useState({ value, count: 0 });
  if (last.value !== value) {
    setLast({ value, count: last.count + 1 });
  }
  return last.count;
}

function BannerText(props) {
  return <Text color="onSolid" maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}

function BannerLink({ label, onPress }) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <BannerText variant="strong" style={styles.linkText}>
        {label}
      </BannerText>
    </Touchable>
  );
}

function Acceptance({ verdict, alertKey, onUndo }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Icon icon={CircleCheck} size={ICON_SIZE} color="onSolid" />
      <View key={alertKey} role="alert" style={styles.fill}>
        <BannerText variant="subtitle" numberOfLines={2}>
          {verdict.message}
        </BannerText>
      </View>
      {onUndo && <BannerLink label="Undo" onPress={onUndo} />}
    </View>
  );
}

function Refusal({ verdict, action }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  return (
    <View role="alert" style={styles.refusal}>
      <View style={styles.row}>
        <Icon icon={OctagonX} size={ICON_SIZE} color="onSolid" />
        <BannerText variant="title" style={styles.fill}>
          {verdict.title}
        </BannerText>
        {action && <BannerLink {...action} />}
      </View>
      <BannerText style={width / fontScale >= MIN_INDENTED_WIDTH && styles.indented}>
        {getExplanation(verdict)}
      </BannerText>
    </View>
  );
}

/** Shows the last verdict until the next one replaces it. A refusal's `action` is `{label, onPress}`. */
export function VerdictBanner({ verdict, onUndo, action }) {
  const styles = useStyles();
  const isFlashing = useIsRecent(verdict, FLASH_MS);
  // A browser announces an alert when it is inserted, so a repeated text needs a new element.
  const alertKey = useChangeCount(verdict);

  useEffect(() => {
    if (verdict) {
      const title = verdict.title ? `${verdict.title}. ` : '';
      AccessibilityInfo.announceForAccessibility(title + getExplanation(verdict));
    }
  }, [verdict]);

  if (!verdict) {
    return null;
  }
  const tone = verdict.result === 'ok' ? 'good' : 'bad';
  return (
    <View
      testID="verdict"
      style={[styles.banner, styles[tone], isFlashing && styles[`${tone}Flash`]]}
    >
      {tone === 'good' ? (
        <Acceptance verdict={verdict} alertKey={alertKey} onUndo={onUndo} />
      ) : (
        <Refusal key={alertKey} verdict={verdict} action={action} />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  banner: {
    justifyContent: 'center',
    minHeight: sizes.flowTouch,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
  },
  good: { backgroundColor: colors.goodSolid },
  bad: { backgroundColor: colors.badSolid },
  goodFlash: { boxShadow: `0 0 0 4px ${colors.aimGood}` },
  badFlash: { boxShadow: `0 0 0 4px ${colors.aimBad}` },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1, paddingLeft: spacing.md, paddingVertical: 6 },
  refusal: { paddingTop: spacing.xs, paddingBottom: 10 },
  indented: { marginLeft: ICON_SIZE + spacing.md },
  link: {
    justifyContent: 'center',
    minHeight: sizes.flowTouch,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.card,
  },
  linkText: { textDecorationLine: 'underline' },
}));
