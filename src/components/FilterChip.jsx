import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Chip } from './Chip.jsx';
import { OptionSheet } from './OptionSheet.jsx';

/** A list filter. The first of `options` is the default; any other value highlights the chip. */
export function FilterChip({ label, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value) ?? options[0];
  return (
    <>
      <Chip
        label={selectedOption.label}
        aria-label={`${label}: ${selectedOption.label}`}
        trailingIcon={ChevronDown}
        active={selectedOption !== options[0]}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={label}
        options={options}
        value={selectedOption.value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
