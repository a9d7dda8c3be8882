import { zodResolver } from '@hookform/resolvers/zod';
import { formatQuantity } from '@shelfhand/domain/quantities.js';
import { writeOffSchema } from '@shelfhand/domain/schemas/discrepancies.js';
import { createIdSchema } from '@shelfhand/domain/schemas/fields.js';
import { useForm, useWatch } from 'react-hook-form';
import {
  FormChipGroup,
  FormQuantityField,
  FormSelectField,
  FormTextField,
} from '../../../components/forms/fields.jsx';
import { FormSheet } from '../../../components/forms/FormSheet.jsx';
import { showToast } from '../../../components/toast.jsx';
import { useResource } from '../../../hooks/useResource.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { joinParts } from '../common/text.js';

const OUTCOME_OPTIONS = [
  { value: true, label: 'Pick it again' },
  { value: false, label: 'Ship short' },
];

const formSchema = writeOffSchema.extend({ lineId: createIdSchema('Choose the item.') });

/** Writes off goods that are broken or missing at the packing bench. */
export function WriteOffSheet({ discrepancy, onClose }) {
  const { post } = useWrite();
  const { data: task } = useResource(`/tasks/${discrepancy.taskId}`);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { lineId: discrepancy.lineId, qty: 1, pickAgain: true, note: '' },
  });
  const { control } = form;
  const lineId = useWatch({ control, name: 'lineId' });
  const lineOptions = (task?.lines ?? []).map(line => {
    const { name, sku, unit } = task.items[line.itemId];
    return {
      value: line.id,
      label: name,
      description: joinParts(sku, `${formatQuantity(line.qtyTarget)} picked`),
      unit,
    };
  });

  async function writeOffGoods(values) {
    await post(`/discrepancies/${discrepancy.id}/write-off`, values);
    showToast(
      values.pickAgain
        ? 'Written off. A new pick is on the board'
        : 'Written off. The order ships short',
    );
  }

  return (
    <FormSheet
      visible
      destructive
      title="Write off"
      form={form}
      submitLabel="Write off"
      onSubmit={writeOffGoods}
      onClose={onClose}
    >
      <FormSelectField control={control} name="lineId" label="Item" options={lineOptions} />
      <FormQuantityField
        control={control}
        name="qty"
        label="Quantity broken or missing"
        unit={lineOptions.find(option => option.value === lineId)?.unit}
      />
      <FormChipGroup control={control} name="pickAgain" label="Then" options={OUTCOME_OPTIONS} />
      <FormTextField control={control} name="note" label="Note (optional)" />
    </FormSheet>
  );
}
