import { getLineProgress } from '@shelfhand/domain/flows/lines.js';
import { TaskCard } from '../../../components/TaskCard.jsx';
import { useDates } from '../../../hooks/useDates.js';
import { useNow } from '../../../hooks/useNow.js';
import { describeTask, formatTaskTitle, getTaskBadge, isOverdue } from './taskText.js';

/** A task in a supervisor's list. With `onAssign`, an unassigned task offers "Assign". */
export function BoardTaskCard({ task, onAssign, ...props }) {
  const dates = useDates();
  const now = useNow();
  const title = formatTaskTitle(task);
  const canAssign = Boolean(onAssign) && task.status === 'open' && !task.attention;
  const hasBadge = !canAssign || isOverdue(task, now);
  const hasProgress = task.status === 'in_progress' && task.lines.length > 0 && !task.attention;
  return (
    <TaskCard
      type={task.type}
      title={title}
      subtitle={describeTask(task, dates)}
      badge={hasBadge && getTaskBadge(task, now)}
      action={canAssign && { label: 'Assign', 'aria-label': `Assign ${title}`, onPress: onAssign }}
      progress={hasProgress && getLineProgress(task)}
      {...props}
    />
  );
}
