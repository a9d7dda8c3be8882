import { zodResolver } from '@hookform/resolvers/zod';
import { formatQuantity } from '@shelfhand/domain/quantities.js';
import { taskOptionsSchema } from '@shelfhand/domain/schemas/tasks.js';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { ConfirmDialog } from '../../../components/ConfirmDialog.jsx';
import { FormSheet } from '../../../components/forms/FormSheet.jsx';
import { showToast } from '../../../components/toast.jsx';
import { useWrite } from '../../../hooks/useWrite.js';
import { FigureCard } from '../common/FigureCard.jsx';
import { formatSku } from '../common/text.js';
import { AssigneeField, DEFAULT_TASK_OPTIONS, ScheduleFields } from './taskFields.jsx';
import { formatTaskTitle } from './taskText.js';

function ShortageDialog({ shortages, ...props }) {
  return (
    <ConfirmDialog
      visible
      title="Not enough stock"
      message="An order ships once. If you release it now, you can reorder the balance after it is packed."
      cancelLabel="Wait for stock"
      confirmLabel="Release what there is"
      {...props}
    >
      {shortages.map(shortage => (
        <FigureCard
          key={shortage.lineId}
          title={shortage.name}
          subtitle={formatSku(shortage)}
          figures={[
            { label: 'Ordered', value: formatQuantity(shortage.qtyOrdered) },
            { label: 'Available', value: formatQuantity(shortage.qtyAvailable) },
            { label: 'Short', value: formatQuantity(shortage.qtyShort), color: 'bad' },
          ]}
        />
      ))}
    </ConfirmDialog>
  );
}

/** Creates a task by posting `body` with an assignee, a priority and a due time to `path`. */
export function ReleaseSheet({ title, submitLabel, path, body, onReleased, onClose }) {
  const { post } = useWrite();
  const form = useForm({
    resolver: zodResolver(taskOptionsSchema),
    defaultValues: DEFAULT_TASK_OPTIONS,
  });
  const [shortages, setShortages] = useState(null);

  async function createTask(options) {
    const task = await post(path, { ...body, ...options });
    const destination = task.assigneeName ? `assigned to ${task.assigneeName}` : 'is on the board';
    showToast(`${formatTaskTitle(task)} ${destination}`);
    onReleased?.(task);
  }

  async function releaseInFull(options) {
    try {
      await createTask(options);
    } catch (error) {
      setShortages(error.details?.shortages ?? null);
      throw error;
    }
  }

  async function releaseInPart() {
    try {
      await createTask({ ...form.getValues(), allowPartial: true });
    } catch (error) {
      throw error.code === 'insufficient_stock'
        ? new Error('Nothing on this order is in stock yet.')
        : error;
    }
    onClose();
  }

  return (
    <FormSheet
      visible
      title={title}
      form={form}
      submitLabel={submitLabel}
      onSubmit={releaseInFull}
      onClose={onClose}
    >
      <AssigneeField control={form.control} />
      <ScheduleFields control={form.control} />
      {shortages && (
        <ShortageDialog
          shortages={shortages}
          onConfirm={releaseInPart}
          onClose={() => setShortages(null)}
        />
      )}
    </FormSheet>
  );
}
