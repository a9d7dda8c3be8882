import { useController } from 'react-hook-form';
import { ChipGroup } from '../ChipGroup.jsx';
import { DueTimeField } from '../DueTimeField.jsx';
import { QuantityField } from '../QuantityField.jsx';
import { SelectField } from '../SelectField.jsx';
import { SwitchRow } from '../SwitchRow.jsx';
import { TextField } from '../TextField.jsx';

function useInputProps(control, name) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return { ref, value, onChange, onBlur, error: fieldState.error?.message };
}

export function FormTextField({ control, name, ...props }) {
  const { value, onChange, ...inputProps } = useInputProps(control, name);
  return <TextField {...inputProps} value={value ?? ''} onChangeText={onChange} {...props} />;
}

export function FormQuantityField({ control, name, ...props }) {
  return <QuantityField {...useInputProps(control, name)} {...props} />;
}

export function FormSelectField({ control, name, ...props }) {
  return <SelectField {...useInputProps(control, name)} {...props} />;
}

export function FormChipGroup({ control, name, ...props }) {
  return <ChipGroup {...useInputProps(control, name)} {...props} />;
}

export function FormDueTimeField({ control, name, ...props }) {
  return <DueTimeField {...useInputProps(control, name)} {...props} />;
}

export function FormSwitchRow({ control, name, ...props }) {
  const { value, onChange } = useInputProps(control, name);
  return <SwitchRow value={value} onChange={onChange} {...props} />;
}
