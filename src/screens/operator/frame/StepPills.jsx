import Check from 'lucide-react-native/icons/check';
import ListIcon from 'lucide-react-native/icons/list';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon.jsx';
import { IconButton } from '../../../components/IconButton.jsx';
import { Text } from '../../../components/Text.jsx';
import { createStyles, radius, spacing } from '../../../theme/index.js';
import { useIsCompact } from './useIsCompact.js';

const TEXT_COLORS = { done: 'good', current: 'onPrimary', upcoming: 'muted' };
const STATE_LABELS = { done: 'done', current: 'current step', upcoming: 'to come' };

const StepPill = memo(function StepPill({ label, state, canShrink }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${label}, ${STATE_LABELS[state]}`}
      style={[styles.pill, styles[state], canShrink && styles.shrink]}
    >
      {state === 'done' && <Icon icon={Check} size={16} color="good" />}
      <Text
        variant="label"
        color={TEXT_COLORS[state]}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.shrink}
      >
        {label}
      </Text>
    </View>
  );
});

function getStepState(index, currentIndex) {
  if (index === currentIndex) {
    return 'current';
  }
  return index < currentIndex ? 'done' : 'upcoming';
}

/** `labels` maps each step to its text, in order. Only the first, often a code, can shrink. */
export function StepPills({ labels, current, onShowLines }) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const steps = Object.keys(labels);
  return (
    <View style={styles.row}>
      <View role="list" aria-label="Steps" style={styles.pills}>
        {steps.map((step, index) => (
          <StepPill
            key={step}
            label={labels[step]}
            canShrink={index === 0}
            state={getStepState(index, steps.indexOf(current))}
          />
        ))}
      </View>
      {isCompact && onShowLines && (
        <IconButton
          large
          icon={ListIcon}
          label="All lines"
          color="info"
          onPress={onShowLines}
          style={styles.linesButton}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  pills: { flex: 1, flexDirection: 'row', gap: 6 },
  pill: {
    flexGrow: 1,
    minWidth: '22%',
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
  },
  done: { backgroundColor: colors.goodTint },
  current: { backgroundColor: colors.primary },
  upcoming: { backgroundColor: colors.neutralTint },
  shrink: { flexShrink: 1 },
  linesButton: { marginVertical: -spacing.md, marginRight: -spacing.lg },
}));
