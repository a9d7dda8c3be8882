import { formatQuantity, isMeasuredUnit } from '@shelfhand/domain/quantities.js';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Field } from '../../../components/Field.jsx';
import { FormQuantityField } from '../../../components/forms/fields.jsx';
import { IconButton } from '../../../components/IconButton.jsx';
import { RecordCard } from '../../../components/RecordCard.jsx';
import { Row } from '../../../components/Row.jsx';
import { spacing } from '../../../theme/index.js';
import { joinParts } from '../common/text.js';
import { getShortageBadge, predictShortQuantity } from './orderProgress.js';

export function describeAvailability({ sku, qtyAvailable, unit }) {
  return joinParts(sku, `${formatQuantity(qtyAvailable, isMeasuredUnit(unit) && unit)} available`);
}

/** One line of the order form. `item` is shown, and is no part of what is saved. */
export function OrderLineField({ kind, control, index, item, onRemove }) {
  const name = `lines.${index}.${kind.qtyField}`;
  const lines = useWatch({ control, name: 'lines' });
  const itemError = useFormState({ control }).errors.lines?.[index]?.itemId?.message;
  // The watched lines lag a render behind a line that has just been added.
  const canBeShort = kind.name === 'sales' && index < lines.length;
  return (
    <RecordCard
      title={item.name}
      subtitle={describeAvailability(item)}
      badge={canBeShort && getShortageBadge(predictShortQuantity(lines, index, item.qtyAvailable))}
    >
      <Field error={itemError}>
        <Row align="flex-start">
          <FormQuantityField
            control={control}
            name={name}
            label={`Quantity of ${item.name}`}
            hideLabel
            unit={item.unit}
            style={styles.quantity}
          />
          <IconButton
            icon={Trash2}
            label={`Remove ${item.name}`}
            color="muted"
            onPress={onRemove}
            style={styles.remove}
          />
        </Row>
      </Field>
    </RecordCard>
  );
}

const styles = StyleSheet.create({
  quantity: { flex: 1 },
  remove: { marginTop: spacing.xs },
});
