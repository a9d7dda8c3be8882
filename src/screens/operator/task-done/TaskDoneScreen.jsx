import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Button } from '../../../components/Button.jsx';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { Section } from '../../../components/Section.jsx';
import { ConflictNotice } from '../../../components/sync/ConflictNotice.jsx';
import { Text } from '../../../components/Text.jsx';
import { useMyWork } from '../../../hooks/useMyWork.js';
import { useNow } from '../../../hooks/useNow.js';
import { useSyncStatus } from '../../../hooks/useSyncStatus.js';
import { useTask } from '../../../hooks/useTask.js';
import { useTaskActions } from '../../../hooks/useTaskActions.js';
import { AssignedTaskCard } from '../AssignedTaskCard.jsx';
import { GuardedFooter } from '../frame/GuardedFooter.jsx';
import { ManifestButton } from '../handover/ManifestButton.jsx';
import { PrintLabelsButton } from '../PrintLabelsButton.jsx';
import { TaskHeader } from '../TaskHeader.jsx';
import { formatTaskTitle } from '../taskText.js';
import { TaskUnavailable } from '../TaskUnavailable.jsx';
import { useOpenFlow } from '../useOpenFlow.js';
import { useScanRefusal } from '../useStrayScans.js';
import { SummaryCard } from './SummaryCard.jsx';
import { chooseNextTask, summariseTasks } from './taskSummary.js';

function Outcome({ finishedTasks, couriers }) {
  const { isOnline, queuedCount } = useSyncStatus();
  const [task] = finishedTasks;
  // The server has the last word, and can refuse a finish that the phone accepted.
  if (!task) {
    return (
      <EmptyState
        drawing="error"
        title="Not finished after all"
        message="Your supervisor has been told. Carry on with another task."
      />
    );
  }
  return (
    <>
      <SummaryCard summary={summariseTasks(finishedTasks, couriers)} />
      {!isOnline && queuedCount > 0 && (
        <Notice tone="info" icon={CloudOff}>
          Saved on this phone. It is sent by itself once you are back online.
        </Notice>
      )}
      {task.type === 'pack' && (
        <PrintLabelsButton
          variant="outline"
          label="Print parcel labels"
          request={{ kind: 'parcels', taskId: task.id, parcelCount: task.details.parcels.length }}
        />
      )}
      {task.type === 'handover' && <ManifestButton handoverId={task.details.handoverId} />}
    </>
  );
}

function NextTask({ task, isSameOrder }) {
  const navigation = useNavigation();
  const nowMs = useNow();
  const { queuedCount, isSyncing } = useSyncStatus();
  if (!task) {
    return (
      <Text color="muted" align="center">
        {queuedCount > 0 || isSyncing
          ? 'Any further work arrives with the next sync.'
          : 'That was your last task for now.'}
      </Text>
    );
  }
  return (
    <Section title={isSameOrder ? 'Next for this order' : 'Up next'}>
      <AssignedTaskCard
        task={task}
        nowMs={nowMs}
        onPress={() => navigation.replace('TaskDetail', { taskId: task.id })}
      />
    </Section>
  );
}

function TaskDone({ task, taskIds }) {
  const navigation = useNavigation();
  const openFlow = useOpenFlow();
  const { getTask } = useTaskActions();
  const { tasks, couriers, conflicts } = useMyWork();
  useScanRefusal('Not counted. Start a task first.');
  const finishedTasks = taskIds.map(getTask).filter(candidate => candidate?.status === 'done');
  const nextTask = chooseNextTask(
    tasks.filter(({ id }) => !taskIds.includes(id)),
    task,
  );
  return (
    <Screen
      header={<TaskHeader title={taskIds.length > 1 ? 'Handover' : formatTaskTitle(task)} />}
      footer={
        <GuardedFooter>
          <Button
            label="My Tasks"
            variant={nextTask ? 'outline' : 'primary'}
            onPress={() => navigation.navigate('MyTasks')}
          />
          {nextTask && <Button label="Start next" onPress={() => openFlow(nextTask.id)} />}
        </GuardedFooter>
      }
    >
      {conflicts
        .filter(conflict => taskIds.includes(conflict.taskId))
        .map(conflict => (
          <ConflictNotice key={conflict.id} conflict={conflict} showTask={taskIds.length > 1} />
        ))}
      <Outcome finishedTasks={finishedTasks} couriers={couriers} />
      <NextTask task={nextTask} isSameOrder={nextTask?.sourceId === task.sourceId} />
    </Screen>
  );
}

/** `route.params.taskIds` names every task of a handover that covered several. */
export function TaskDoneScreen({ route }) {
  const { taskId, taskIds = [taskId] } = route.params;
  const task = useTask(taskId);
  return task ? <TaskDone task={task} taskIds={taskIds} /> : <TaskUnavailable taskId={taskId} />;
}
