import { Button } from './Button.jsx';
import { EmptyState } from './EmptyState.jsx';
import { OptionRow } from './OptionRow.jsx';
import { Sheet } from './Sheet.jsx';
import { Stack } from './Stack.jsx';

/** Chooses among a few `options`. An array `value` allows several, and keeps the sheet open. */
export function OptionSheet({
  visible,
  title,
  options,
  value,
  onSelect,
  onClose,
  emptyMessage = 'There is nothing to choose from.',
}) {
  const isMultiple = Array.isArray(value);

  function selectOption(option) {
    onSelect(option.value, option);
    if (!isMultiple) {
      onClose();
    }
  }

  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={onClose}
      footer={isMultiple && <Button label="Done" onPress={onClose} />}
    >
      <Stack gap="sm">
        {options.map(option => (
          <OptionRow
            key={String(option.value)}
            option={option}
            selection={value}
            onPress={() => selectOption(option)}
          />
        ))}
        {options.length === 0 && <EmptyState drawing="search" message={emptyMessage} />}
      </Stack>
    </Sheet>
  );
}
