import { zodResolver } from '@hookform/resolvers/zod';
import { resolutionSchema } from '@shelfhand/domain/schemas/discrepancies.js';
import Plus from 'lucide-react-native/icons/plus';
import { useForm } from 'react-hook-form';
import { Chip } from '../../../components/Chip.jsx';
import { FormTextField } from '../../../components/forms/fields.jsx';
import { FormSheet } from '../../../components/forms/FormSheet.jsx';
import { Row } from '../../../components/Row.jsx';
import { showToast } from '../../../components/toast.jsx';
import { useWrite } from '../../../hooks/useWrite.js';

const SUGGESTED_NOTES = {
  short: ['Supplier told', 'Balance to follow', 'Credit requested'],
  over: ['Supplier told', 'Extra stock kept'],
  short_pick: ['Ships short', 'Customer told'],
  override: ['New location is fine'],
  problem: ['Fixed', 'Label reprinted', 'Location cleared'],
  conflict: ['Goods put back', 'Checked with the operator'],
};

export function ResolveSheet({ discrepancy, onClose }) {
  const { post } = useWrite();
  const form = useForm({ resolver: zodResolver(resolutionSchema), defaultValues: { note: '' } });

  function appendToNote(text) {
    const note = [form.getValues('note').trim(), `${text}.`].filter(Boolean).join(' ');
    form.setValue('note', note, { shouldDirty: true, shouldValidate: true });
  }

  async function resolveDiscrepancy(values) {
    await post(`/discrepancies/${discrepancy.id}/resolve`, values);
    showToast('Discrepancy resolved');
  }

  return (
    <FormSheet
      visible
      title="Resolve"
      form={form}
      submitLabel="Mark resolved"
      onSubmit={resolveDiscrepancy}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="note"
        label="Note"
        placeholder="How was it settled?"
        multiline
      />
      <Row wrap>
        {SUGGESTED_NOTES[discrepancy.type].map(text => (
          <Chip key={text} label={text} icon={Plus} onPress={() => appendToNote(text)} />
        ))}
      </Row>
    </FormSheet>
  );
}
