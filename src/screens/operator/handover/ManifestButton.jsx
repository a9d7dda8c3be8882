import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { Button } from '../../../components/Button.jsx';
import { usePrintManifest } from '../../../components/labels/usePrintManifest.js';
import { useSyncStatus } from '../../../hooks/useSyncStatus.js';

/** The server draws the manifest, so it must have received the handover first. */
export function ManifestButton({ handoverId }) {
  const printManifest = usePrintManifest();
  const { isOnline, queuedCount } = useSyncStatus();
  const [isPrinting, setIsPrinting] = useState(false);

  async function handlePress() {
    setIsPrinting(true);
    await printManifest(handoverId);
    setIsPrinting(false);
  }

  return (
    <Button
      variant="outline"
      icon={Printer}
      label={isOnline ? 'Print manifest' : 'Print manifest · needs a connection'}
      disabled={!isOnline}
      loading={isOnline && (isPrinting || queuedCount > 0)}
      onPress={handlePress}
    />
  );
}
