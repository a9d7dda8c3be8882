import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Row } from '../../../components/Row.jsx';
import { SearchField } from '../../../components/SearchField.jsx';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue.js';

const MIN_FIELD_WIDTH = 150;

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
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row wrap>
      <SearchField
        value={search.text}
        onChangeText={search.setText}
        style={[styles.field, { flexBasis }]}
        {...props}
      />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1 },
});
