import { getProductCode, getScanText } from '@shelfhand/domain/barcodes/codeKeys.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { createUnknownVerdict } from '../../scanning/verdicts.js';
import { Sheet } from '../Sheet.jsx';
import { ScanInput } from './ScanInput.jsx';
import { VerdictBanner } from './VerdictBanner.jsx';

/** Reads one code for a form or search field. Of a GS1 label it gives the GTIN, unless `raw`. */
export function ScanSheet({ visible, title = 'Scan a code', ...readerProps }) {
  return (
    <Sheet visible={visible} title={title} onClose={readerProps.onClose}>
      <SingleCodeReader {...readerProps} />
    </Sheet>
  );
}

function SingleCodeReader({ raw = false, onCode, onClose }) {
  const [refusal, setRefusal] = useState(null);

  function handleScan(scan) {
    const code = raw ? getScanText(scan.code) : getProductCode(scan.code);
    if (!code) {
      const verdict = createUnknownVerdict();
      setRefusal(verdict);
      return verdict;
    }
    onCode(code);
    onClose();
    return { result: 'ok' };
  }

  return (
    <>
      <ScanInput onScan={handleScan} verdict={refusal} style={styles.input} />
      <VerdictBanner verdict={refusal} />
    </>
  );
}

const styles = StyleSheet.create({
  input: { height: 220 },
});
