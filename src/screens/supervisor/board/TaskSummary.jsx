import { useNavigation } from '@react-navigation/native';
import {
  DISCREPANCY_TYPE_LABELS,
  PRIORITY_LABELS,
  TASK_STATUS_LABELS,
} from '@shelfhand/domain/vocabulary.js';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Snowflake from 'lucide-react-native/icons/snowflake';
import User from 'lucide-react-native/icons/user';
import { MenuGroup } from '../../../components/MenuGroup.jsx';
import { MenuRow } from '../../../components/MenuRow.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { useDates } from '../../../hooks/useDates.js';
import { useNow } from '../../../hooks/useNow.js';
import { usePagedList } from '../../../hooks/usePagedList.js';
import { joinParts } from '../common/text.js';
import { formatDiscrepancyGoods, formatReason } from '../discrepancies/discrepancyText.js';
import { isActiveTask, isOverdue } from './taskText.js';

const SOURCES = {
  purchase_order: { noun: 'Purchase order', routeName: 'PurchaseOrder', paramName: 'orderId' },
  sales_order: { noun: 'Sales order', routeName: 'SalesOrder', paramName: 'orderId' },
  count: { noun: 'Count', routeName: 'CountReview', paramName: 'countId' },
};

function OpenDiscrepancyNotices({ taskId }) {
  const navigation = useNavigation();
  const { rows } = usePagedList('/discrepancies', { taskId, resolved: false });
  return rows.map(discrepancy => (
    <Notice
      key={discrepancy.id}
      tone={discrepancy.type === 'conflict' ? 'bad' : 'warning'}
      title={
        discrepancy.type === 'conflict'
          ? 'Needs supervisor'
          : DISCREPANCY_TYPE_LABELS[discrepancy.type]
      }
      action={{
        label: 'Open discrepancy',
        onPress: () => navigation.navigate('Discrepancy', { discrepancyId: discrepancy.id }),
      }}
    >
      {joinParts(formatDiscrepancyGoods(discrepancy), formatReason(discrepancy))}
    </Notice>
  ));
}

function describeLatestEvent(task, dates) {
  if (task.finishedAt) {
    return joinParts(TASK_STATUS_LABELS[task.status], dates.formatDateTime(task.finishedAt));
  }
  return task.status === 'in_progress'
    ? joinParts('Started', dates.formatDateTime(task.startedAt))
    : joinParts('Created', dates.formatDateTime(task.createdAt));
}

/** What needs attention on a task, who has it, when it is due and what it belongs to. */
export function TaskSummary({ task, onEditSchedule }) {
  const navigation = useNavigation();
  const dates = useDates();
  const isLate = isOverdue(task, useNow());
  // Only the list knows a task's attention and the type of its source.
  const { rows } = usePagedList('/tasks', { sourceId: task.sourceId, type: task.type });
  const listedTask = rows.find(row => row.id === task.id);
  const source = SOURCES[listedTask?.sourceType];
  const openSource = () =>
    navigation.navigate(source.routeName, { [source.paramName]: task.sourceId });

  return (
    <>
      <OpenDiscrepancyNotices taskId={task.id} />
      {listedTask?.attention?.type === 'review' && (
        <Notice
          tone="warning"
          icon={Snowflake}
          title="Ready for review"
          action={{ label: 'Review count', onPress: openSource }}
        >
          Its stock stays frozen until you approve.
        </Notice>
      )}
      <MenuGroup>
        <MenuRow
          icon={User}
          label={task.assigneeName ?? 'Unassigned'}
          description={describeLatestEvent(task, dates)}
        />
        <MenuRow
          icon={Clock}
          tone={isLate ? 'bad' : undefined}
          label={joinParts(`${PRIORITY_LABELS[task.priority]} priority`, isLate && 'overdue')}
          description={
            task.dueAt ? joinParts('Due', dates.formatDateTime(task.dueAt)) : 'No due time'
          }
          onPress={isActiveTask(task) ? onEditSchedule : undefined}
        />
        <MenuRow
          icon={FileText}
          label={task.ref}
          description={source?.noun}
          onPress={source && openSource}
        />
      </MenuGroup>
    </>
  );
}
