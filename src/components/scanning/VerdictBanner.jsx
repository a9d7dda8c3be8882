import CircleCheck from 'lucide-react-native/icons/circle-check';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { createStyles, radius, sizes, spacing } from '../../theme/index.js';
import { Icon } from '../Icon.jsx';
import { Text } from '../Text.jsx';
import { Touchable } from '../Touchable.jsx';
import { useIsRecent } from './useIsRecent.js';

const FLASH_MS = 300;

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

/** Shows the last verdict until the next one replaces it. `action` is `{label, onPress}`. */
export function VerdictBanner({ verdict, onUndo, action, style }) {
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
  const isGood = verdict.result === 'ok';
  const link = action ?? (isGood && onUndo ? { label: 'Undo', onPress: onUndo } : null);
  const flashStyle = isGood ? styles.goodFlash : styles.badFlash;

  return (
    <View
      testID="verdict"
      style={[styles.banner, isGood ? styles.good : styles.bad, isFlashing && flashStyle, style]}
    >
      <Icon icon={isGood ? CircleCheck : OctagonX} size={isGood ? 28 : 34} color="onSolid" />
      <View key={alertKey} role="alert" style={styles.words}>
        {verdict.title ? (
          <Text variant="title" color="onSolid">
            {verdict.title}
          </Text>
        ) : null}
        <Text
          variant={verdict.title ? 'body' : 'subtitle'}
          color="onSolid"
          numberOfLines={isGood ? 2 : undefined}
        >
          {getExplanation(verdict)}
        </Text>
      </View>
      {link && (
        <Touchable onPress={link.onPress} style={styles.link}>
          <Text variant="strong" color="onSolid" style={styles.linkText}>
            {link.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.flowTouch,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
  },
  good: { backgroundColor: colors.goodSolid },
  bad: { backgroundColor: colors.badSolid },
  goodFlash: { boxShadow: `0 0 0 4px ${colors.aimGood}` },
  badFlash: { boxShadow: `0 0 0 4px ${colors.aimBad}` },
  words: { flex: 1, paddingVertical: spacing.sm },
  link: {
    justifyContent: 'center',
    minHeight: sizes.flowTouch,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
  },
  linkText: { textDecorationLine: 'underline' },
}));
