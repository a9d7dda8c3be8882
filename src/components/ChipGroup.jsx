import { Chip } from './Chip.jsx';
import { Field } from './Field.jsx';
import { Row } from './Row.jsx';

/** Radio buttons drawn as chips. `large` makes a two-column grid of targets for gloved hands. */
export function ChipGroup({
  label,
  options,
  value,
  onChange,
  error,
  hint,
  large,
  style,
  'aria-label': ariaLabel = label,
}) {
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <Row wrap role="radiogroup" aria-label={ariaLabel}>
        {options.map(option => (
          <Chip
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            active={option.value === value}
            label={option.label}
            icon={option.icon}
            large={large}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
