import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/Row.jsx';
import { SearchField } from '../../../components/SearchField.jsx';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue.js';

export const NO_MATCHES = {
  drawing: 'search',
  title: 'Nothing matches',
  message: 'Try another search or filter.',
};

/** Holds a search field's `text`, and the `query` that follows it once typing pauses. */
export function useSearch() {
  const [text, setText] = useState('');
  return { text, setText, query: useDebouncedValue(text.trim()) };
}

/** A search field with its filter, given as `children`, at its side. */
export function SearchBar({ search, children, ...props }) {
  return (
    <Row wrap>
      <SearchField
        value={search.text}
        onChangeText={search.setText}
        style={styles.field}
        {...props}
      />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
