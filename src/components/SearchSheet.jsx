import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDebouncedValue } from '../hooks/useDebouncedValue.js';
import { usePagedList } from '../hooks/usePagedList.js';
import { spacing } from '../theme/index.js';
import { Button } from './Button.jsx';
import { List } from './List.jsx';
import { OptionRow } from './OptionRow.jsx';
import { ScanSheet } from './scanning/ScanSheet.jsx';
import { SearchField } from './SearchField.jsx';
import { Sheet } from './Sheet.jsx';

const NO_MATCHES = {
  drawing: 'search',
  title: 'Nothing matches',
  message: 'Check the spelling, or try fewer letters.',
};

function SearchResults({
  path,
  params,
  toOption,
  value,
  onSelect,
  placeholder,
  emptyMessage = 'There is nothing to choose from.',
  scannable,
}) {
  const [searchText, setSearchText] = useState('');
  const [isScanning, setIsScanning] = useState(false);
  const query = useDebouncedValue(searchText.trim());
  const source = usePagedList(path, { ...params, q: query || undefined });
  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={placeholder}
        onScan={scannable ? () => setIsScanning(true) : undefined}
        style={styles.search}
      />
      <List
        source={source}
        getKey={row => toOption(row).value}
        extraData={value}
        renderRow={row => (
          <OptionRow option={toOption(row)} selection={value} onPress={() => onSelect(row)} />
        )}
        empty={query ? NO_MATCHES : { drawing: 'boxes', message: emptyMessage }}
      />
      <ScanSheet
        visible={isScanning}
        title="Scan a code"
        onCode={setSearchText}
        onClose={() => setIsScanning(false)}
      />
    </>
  );
}

/** Chooses among the rows of the list at `path`, which the server searches and pages. */
export function SearchSheet({ visible, title, onSelect, onClose, ...props }) {
  const isMultiple = Array.isArray(props.value);

  function selectRow(row) {
    onSelect(row);
    if (!isMultiple) {
      onClose();
    }
  }

  return (
    <Sheet
      visible={visible}
      title={title}
      scroll={false}
      onClose={onClose}
      footer={isMultiple && <Button label="Done" onPress={onClose} />}
    >
      <SearchResults {...props} onSelect={selectRow} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
