import { pickChangedValues } from '../../../components/forms/changedValues.js';
import { FormSheet } from '../../../components/forms/FormSheet.jsx';
import { showToast } from '../../../components/toast.jsx';
import { useWrite } from '../../../hooks/useWrite.js';

function getChanges(form, values) {
  const changes = pickChangedValues(form, values);
  // An empty barcode stands for the SKU or code, so it is saved again when they change.
  const hasNewCode = 'sku' in changes || 'code' in changes;
  return hasNewCode && !values.barcode ? { ...changes, barcode: values.barcode } : changes;
}

/** The sheet that adds a record of `kind`, or edits `record` if one is given. */
export function RecordFormSheet({ kind, record, form, onSaved, onClose, children }) {
  const { post, patch } = useWrite();

  async function saveRecord(values) {
    const saved = record
      ? await patch(`${kind.path}/${record.id}`, getChanges(form, values))
      : await post(kind.path, values);
    showToast(`${kind.getTitle(saved)} ${record ? 'saved' : 'added'}`);
    onSaved?.(saved);
  }

  return (
    <FormSheet
      visible
      title={`${record ? 'Edit' : 'New'} ${kind.noun}`}
      form={form}
      submitLabel="Save"
      onSubmit={saveRecord}
      onClose={onClose}
    >
      {children}
    </FormSheet>
  );
}
