import { getProductCode, getScanText } from '@shelfhand/domain/barcodes/codeKeys.js';
import { useState } from 'react';
import { ScanSheet } from '../../../components/scanning/ScanSheet.jsx';
import { SearchField } from '../../../components/SearchField.jsx';
import { useScanTarget } from '../../../scanning/useScanTarget.js';

/**
 * A search field that the camera or a keyboard scanner can fill. `search` is from `useSearch`.
 * Of a GS1 label it takes the GTIN, unless `raw`.
 */
export function ScanSearchField({ search, placeholder, raw = false }) {
  const [isScanning, setIsScanning] = useState(false);
  const { isCovered } = useScanTarget(({ code }) => {
    if (!isCovered) {
      search.setText(raw ? getScanText(code) : getProductCode(code));
    }
  });
  return (
    <>
      <SearchField
        value={search.text}
        onChangeText={search.setText}
        placeholder={placeholder}
        onScan={() => setIsScanning(true)}
      />
      <ScanSheet
        raw={raw}
        visible={isScanning}
        onCode={search.setText}
        onClose={() => setIsScanning(false)}
      />
    </>
  );
}
