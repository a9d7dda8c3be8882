import { getProductCode } from '@shelfhand/domain/barcodes/codeKeys.js';
import { useState } from 'react';
import { ScanSheet } from '../../../components/scanning/ScanSheet.jsx';
import { SearchField } from '../../../components/SearchField.jsx';
import { useScanTarget } from '../../../scanning/useScanTarget.js';

/** A search field that the camera or a keyboard scanner can fill. `search` is from `useSearch`. */
export function ScanSearchField({ search, placeholder }) {
  const [isScanning, setIsScanning] = useState(false);
  const { isCovered } = useScanTarget(({ code }) => {
    if (!isCovered) {
      search.setText(getProductCode(code));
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
        visible={isScanning}
        onCode={search.setText}
        onClose={() => setIsScanning(false)}
      />
    </>
  );
}
