import { zodResolver } from '@hookform/resolvers/zod';
import { taskScheduleSchema } from '@shelfhand/domain/schemas/tasks.js';
import { useForm } from 'react-hook-form';
import { ConfirmDialog } from '../../../components/ConfirmDialog.jsx';
import { pickChangedValues } from '../../../components/forms/changedValues.js';
import { FormSheet } from '../../../components/forms/FormSheet.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { showToast } from '../../../components/toast.jsx';
import { useWrite } from '../../../hooks/useWrite.js';
import { ScheduleFields } from './taskFields.jsx';
import { formatTaskTitle } from './taskText.js';

const CANCELLATION_EFFECTS = {
  receive: 'Nothing has been booked, and the order can be released again.',
  putaway:
    'What was placed is booked to its shelves. The rest stays in staging, offered under New task.',
  pick: 'Its reservations are released. Whatever was picked goes to staging with a put-away task.',
  pack: 'The order stays picked, and is offered under New task.',
  handover: 'The order stays packed, and is offered under New task.',
  count: 'The count is cancelled and its stock is unfrozen, unchanged.',
};

export function CancelTaskDialog({ task, onClose }) {
  const { post } = useWrite();
  const isStarted = task.status === 'in_progress';

  async function cancelTask() {
    // Only an open or assigned task can be cancelled.
    if (isStarted) {
      await post(`/tasks/${task.id}/assign`, { assigneeId: null });
    }
    await post(`/tasks/${task.id}/cancel`, {});
    showToast(`${formatTaskTitle(task)} cancelled`);
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title={`Cancel ${formatTaskTitle(task)}?`}
      message={CANCELLATION_EFFECTS[task.type]}
      cancelLabel="Keep task"
      confirmLabel="Cancel task"
      onConfirm={cancelTask}
      onClose={onClose}
    >
      {isStarted && (
        <Notice tone="warning">{`${task.assigneeName} has started this task. It is taken back from them first.`}</Notice>
      )}
    </ConfirmDialog>
  );
}

export function ScheduleSheet({ task, onClose }) {
  const { patch } = useWrite();
  const form = useForm({
    resolver: zodResolver(taskScheduleSchema),
    defaultValues: { priority: task.priority, dueAt: task.dueAt },
  });
  return (
    <FormSheet
      visible
      title="Priority and due time"
      form={form}
      submitLabel="Save"
      onSubmit={values => patch(`/tasks/${task.id}`, pickChangedValues(form, values))}
      onClose={onClose}
    >
      <ScheduleFields control={form.control} />
    </FormSheet>
  );
}
