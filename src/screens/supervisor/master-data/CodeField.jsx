import { getProductCode } from '@shelfhand/domain/barcodes/codeKeys.js';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { FormTextField } from '../../../components/forms/fields.jsx';
import { IconButton } from '../../../components/IconButton.jsx';
import { ScanSheet } from '../../../components/scanning/ScanSheet.jsx';

/** A form field for a SKU, a location code or a barcode. */
export function CodeField(props) {
  return <FormTextField autoCapitalize="characters" autoCorrect={false} {...props} />;
}

/** A CodeField that the camera can fill. */
export function BarcodeField({ control, name, label, ...props }) {
  const { field } = useController({ control, name });
  const [isScanning, setIsScanning] = useState(false);
  const scanButton = (
    <IconButton
      icon={ScanBarcode}
      label={`Scan ${label.toLowerCase()}`}
      color="primary"
      onPress={() => setIsScanning(true)}
    />
  );
  return (
    <>
      <CodeField control={control} name={name} label={label} trailing={scanButton} {...props} />
      <ScanSheet
        visible={isScanning}
        title="Scan the barcode"
        onCode={field.onChange}
        onClose={() => setIsScanning(false)}
      />
    </>
  );
}

/** Puts a keyboard scanner's `scan` into the field `name`, as if the user had typed it. */
export function fillCodeField(form, name, scan) {
  form.setValue(name, getProductCode(scan.code), { shouldDirty: true, shouldValidate: true });
}
