import { zodResolver } from '@hookform/resolvers/zod';
import { assignmentSchema } from '@shelfhand/domain/schemas/tasks.js';
import { useForm } from 'react-hook-form';
import { FormSheet } from '../../../components/forms/FormSheet.jsx';
import { Text } from '../../../components/Text.jsx';
import { showToast } from '../../../components/toast.jsx';
import { useWrite } from '../../../hooks/useWrite.js';
import { AssigneeField } from './taskFields.jsx';

/** Posts `{assigneeId}` to `path`, a command that creates a task such as a recount. */
export function FollowUpTaskSheet({
  path,
  message,
  successMessage,
  assigneeId = null,
  heldPicks,
  ...props
}) {
  const { post } = useWrite();
  const form = useForm({ resolver: zodResolver(assignmentSchema), defaultValues: { assigneeId } });

  async function createTask(values) {
    await post(path, values);
    showToast(successMessage);
  }

  return (
    <FormSheet visible form={form} onSubmit={createTask} {...props}>
      <Text color="muted">{message}</Text>
      <AssigneeField control={form.control} heldPicks={heldPicks} />
    </FormSheet>
  );
}
