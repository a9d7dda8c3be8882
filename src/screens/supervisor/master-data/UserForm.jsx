import { zodResolver } from '@hookform/resolvers/zod';
import { userSchema } from '@shelfhand/domain/schemas/masterData.js';
import { ROLE_LABELS, ROLES } from '@shelfhand/domain/vocabulary.js';
import { useForm, useWatch } from 'react-hook-form';
import { FormChipGroup, FormTextField } from '../../../components/forms/fields.jsx';
import { getNextFieldProps } from '../../../components/forms/nextField.js';
import { Notice } from '../../../components/Notice.jsx';
import { useSession } from '../../../hooks/useSession.js';
import { RecordFormSheet } from './RecordFormSheet.jsx';

const EMPTY_USER = { displayName: '', email: '', role: 'operator' };
const ROLE_OPTIONS = ROLES.map(role => ({ value: role, label: ROLE_LABELS[role] }));

const ROLE_DESCRIPTIONS = {
  operator: 'Sees only their own tasks, and no stock levels.',
  supervisor: 'Assigns work, approves counts, and manages orders, master data and people.',
};

export function UserForm({ record, ...sheetProps }) {
  const { user } = useSession();
  const { displayName, email, role } = record ?? EMPTY_USER;
  const form = useForm({
    resolver: zodResolver(userSchema),
    defaultValues: { displayName, email, role },
  });
  const { control } = form;
  const chosenRole = useWatch({ control, name: 'role' });
  return (
    <RecordFormSheet form={form} record={record} {...sheetProps}>
      <FormTextField
        control={control}
        name="displayName"
        {...getNextFieldProps(form, 'email')}
        label="Name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="email"
        label="E-mail"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        editable={!record}
        hint={
          record
            ? 'To change the address, add the person again and deactivate this entry.'
            : 'They sign in with a code that is sent to this address.'
        }
      />
      <FormChipGroup
        control={control}
        name="role"
        label="Role"
        options={ROLE_OPTIONS}
        hint={ROLE_DESCRIPTIONS[chosenRole]}
      />
      {record?.id === user.id && chosenRole === 'operator' && (
        <Notice tone="warning">
          This is you. Only another supervisor can give you this role back.
        </Notice>
      )}
      {record?.openTaskCount > 0 && chosenRole === 'supervisor' && (
        <Notice tone="warning">
          Supervisors hold no tasks, so theirs will go back to the board.
        </Notice>
      )}
    </RecordFormSheet>
  );
}
