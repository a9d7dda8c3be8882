import { isMeasuredUnit, parseQuantity } from '@shelfhand/domain/quantities.js';
import { useState } from 'react';
import { TextField } from './TextField.jsx';

function parseText(text) {
  return text.trim() === '' ? null : (parseQuantity(text) ?? NaN);
}

/** A numeric field. `value` is null while it is empty, and NaN while its text is not a number. */
export function QuantityField({ value = null, onChange, unit, ...props }) {
  const [typedText, setTypedText] = useState('');
  // Text such as "2," stays as typed for as long as it still means `value`.
  const text = Object.is(parseText(typedText), value)
    ? typedText
    : String(Number.isFinite(value) ? value : '');
  return (
    <TextField
      suffix={unit}
      inputMode={!unit || isMeasuredUnit(unit) ? 'decimal' : 'numeric'}
      selectTextOnFocus
      {...props}
      value={text}
      onChangeText={nextText => {
        setTypedText(nextText);
        onChange(parseText(nextText));
      }}
    />
  );
}
