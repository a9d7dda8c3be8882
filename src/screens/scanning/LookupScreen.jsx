import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState.jsx';
import { PageHeader } from '../../components/PageHeader.jsx';
import { ScanInput } from '../../components/scanning/ScanInput.jsx';
import { Screen } from '../../components/Screen.jsx';
import { SearchField } from '../../components/SearchField.jsx';
import { LookupResult } from './LookupResult.jsx';

export function LookupScreen({ route }) {
  const [text, setText] = useState('');
  const [request, setRequest] = useState({ code: route.params?.code ?? null, number: 0 });

  function lookUpCode(code) {
    setText('');
    setRequest(({ number }) => ({ code, number: number + 1 }));
  }

  return (
    <Screen header={<PageHeader title="Look up" />}>
      <ScanInput onScan={scan => lookUpCode(scan.code)} style={styles.scanInput} />
      <SearchField
        placeholder="Code, SKU or order"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => text.trim() && lookUpCode(text)}
      />
      {request.code === null ? (
        <EmptyState
          drawing="search"
          title="Scan any label"
          message="See where an item lives, what belongs on a shelf, or how far a tote, parcel or order has got."
        />
      ) : (
        <LookupResult key={request.number} code={request.code} onLookUp={lookUpCode} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scanInput: { height: 144 },
});
