import { DEFAULT_PRIORITY, PRIORITY_LABELS } from '@shelfhand/domain/vocabulary.js';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { FormChipGroup, FormDueTimeField } from '../../../components/forms/fields.jsx';
import { PickerField } from '../../../components/PickerField.jsx';
import { useResource } from '../../../hooks/useResource.js';
import { AssigneeSheet } from './AssigneeSheet.jsx';

export const DEFAULT_TASK_OPTIONS = { assigneeId: null, priority: DEFAULT_PRIORITY, dueAt: null };

const PRIORITY_OPTIONS = Object.entries(PRIORITY_LABELS).map(([priority, label]) => ({
  value: Number(priority),
  label,
}));

export function AssigneeField({ control, heldPicks }) {
  const { field, fieldState } = useController({ control, name: 'assigneeId' });
  const [isOpen, setIsOpen] = useState(false);
  const workloads = useResource('/workloads');
  const assignee = workloads.data?.data.find(person => person.id === field.value);

  function selectAssignee(option) {
    field.onChange(option.value);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        label="Assign to"
        icon={User}
        text={assignee?.displayName}
        placeholder="Nobody yet"
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AssigneeSheet
          title="Assign to"
          value={field.value}
          heldPicks={heldPicks}
          onSelect={selectAssignee}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function ScheduleFields({ control }) {
  return (
    <>
      <FormChipGroup
        control={control}
        name="priority"
        label="Priority"
        options={PRIORITY_OPTIONS}
      />
      <FormDueTimeField control={control} name="dueAt" />
    </>
  );
}
