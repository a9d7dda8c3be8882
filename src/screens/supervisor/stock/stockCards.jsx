import { useNavigation } from '@react-navigation/native';
import { formatQuantity } from '@shelfhand/domain/quantities.js';
import { DEFAULT_UNIT } from '@shelfhand/domain/schemas/masterData.js';
import {
  COUNT_STATUS_LABELS,
  MOVEMENT_REASON_LABELS,
  TASK_STATUS_LABELS,
  TASK_TYPE_LABELS,
  ZONE_LABELS,
} from '@shelfhand/domain/vocabulary.js';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import { View } from 'react-native';
import { RecordCard } from '../../../components/RecordCard.jsx';
import { TaskCard } from '../../../components/TaskCard.jsx';
import { Text } from '../../../components/Text.jsx';
import { useDates } from '../../../hooks/useDates.js';
import { formatSku, formatVariance, joinParts } from '../common/text.js';
import { FROZEN_BADGE, StockFigures } from './StockFigures.jsx';

/** Names the item and the location of `row`, leaving out whichever `scope` has fixed. */
function describeSubject(row, scope) {
  return joinParts(!scope.itemId && row.name, !scope.locationId && row.locationCode);
}

function Amount({ text, unit, color }) {
  return (
    <View>
      <Text variant="headline" color={color} align="right">
        {text}
      </Text>
      {unit !== DEFAULT_UNIT && (
        <Text variant="caption" color="muted" align="right">
          {unit}
        </Text>
      )}
    </View>
  );
}

export function StockRowCard({ row, scope }) {
  const navigation = useNavigation();
  return (
    <RecordCard
      title={describeSubject(row, scope)}
      subtitle={scope.itemId ? ZONE_LABELS[row.zone] : formatSku(row)}
      badge={row.frozen && FROZEN_BADGE}
      onPress={() => navigation.push('Stock', { itemId: row.itemId, locationId: row.locationId })}
    >
      <StockFigures stock={row} />
    </RecordCard>
  );
}

export function MovementCard({ row, scope }) {
  const navigation = useNavigation();
  const dates = useDates();
  const origin = joinParts(describeSubject(row, scope), row.ref);
  const timeAndUser = joinParts(dates.formatDateTime(row.at), row.userName);
  return (
    <RecordCard
      {...(row.qty > 0 ? { icon: ArrowDownToLine, tone: 'good' } : { icon: ArrowUpFromLine })}
      title={MOVEMENT_REASON_LABELS[row.reason]}
      subtitle={origin ? `${origin}\n${timeAndUser}` : timeAndUser}
      trailing={
        <Amount
          text={formatVariance(row.qty)}
          unit={row.unit}
          color={row.qty > 0 ? 'good' : 'text'}
        />
      }
      onPress={
        row.taskId ? () => navigation.navigate('BoardTask', { taskId: row.taskId }) : undefined
      }
    />
  );
}

export function ReservationCard({ row, scope }) {
  const navigation = useNavigation();
  return (
    <TaskCard
      type="pick"
      title={joinParts(TASK_TYPE_LABELS.pick, row.ref)}
      subtitle={joinParts(
        describeSubject(row, scope),
        row.partyName,
        row.assigneeName ?? TASK_STATUS_LABELS.open,
      )}
      trailing={<Amount text={formatQuantity(row.qty)} unit={row.unit} color="warning" />}
      onPress={() => navigation.navigate('BoardTask', { taskId: row.taskId })}
    />
  );
}

export function FreezeCard({ row, scope }) {
  const navigation = useNavigation();
  const dates = useDates();
  return (
    <TaskCard
      type="count"
      title={joinParts(TASK_TYPE_LABELS.count, row.ref)}
      subtitle={joinParts(
        describeSubject(row, scope),
        !row.itemId && 'Whole location',
        dates.formatDateTime(row.frozenAt),
      )}
      badge={{ label: COUNT_STATUS_LABELS[row.countStatus], tone: 'info' }}
      onPress={() => navigation.navigate('CountReview', { countId: row.countId })}
    />
  );
}
