import { zodResolver } from '@hookform/resolvers/zod';
import { locationSchema } from '@shelfhand/domain/schemas/masterData.js';
import { ZONE_LABELS, ZONES } from '@shelfhand/domain/vocabulary.js';
import { useForm, useWatch } from 'react-hook-form';
import { FormChipGroup, FormQuantityField } from '../../../components/forms/fields.jsx';
import { useScanTarget } from '../../../scanning/useScanTarget.js';
import { BarcodeField, CodeField, fillCodeField } from './CodeField.jsx';
import { RecordFormSheet } from './RecordFormSheet.jsx';
import { ZONE_DESCRIPTIONS } from './zones.js';

const EMPTY_LOCATION = { code: '', barcode: '', zone: 'storage', pickSeq: null };
const ZONE_OPTIONS = ZONES.map(zone => ({ value: zone, label: ZONE_LABELS[zone] }));

function toFormValues({ code, barcode, zone, pickSeq }) {
  return { code, barcode: barcode === code ? '' : barcode, zone, pickSeq };
}

export function ZoneField({ control }) {
  const zone = useWatch({ control, name: 'zone' });
  return (
    <FormChipGroup
      control={control}
      name="zone"
      label="Zone"
      options={ZONE_OPTIONS}
      hint={ZONE_DESCRIPTIONS[zone]}
    />
  );
}

export function PickSequenceField(props) {
  return (
    <FormQuantityField
      name="pickSeq"
      inputMode="numeric"
      placeholder="After the last location"
      hint="Pickers walk from low numbers to high."
      {...props}
    />
  );
}

export function LocationForm({ record, ...sheetProps }) {
  const form = useForm({
    resolver: zodResolver(locationSchema),
    defaultValues: toFormValues(record ?? EMPTY_LOCATION),
  });
  const { control } = form;
  useScanTarget(scan => fillCodeField(form, form.getValues('code') ? 'barcode' : 'code', scan));
  return (
    <RecordFormSheet form={form} record={record} {...sheetProps}>
      <CodeField control={control} name="code" label="Code" placeholder="A-01-1" />
      <ZoneField control={control} />
      <BarcodeField
        control={control}
        name="barcode"
        label="Barcode"
        hint="Scan the label that is already there, or leave this empty to use the code."
      />
      <PickSequenceField control={control} label="Pick sequence" />
    </RecordFormSheet>
  );
}
