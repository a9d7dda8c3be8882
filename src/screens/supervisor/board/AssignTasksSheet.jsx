import { formatCount } from '@shelfhand/domain/messages.js';
import { showToast } from '../../../components/toast.jsx';
import { useResource } from '../../../hooks/useResource.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { summariseNames } from '../common/text.js';
import { AssigneeSheet } from './AssigneeSheet.jsx';
import { formatTaskTitle } from './taskText.js';

function describeStartedWork(tasks) {
  const names = tasks.filter(task => task.status === 'in_progress').map(task => task.assigneeName);
  return (
    names.length > 0 &&
    `Started by ${summariseNames(names)}. Reassigning takes it from them and keeps the quantities so far.`
  );
}

/** Gives `tasks` to the person chosen, or takes them back. */
export function AssignTasksSheet({ tasks, onAssigned, onClose }) {
  const { post } = useWrite();
  const countTask = tasks.find(task => task.type === 'count');
  const count = useResource(countTask ? `/counts/${countTask.sourceId}` : null);
  const isSingle = tasks.length === 1;
  const subject = isSingle ? formatTaskTitle(tasks[0]) : formatCount(tasks.length, 'task');

  async function assignTasks({ value: assigneeId, label }) {
    onClose();
    try {
      await post('/tasks/assign', { taskIds: tasks.map(task => task.id), assigneeId });
      showToast(assigneeId ? `${subject} assigned to ${label}` : `${subject} unassigned`);
      onAssigned?.();
    } catch (error) {
      showToast(error.message, 'bad');
    }
  }

  return (
    <AssigneeSheet
      title={`Assign ${subject}`}
      value={(isSingle && tasks[0].assigneeId) || undefined}
      warning={describeStartedWork(tasks)}
      heldPicks={count.data?.heldPicks}
      onSelect={assignTasks}
      onClose={onClose}
    />
  );
}
