import { zodResolver } from '@hookform/resolvers/zod';
import { getProductCode } from '@shelfhand/domain/barcodes/codeKeys.js';
import { isMeasuredUnit } from '@shelfhand/domain/quantities.js';
import {
  DEFAULT_UNIT,
  itemSchema,
  MAX_EXTRA_BARCODES,
} from '@shelfhand/domain/schemas/masterData.js';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { Divider } from '../../../components/Divider.jsx';
import {
  FormChipGroup,
  FormQuantityField,
  FormTextField,
} from '../../../components/forms/fields.jsx';
import { getNextFieldProps } from '../../../components/forms/nextField.js';
import { IconButton } from '../../../components/IconButton.jsx';
import { Row } from '../../../components/Row.jsx';
import { Section } from '../../../components/Section.jsx';
import { Stack } from '../../../components/Stack.jsx';
import { Text } from '../../../components/Text.jsx';
import { useScanTarget } from '../../../scanning/useScanTarget.js';
import { spacing } from '../../../theme/index.js';
import { BarcodeField, CodeField, fillCodeField } from './CodeField.jsx';
import { RecordFormSheet } from './RecordFormSheet.jsx';

const EMPTY_ITEM = { sku: '', name: '', unit: DEFAULT_UNIT, barcode: '', barcodes: [] };
const COMMON_UNITS = [DEFAULT_UNIT, 'box', 'kg', 'l', 'm'].map(unit => ({
  value: unit,
  label: unit,
}));

function toFormValues({ sku, name, unit, barcode, barcodes }) {
  return { sku, name, unit, barcode: barcode === sku ? '' : barcode, barcodes };
}

function ExtraBarcodeRow({ control, index, unit, onRemove }) {
  // The main barcode is number 1.
  const number = index + 2;
  return (
    <Stack gap="sm">
      <Divider />
      <BarcodeField control={control} name={`barcodes.${index}.code`} label={`Barcode ${number}`} />
      <Row align="flex-start">
        <FormQuantityField
          control={control}
          name={`barcodes.${index}.packQty`}
          label="Pack size"
          aria-label={`Pack size of barcode ${number}`}
          unit={unit}
          style={styles.packSize}
        />
        <View style={styles.besideField}>
          <IconButton
            icon={Trash2}
            label={`Remove barcode ${number}`}
            color="bad"
            onPress={onRemove}
          />
        </View>
      </Row>
    </Stack>
  );
}

export function ItemForm({ record, ...sheetProps }) {
  const form = useForm({
    resolver: zodResolver(itemSchema),
    defaultValues: toFormValues(record ?? EMPTY_ITEM),
  });
  const { control } = form;
  const extraBarcodes = useFieldArray({ control, name: 'barcodes' });
  const unit = useWatch({ control, name: 'unit' }).trim();

  // A keyboard scanner fills the first empty barcode field, or adds one.
  useScanTarget(scan => {
    const code = getProductCode(scan.code);
    const names = ['barcode', ...extraBarcodes.fields.map((_, index) => `barcodes.${index}.code`)];
    if (!code || form.getValues(names).includes(code)) {
      return;
    }
    const emptyName = names.find(name => !form.getValues(name));
    if (emptyName) {
      fillCodeField(form, emptyName, scan);
    } else {
      extraBarcodes.append(
        { code, packQty: null },
        { focusName: `barcodes.${extraBarcodes.fields.length}.packQty` },
      );
    }
  });

  return (
    <RecordFormSheet form={form} record={record} {...sheetProps}>
      <FormTextField
        control={control}
        name="name"
        {...getNextFieldProps(form, 'sku')}
        label="Name"
        autoCapitalize="sentences"
      />
      <CodeField control={control} name="sku" {...getNextFieldProps(form, 'barcode')} label="SKU" />
      <BarcodeField
        control={control}
        name="barcode"
        label="Barcode"
        hint="If it has none, leave this empty and print a label of its SKU."
      />
      <Stack gap="sm">
        <FormTextField
          control={control}
          name="unit"
          label="Unit"
          autoCapitalize="none"
          autoCorrect={false}
          suffix={isMeasuredUnit(unit) ? 'Takes decimals' : 'Whole numbers'}
        />
        <FormChipGroup
          control={control}
          name="unit"
          aria-label="Common units"
          options={COMMON_UNITS}
          error={null}
        />
      </Stack>
      <Section title="More barcodes">
        <Text variant="secondary">For cases and multipacks: one scan counts the whole pack.</Text>
        {extraBarcodes.fields.map((field, index) => (
          <ExtraBarcodeRow
            key={field.id}
            control={control}
            index={index}
            unit={unit}
            onRemove={() => extraBarcodes.remove(index)}
          />
        ))}
        {extraBarcodes.fields.length < MAX_EXTRA_BARCODES && (
          <Button
            compact
            variant="outline"
            icon={Plus}
            label="Add a barcode"
            onPress={() => extraBarcodes.append({ code: '', packQty: null })}
          />
        )}
      </Section>
    </RecordFormSheet>
  );
}

const styles = StyleSheet.create({
  packSize: { flex: 1 },
  besideField: { marginTop: spacing.xl + spacing.xs },
});
