import { OptionRow } from './OptionRow.jsx';
import { Sheet } from './Sheet.jsx';
import { Stack } from './Stack.jsx';

/** Chooses one of a few `options`. */
export function OptionSheet({ visible, title, options, value, onSelect, onClose }) {
  function selectOption(option) {
    onSelect(option.value);
    onClose();
  }

  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <Stack gap="sm">
        {options.map(option => (
          <OptionRow
            key={String(option.value)}
            option={option}
            selection={value}
            onPress={() => selectOption(option)}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
