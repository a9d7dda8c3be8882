import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Chip } from '../../../components/Chip.jsx';
import { Field } from '../../../components/Field.jsx';
import { Row } from '../../../components/Row.jsx';
import { SearchSheet } from '../../../components/SearchSheet.jsx';

export const SCOPE_KINDS = {
  location: {
    field: 'locationIds',
    label: 'Locations',
    addLabel: 'Add locations',
    path: '/locations',
    params: { active: true, zone: 'storage' },
    emptyMessage: 'There are no storage locations yet. Add them under More, Master Data.',
    toOption: location => ({ value: location.id, label: location.code }),
  },
  item: {
    field: 'itemIds',
    label: 'Items',
    addLabel: 'Add items',
    path: '/items',
    params: { active: true },
    emptyMessage: 'There are no items yet. Add them under More, Master Data.',
    toOption: item => ({ value: item.id, label: item.name, description: item.sku }),
  },
};

/** The locations or the items of a new count, as chips. */
export function ScopeField({ kind, records, hint, onToggle }) {
  const [isOpen, setIsOpen] = useState(false);
  const { label, addLabel, path, params, emptyMessage, toOption } = SCOPE_KINDS[kind];
  return (
    <Field label={label} hint={hint}>
      <Row wrap>
        {records.map(record => (
          <Chip
            key={record.id}
            active
            label={toOption(record).label}
            aria-label={`Remove ${toOption(record).label}`}
            trailingIcon={X}
            onPress={() => onToggle(kind, record)}
          />
        ))}
        <Chip label={addLabel} icon={Plus} onPress={() => setIsOpen(true)} />
      </Row>
      <SearchSheet
        visible={isOpen}
        title={addLabel}
        path={path}
        params={params}
        toOption={record => ({
          ...toOption(record),
          badge: record.frozen && { label: 'In a count', tone: 'info' },
        })}
        value={records.map(record => record.id)}
        emptyMessage={emptyMessage}
        scannable
        onSelect={record => onToggle(kind, record)}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}
