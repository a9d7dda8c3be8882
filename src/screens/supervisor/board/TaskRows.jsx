import { formatQuantity } from '@shelfhand/domain/quantities.js';
import { SCAN_SOURCE_LABELS } from '@shelfhand/domain/vocabulary.js';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Keyboard from 'lucide-react-native/icons/keyboard';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge.jsx';
import { Card } from '../../../components/Card.jsx';
import { IconTile } from '../../../components/IconTile.jsx';
import { RecordCard } from '../../../components/RecordCard.jsx';
import { Row } from '../../../components/Row.jsx';
import { Text } from '../../../components/Text.jsx';
import { useDates } from '../../../hooks/useDates.js';
import { formatSku, joinParts } from '../common/text.js';

const SCAN_APPEARANCES = {
  ok: { icon: Check, tone: 'good' },
  wrong: { icon: X, tone: 'bad', label: 'Refused' },
  unknown: { icon: CircleQuestionMark, tone: 'bad', label: 'Refused' },
};

function formatLineQuantity({ qtyTarget, qtyDone, status }) {
  if (qtyTarget === null) {
    return status === 'open' ? 'Not counted' : formatQuantity(qtyDone);
  }
  return `${formatQuantity(qtyDone)} of ${formatQuantity(qtyTarget)}`;
}

export function TaskLineCard({ task, line }) {
  const item = task.items[line.itemId];
  const shelfId = task.type === 'putaway' ? line.toLocationId : line.fromLocationId;
  return (
    <RecordCard
      title={item.name}
      subtitle={joinParts(task.locations[shelfId]?.code, formatSku(item))}
      trailing={<Text variant="strong">{formatLineQuantity(line)}</Text>}
      progress={line.qtyTarget !== null && { done: line.qtyDone, total: line.qtyTarget }}
    >
      {line.reason ? (
        <Text
          variant="label"
          color="warning"
        >{`${line.status === 'short' ? 'Short' : 'Reason'}: ${line.reason}`}</Text>
      ) : null}
    </RecordCard>
  );
}

export function ScanCard({ scan }) {
  const dates = useDates();
  const { icon, tone, label } = SCAN_APPEARANCES[scan.result];
  return (
    <Card role="group" aria-label={`Scan of ${scan.code}`}>
      <Row gap="md" align="flex-start">
        <IconTile icon={icon} tone={tone} size={36} />
        <View style={styles.summary}>
          <Row wrap>
            <Text variant="strong" numberOfLines={2} style={styles.code}>
              {scan.code || 'Unreadable code'}
            </Text>
            {label && <Badge label={label} tone={tone} />}
            {scan.source === 'manual' && (
              <Badge label={SCAN_SOURCE_LABELS.manual} tone="warning" icon={Keyboard} />
            )}
          </Row>
          <Text variant="secondary" color="text">
            {scan.message}
          </Text>
          <Text variant="caption" color="muted">
            {joinParts(dates.formatDateTime(scan.deviceTime ?? scan.at), scan.userName)}
          </Text>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: 2 },
  code: { flexGrow: 1, flexShrink: 1 },
});
