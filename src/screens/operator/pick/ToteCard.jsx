import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card.jsx';
import { LabelValue } from '../../../components/LabelValue.jsx';
import { spacing } from '../../../theme/index.js';
import { PrintLabelsButton } from '../PrintLabelsButton.jsx';

/** The order's tote. A reusable tote already has its label. */
export function ToteCard({ task, toteCode }) {
  const isReusable = Boolean(task.details.reusableToteCode);
  return (
    <Card style={styles.card}>
      <LabelValue
        label={isReusable ? 'Reusable tote' : 'Tote'}
        value={toteCode}
        style={styles.code}
      />
      {!isReusable && (
        <PrintLabelsButton
          label="Print tote label"
          request={{ kind: 'order-tote', taskId: task.id }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
  },
  code: { flexGrow: 1, flexShrink: 1 },
});
