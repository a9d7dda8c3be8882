import { MAX_NAME_LENGTH } from '@shelfhand/domain/limits.js';
import { formatCount } from '@shelfhand/domain/messages.js';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { Button } from '../../../components/Button.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { SelectField } from '../../../components/SelectField.jsx';
import { Sheet } from '../../../components/Sheet.jsx';
import { Text } from '../../../components/Text.jsx';
import { TextField } from '../../../components/TextField.jsx';
import { countParcels } from './collection.js';

function findNameFault(name) {
  if (!name.trim()) {
    return 'Enter the name of the person who takes the parcels.';
  }
  return name.length > MAX_NAME_LENGTH ? `Use at most ${MAX_NAME_LENGTH} characters.` : null;
}

/** The last step: what goes, what stays, and who takes it. `onChange` takes part of `draft`. */
export function ReceiverSheet({
  collection: { ready, incomplete },
  couriers,
  draft,
  onChange,
  onConfirm,
  onClose,
}) {
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const fault = findNameFault(draft.receiverName);

  function confirmHandover() {
    setWasSubmitted(true);
    if (!fault) {
      onConfirm();
    }
  }

  return (
    <Sheet
      visible
      title={`Hand over ${formatCount(countParcels(ready), 'parcel')}`}
      onClose={onClose}
      footer={<Button label="Confirm handover" onPress={confirmHandover} />}
    >
      <Text color="muted" numberOfLines={3}>
        {formatCount(ready.length, 'order')}: {ready.map(({ task }) => task.ref).join(', ')}
      </Text>
      {incomplete.length > 0 && (
        <Notice tone="warning" title="Keep these orders here">
          {incomplete.map(({ task, prompt }) => `${task.ref}: ${prompt.finishBlocker}`).join('\n')}
        </Notice>
      )}
      <TextField
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        icon={User}
        label="Receiver's name"
        returnKeyType="done"
        value={draft.receiverName}
        error={wasSubmitted ? fault : null}
        onChangeText={receiverName => onChange({ receiverName })}
      />
      <SelectField
        label="Courier"
        options={couriers.map(({ id, name }) => ({ value: id, label: name }))}
        value={draft.courierId}
        onChange={courierId => onChange({ courierId })}
      />
    </Sheet>
  );
}
