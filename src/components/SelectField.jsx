import { useState } from 'react';
import { OptionSheet } from './OptionSheet.jsx';
import { PickerField } from './PickerField.jsx';

export function SelectField({ options, value, onChange, ...props }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...props}
        text={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={props.label}
        options={options}
        value={value}

        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
