import { addQuantities } from '@shelfhand/domain/quantities.js';
import { useFieldArray } from 'react-hook-form';
import { useApiClient } from '../../../hooks/useApiClient.js';
import { useCodeLookup } from '../common/useCodeLookup.js';

/** Builds a form line. `item` is for display only; the order's schema strips it. */
export function createFormLine(kind, itemId, { sku, name, unit, qtyAvailable }, qty) {
  return { itemId, [kind.qtyField]: qty, item: { sku, name, unit, qtyAvailable } };
}

/** The lines of the order form, added by search or by scan. */
export function useOrderLines(kind, form) {
  const api = useApiClient();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' });

  function addLine(item, qty = 1) {
    append(createFormLine(kind, item.id, item, qty), { shouldFocus: false });
  }

  /** A scan adds the barcode's pack size to the item's line, or starts a line with it. */
  async function addScannedItem({ id, packQty }) {
    const { data: item } = await api.get(`/items/${id}`);
    const index = form.getValues('lines').findIndex(line => line.itemId === id);
    if (index === -1) {
      addLine(item, packQty);
      return;
    }
    const name = `lines.${index}.${kind.qtyField}`;
    form.setValue(name, addQuantities(form.getValues(name) || 0, packQty), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  const addLineByCode = useCodeLookup(['item'], addScannedItem);
  return { lines: fields, addLine, addLineByCode, removeLine: remove };
}
