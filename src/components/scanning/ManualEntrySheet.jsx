import { useState } from 'react';
import { Button } from '../Button.jsx';
import { Sheet } from '../Sheet.jsx';
import { TextField } from '../TextField.jsx';

export function ManualEntrySheet({ onScan, onClose }) {
  const [text, setText] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const code = text.trim();

  function submitCode() {
    setWasSubmitted(true);
    if (code) {
      onScan({ code, source: 'manual' });
    }
  }

  return (
    <Sheet
      visible
      title="Type the code"
      onClose={onClose}
      footer={<Button label="Check code" onPress={submitCode} />}
    >
      <TextField
        label="Code"
        hint="A barcode, SKU or location code, as it is printed."
        error={wasSubmitted && !code ? 'Type the code first.' : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitCode}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
      />
    </Sheet>
  );
}
