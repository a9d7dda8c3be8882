import { StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { ProgressBar } from '../../../components/ProgressBar.jsx';
import { spacing } from '../../../theme/index.js';
import { formatNumber } from './importKinds.js';

// `index` is the stage's share of one bar. Reading starts when sending is complete.
const STAGES = {
  sending: { index: 0, title: 'Sending the file' },
  reading: { index: 0, title: 'Reading the file' },
  checking: { index: 1, title: 'Checking every row', hasCount: true },
  saving: { index: 2, title: 'Saving', hasCount: true },
};

export function ImportProgress({ progress: { stage, doneCount, totalCount }, isDryRun }) {
  const { index, title, hasCount } = STAGES[stage];
  const message = hasCount
    ? `${formatNumber(doneCount)} of ${formatNumber(totalCount)}`
    : 'Nothing is saved yet.';
  return (
    <EmptyState drawing="boxes" title={title} message={message}>
      <ProgressBar
        label={title}
        value={index + doneCount / (totalCount || 1)}
        total={isDryRun ? 2 : 3}
        style={styles.bar}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  bar: { width: '100%', maxWidth: 280, marginTop: spacing.sm },
});
