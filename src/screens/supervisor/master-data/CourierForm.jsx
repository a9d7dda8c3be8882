import { zodResolver } from '@hookform/resolvers/zod';
import { courierSchema } from '@shelfhand/domain/schemas/masterData.js';
import { useForm } from 'react-hook-form';
import { FormTextField } from '../../../components/forms/fields.jsx';
import { RecordFormSheet } from './RecordFormSheet.jsx';

export function CourierForm({ record, ...sheetProps }) {
  const form = useForm({
    resolver: zodResolver(courierSchema),
    defaultValues: { name: record?.name ?? '' },
  });
  return (
    <RecordFormSheet form={form} record={record} {...sheetProps}>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
        hint="Operators choose this name when they hand parcels over."
      />
    </RecordFormSheet>
  );
}
