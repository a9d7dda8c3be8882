import { RecordCard } from './RecordCard.jsx';
import { TASK_TYPE_ICONS } from './TaskTypeIcon.jsx';

export function TaskCard({ type, ...props }) {
  return <RecordCard icon={TASK_TYPE_ICONS[type]} tone={type} {...props} />;
}
