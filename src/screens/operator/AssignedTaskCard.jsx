import { getOpenConflict, getPrompt } from '@shelfhand/domain/flows/prompt.js';
import { TaskCard } from '../../components/TaskCard.jsx';
import { useDates } from '../../hooks/useDates.js';
import { formatTaskSize, formatTaskTitle, getTaskBadge } from './taskText.js';

export function AssignedTaskCard({ task, nowMs, onPress }) {
  const dates = useDates();
  return (
    <TaskCard
      testID="assigned-task"
      type={task.type}
      title={formatTaskTitle(task)}
      subtitle={
        getOpenConflict(task)?.message ?? `${formatTaskSize(task)} · ${dates.formatDue(task.dueAt)}`
      }
      badge={getTaskBadge(task, nowMs)}
      progress={task.status === 'in_progress' ? getPrompt(task).progress : undefined}
      onPress={onPress}
    />
  );
}
