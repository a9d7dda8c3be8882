import Printer from 'lucide-react-native/icons/printer';
import { Button } from '../../../components/Button.jsx';
import { usePrintManifest } from '../../../components/labels/usePrintManifest.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';

export function ManifestButton({ handoverId, ...props }) {
  const { run: printManifest, isPending } = useAsyncAction(usePrintManifest());

  return (
    <Button
      label="Print manifest"
      icon={Printer}
      loading={isPending}
      onPress={() => printManifest(handoverId)}
      {...props}
    />
  );
}
