import { ROLE_LABELS } from '@shelfhand/domain/vocabulary.js';
import { useSession } from '../hooks/useSession.js';
import { OptionSheet } from './OptionSheet.jsx';

export function WarehouseSheet({ visible, onClose }) {
  const { warehouse, warehouses, switchWarehouse } = useSession();
  return (
    <OptionSheet
      visible={visible}
      title="Switch warehouse"
      options={warehouses.map(({ id, name, role }) => ({
        value: id,
        label: name,
        description: ROLE_LABELS[role],
      }))}
      value={warehouse.id}
      onSelect={switchWarehouse}
      onClose={onClose}
    />
  );
}
