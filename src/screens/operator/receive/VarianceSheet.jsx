import { listVariances } from '@shelfhand/domain/flows/receive.js';
import { formatCount } from '@shelfhand/domain/messages.js';
import { formatQuantity } from '@shelfhand/domain/quantities.js';
import { SUGGESTED_REASONS } from '@shelfhand/domain/vocabulary.js';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge.jsx';
import { Card } from '../../../components/Card.jsx';
import { Row } from '../../../components/Row.jsx';
import { Text } from '../../../components/Text.jsx';
import { TextField } from '../../../components/TextField.jsx';
import { spacing } from '../../../theme/index.js';
import { FlowButton } from '../frame/FlowButton.jsx';
import { ListSheet } from '../frame/ListSheet.jsx';
import { ReasonChips } from '../frame/ReasonChips.jsx';
import { createReasonOptions, findNoteFault, formatReason } from '../frame/reasons.js';
import { useTaskDraft } from '../frame/useTaskDraft.js';

const REASON_OPTIONS = {
  short: createReasonOptions(SUGGESTED_REASONS.receiveShort),
  over: createReasonOptions(SUGGESTED_REASONS.receiveOver),
};

/** A row's `id` includes its direction, so a reason for a shortage never explains an excess. */
function listVarianceRows(task) {
  return listVariances(task).map(({ line, variance }) => {
    const direction = variance < 0 ? 'short' : 'over';
    return {
      id: `${line.id}/${direction}`,
      line,
      item: task.items[line.itemId],
      direction,
      qty: Math.abs(variance),
    };
  });
}

function VarianceCard({ row: { line, item, direction, qty }, reason, onChange }) {
  return (
    <Card style={styles.card}>
      <Row>
        <View style={styles.names}>
          <Text variant="strong" numberOfLines={2}>
            {item.name}
          </Text>
          <Text variant="secondary">
            Received {formatQuantity(line.qtyDone)} of {formatQuantity(line.qtyTarget, item.unit)}
          </Text>
        </View>
        <Badge
          label={`${formatQuantity(qty)} ${direction}`}
          tone={direction === 'short' ? 'bad' : 'warning'}
        />
      </Row>
      <ReasonChips
        aria-label={`Reason for ${item.name}`}
        options={REASON_OPTIONS[direction]}
        value={reason}
        onChange={onChange}
      />
    </Card>
  );
}

/** Asks for a reason on every line that is short or over, and then finishes the receipt. */
export function VarianceSheet({ flow }) {
  const { task } = flow;
  const [reasons, setReasons] = useTaskDraft(task.id, 'reasons', {});
  const [note, setNote] = useTaskDraft(task.id, 'note', '');
  const rows = useMemo(() => listVarianceRows(task), [task]);
  const shortRows = rows.filter(row => row.direction === 'short');
  const shortReasons = [...new Set(shortRows.map(row => reasons[row.id]))];
  const missingCount = rows.filter(row => !reasons[row.id]).length;
  const noteFault = findNoteFault(note);

  function setReason(changedRows, reason) {
    setReasons({ ...reasons, ...Object.fromEntries(changedRows.map(row => [row.id, reason])) });
  }

  function finishReceipt() {
    flow.closeSheet();
    flow.finishTasks({
      reasons: rows.map(row => ({
        lineId: row.line.id,
        reason: formatReason({ reason: reasons[row.id], note: note.trim() }),
      })),
    });
  }

  return (
    <ListSheet
      title={`${formatCount(rows.length, 'line needs', 'lines need')} a reason`}
      header={
        shortRows.length > 1 && (
          <ReasonChips
            label="Same reason for every short line"
            options={REASON_OPTIONS.short}
            value={shortReasons.length === 1 ? shortReasons[0] : null}
            onChange={reason => setReason(shortRows, reason)}
          />
        )
      }
      rows={rows}
      renderRow={row => (
        <VarianceCard
          row={row}
          reason={reasons[row.id]}
          onChange={reason => setReason([row], reason)}
        />
      )}
      footer={
        <TextField
          label="Note (optional)"
          value={note}
          error={noteFault}
          returnKeyType="done"
          onChangeText={setNote}
        />
      }
      buttons={
        <FlowButton
          label="Finish receipt"
          blocker={
            missingCount > 0
              ? `${formatCount(missingCount, 'reason')} needed`
              : noteFault && 'Shorten the note'
          }
          onPress={finishReceipt}
        />
      }
      onClose={flow.closeSheet}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  names: { flex: 1 },
});
