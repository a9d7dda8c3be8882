import { getLineProgress } from '@shelfhand/domain/flows/lines.js';
import { formatCount } from '@shelfhand/domain/messages.js';
import { TASK_STATUS_LABELS } from '@shelfhand/domain/vocabulary.js';
import { useState } from 'react';
import { Button } from '../../../components/Button.jsx';
import { Footer } from '../../../components/Footer.jsx';
import { usePagedList } from '../../../hooks/usePagedList.js';
import { useResource } from '../../../hooks/useResource.js';
import { RecordLoader, RecordScreen, RecordTabs } from '../common/RecordScreen.jsx';
import { usePolling } from '../common/usePolling.js';
import { ParcelCard } from '../handovers/ParcelCard.jsx';
import { AssignTasksSheet } from './AssignTasksSheet.jsx';
import { CancelTaskDialog, ScheduleSheet } from './TaskDialogs.jsx';
import { ScanCard, TaskLineCard } from './TaskRows.jsx';
import { TaskSummary } from './TaskSummary.jsx';
import { formatTaskTitle, isActiveTask } from './taskText.js';

const EMPTY_MESSAGES = {
  contents: 'Nothing is expected here. Whatever the operator finds adds a line.',
  scans: 'Nothing has been scanned on this task.',
  refused: 'No scan was refused.',
  typed: 'No code was typed by hand.',
};

function formatProgress(task) {
  const { done, total } = getLineProgress(task);
  const hasProgress = total > 0 && task.status === 'in_progress';
  return hasProgress
    ? `${done} of ${formatCount(total, 'line')} done`
    : TASK_STATUS_LABELS[task.status];
}

/** Returns the list props that show a handover's parcels or any other task's lines. */
function getContentListProps(task) {
  if (task.type === 'handover') {
    return {
      rows: task.details.parcels,
      getKey: parcel => parcel.label,
      renderRow: parcel => <ParcelCard parcel={parcel} />,
    };
  }
  return { rows: task.lines, renderRow: line => <TaskLineCard task={task} line={line} /> };
}

function TaskView({ resource, task }) {
  const [tab, setTab] = useState('contents');
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);
  const isScanTab = tab !== 'contents';
  const scans = usePagedList(isScanTab ? `/tasks/${task.id}/scans` : null, {
    only: tab === 'scans' ? null : tab,
  });
  const scanListProps = {
    source: scans,
    getKey: scan => scan.sequence,
    renderRow: scan => <ScanCard scan={scan} />,
  };
  const tabs = [
    { value: 'contents', label: task.type === 'handover' ? 'Parcels' : 'Lines' },
    { value: 'scans', label: 'Scans' },
    { value: 'refused', label: 'Refused' },
    { value: 'typed', label: 'Typed' },
  ];

  return (
    <>
      <RecordScreen
        resource={resource}
        title={formatTaskTitle(task)}
        bandLeft={task.partyName ?? 'Blind count'}
        bandRight={formatProgress(task)}
        footer={
          isActiveTask(task) && (
            <Footer>
              <Button
                label="Cancel task"
                variant="dangerOutline"
                onPress={() => setDialog('cancel')}
              />
              <Button
                label={task.assigneeId ? 'Reassign' : 'Assign'}
                onPress={() => setDialog('assign')}
              />
            </Footer>
          )
        }
        empty={{ drawing: 'search', message: EMPTY_MESSAGES[tab] }}
        {...(isScanTab ? scanListProps : getContentListProps(task))}
      >
        <TaskSummary task={task} onEditSchedule={() => setDialog('schedule')} />
        <RecordTabs options={tabs} value={tab} onChange={setTab} />
      </RecordScreen>
      {dialog === 'assign' && <AssignTasksSheet tasks={[task]} onClose={closeDialog} />}
      {dialog === 'schedule' && <ScheduleSheet task={task} onClose={closeDialog} />}
      {dialog === 'cancel' && <CancelTaskDialog task={task} onClose={closeDialog} />}
    </>
  );
}

export function TaskPage({ taskId }) {
  const resource = useResource(`/tasks/${taskId}`);
  usePolling(resource.data?.status === 'in_progress');
  return (
    <RecordLoader resource={resource} title="Task">
      {task => <TaskView resource={resource} task={task} />}
    </RecordLoader>
  );
}

export function BoardTaskScreen({ route }) {
  return <TaskPage taskId={route.params.taskId} />;
}
