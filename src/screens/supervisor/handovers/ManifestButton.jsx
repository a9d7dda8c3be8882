import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { Button } from '../../../components/Button.jsx';
import { usePrintManifest } from '../../../components/labels/usePrintManifest.js';

export function ManifestButton({ handoverId, ...props }) {
  const printManifest = usePrintManifest();
  const [isPrinting, setIsPrinting] = useState(false);

  async function openManifest() {
    setIsPrinting(true);
    await printManifest(handoverId);
    setIsPrinting(false);
  }

  return (
    <Button
      label="Print manifest"
      icon={Printer}
      loading={isPrinting}
      onPress={openManifest}
      {...props}
    />
  );
}
