import { zodResolver } from '@hookform/resolvers/zod';
import { formatCount } from '@shelfhand/domain/messages.js';
import { expandRack } from '@shelfhand/domain/racks.js';
import { rackSchema } from '@shelfhand/domain/schemas/masterData.js';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormSheet } from '../../../components/forms/FormSheet.jsx';
import { getNextFieldProps } from '../../../components/forms/nextField.js';
import { Notice } from '../../../components/Notice.jsx';
import { Row } from '../../../components/Row.jsx';
import { showToast } from '../../../components/toast.jsx';
import { useWrite } from '../../../hooks/useWrite.js';
import { useScanTarget } from '../../../scanning/useScanTarget.js';
import { CodeField, fillCodeField } from './CodeField.jsx';
import { PickSequenceField, ZoneField } from './LocationForm.jsx';

const EMPTY_RACK = { firstCode: '', lastCode: '', zone: 'storage', pickSeq: null };
const PREVIEW_LENGTH = 6;

function abbreviateCodes(codes) {
  const isShort = codes.length <= PREVIEW_LENGTH + 1;
  return isShort
    ? codes.join(', ')
    : `${codes.slice(0, PREVIEW_LENGTH).join(', ')} … ${codes[codes.length - 1]}`;
}

function RackPreview({ control }) {
  const [firstCode, lastCode] = useWatch({ control, name: ['firstCode', 'lastCode'] }).map(code =>
    code.trim(),
  );
  const codes = firstCode && lastCode ? expandRack(firstCode, lastCode).codes : [];
  if (codes.length === 0) {
    return (
      <Notice>
        Each number or letter that differs counts up. A-01-1 to A-05-4 makes 5 bays of 4 shelves.
      </Notice>
    );
  }
  return (
    <Notice tone="good" icon={Grid3x3} title={formatCount(codes.length, 'location')}>
      {abbreviateCodes(codes)}
    </Notice>
  );
}

export function RackForm({ onSaved, onClose }) {
  const { post } = useWrite();
  const form = useForm({ resolver: zodResolver(rackSchema), defaultValues: EMPTY_RACK });
  const { control } = form;
  useScanTarget(scan =>
    fillCodeField(form, form.getValues('firstCode') ? 'lastCode' : 'firstCode', scan),
  );

  async function saveRack(values) {
    const { count, ids } = await post('/locations/rack', values);
    showToast(`${formatCount(count, 'location')} added`);
    onSaved(ids);
  }

  return (
    <FormSheet
      visible
      title="New rack"
      form={form}
      submitLabel="Save"
      onSubmit={saveRack}
      onClose={onClose}
    >
      <Row gap="md" align="flex-start">
        <CodeField
          control={control}
          name="firstCode"
          {...getNextFieldProps(form, 'lastCode')}
          label="First code"
          placeholder="A-01-1"
          style={styles.half}
        />
        <CodeField
          control={control}
          name="lastCode"
          label="Last code"
          placeholder="A-05-4"
          style={styles.half}
        />
      </Row>
      <RackPreview control={control} />
      <ZoneField control={control} />
      <PickSequenceField control={control} label="First pick sequence" />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
});
