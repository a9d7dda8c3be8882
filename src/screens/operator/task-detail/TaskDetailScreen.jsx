import { findStartBlocker, getPrompt } from '@shelfhand/domain/flows/prompt.js';
import { PRIORITY_LABELS, TASK_STATUS_LABELS } from '@shelfhand/domain/vocabulary.js';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { Card } from '../../../components/Card.jsx';
import { Divider } from '../../../components/Divider.jsx';
import { Footer } from '../../../components/Footer.jsx';
import { LabelValue } from '../../../components/LabelValue.jsx';
import { List } from '../../../components/List.jsx';
import { ProgressBar } from '../../../components/ProgressBar.jsx';
import { Row } from '../../../components/Row.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ConflictNotice } from '../../../components/sync/ConflictNotice.jsx';
import { TaskTypeIcon } from '../../../components/TaskTypeIcon.jsx';
import { Text } from '../../../components/Text.jsx';
import { useDates } from '../../../hooks/useDates.js';
import { useHasLargeText } from '../../../hooks/useHasLargeText.js';
import { useTask } from '../../../hooks/useTask.js';
import { spacing } from '../../../theme/index.js';
import { ParcelRow } from '../handover/ParcelRow.jsx';
import { LineRow } from '../lines/LineRow.jsx';
import { ShortageNotice } from '../pack/ShortageNotice.jsx';
import { ToteCard } from '../pick/ToteCard.jsx';
import { TaskDoneScreen } from '../task-done/TaskDoneScreen.jsx';
import { TaskHeader } from '../TaskHeader.jsx';
import { formatTaskSize, formatTaskTitle } from '../taskText.js';
import { TaskUnavailable } from '../TaskUnavailable.jsx';
import { useOpenFlow } from '../useOpenFlow.js';
import { useScanRefusal } from '../useStrayScans.js';

const JOB_DESCRIPTIONS = {
  receive: 'Scan the delivery against its order.',
  putaway: 'Take each item from staging to its shelf.',
  pick: 'Collect the order, shelf by shelf.',
  pack: 'Match the tote to its order, then weigh it.',
  handover: 'Scan the parcels out to the courier.',
  count: 'Count what you find on each shelf.',
};

function TaskOverview({ task, progress }) {
  const dates = useDates();
  const hasLargeText = useHasLargeText();
  return (
    <Card style={styles.overview}>
      <Row gap="md">
        {!hasLargeText && <TaskTypeIcon type={task.type} />}
        <Text variant="subtitle" style={styles.description}>
          {JOB_DESCRIPTIONS[task.type]}
        </Text>
      </Row>
      <Divider />
      <Row wrap gap="md" justify="space-between">
        <LabelValue label="Status" value={TASK_STATUS_LABELS[task.status]} />
        <LabelValue label="Priority" value={PRIORITY_LABELS[task.priority]} />
        <LabelValue
          label="Due"
          value={task.dueAt ? dates.formatDateTime(task.dueAt) : 'Any time'}
        />
      </Row>
      {task.status === 'in_progress' && (
        <ProgressBar value={progress.done} total={progress.total} />
      )}
    </Card>
  );
}

function TaskDetail({ task }) {
  const openFlow = useOpenFlow();
  const { progress, parcels, toteCode } = getPrompt(task);
  const startBlocker = findStartBlocker(task);
  const startLabel = task.status === 'in_progress' ? 'Continue' : 'Start';
  useScanRefusal(`Not counted. Tap ${startLabel} first.`);
  const rowProps = parcels
    ? {
        rows: parcels,
        getKey: parcel => parcel.label,
        renderRow: parcel => (
          <Card>
            <ParcelRow {...parcel} />
          </Card>
        ),
      }
    : { rows: task.lines, renderRow: line => <LineRow task={task} line={line} /> };
  return (
    <Screen
      scroll={false}
      header={
        <TaskHeader
          title={formatTaskTitle(task)}
          bandLeft={task.type === 'count' ? 'Blind count' : task.partyName}
          bandRight={formatTaskSize(task)}
        />
      }
      footer={
        <Footer note={startBlocker}>
          <Button
            label={startLabel}
            disabled={Boolean(startBlocker)}
            onPress={() => openFlow(task.id)}
          />
        </Footer>
      }
    >
      <List
        {...rowProps}
        header={
          <>
            {task.conflicts
              .filter(conflict => !conflict.resolved)
              .map(conflict => (
                <ConflictNotice key={conflict.id} conflict={conflict} />
              ))}
            <TaskOverview task={task} progress={progress} />
            {toteCode && <ToteCard task={task} toteCode={toteCode} />}
            {task.type === 'pack' && <ShortageNotice shortages={task.details.shortages} />}
            <Text role="heading" variant="strong">
              {parcels ? 'Parcels' : 'Lines'}
            </Text>
          </>
        }
        empty={{ drawing: 'shelf', message: 'No items are listed. Scan whatever you find.' }}
      />
    </Screen>
  );
}

export function TaskDetailScreen({ route }) {
  const { taskId } = route.params;
  const task = useTask(taskId);
  if (!task) {
    return <TaskUnavailable taskId={taskId} />;
  }
  return task.status === 'done' ? <TaskDoneScreen route={route} /> : <TaskDetail task={task} />;
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
  description: { flex: 1 },
});
