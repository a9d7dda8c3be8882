import { formatCount } from '@shelfhand/domain/messages.js';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { Button } from '../../../components/Button.jsx';
import { Footer } from '../../../components/Footer.jsx';
import { PrintLabelsSheet } from '../../../components/labels/PrintLabelsSheet.jsx';

/** Prints the labels of `selectedIds`, or of every active record while none is selected. */
export function LabelSelectionFooter({ kind, selectedIds, onClose }) {
  const [isPrinting, setIsPrinting] = useState(false);
  const hasSelection = selectedIds.length > 0;
  return (
    <>
      <Footer
        note={
          hasSelection
            ? `${formatCount(selectedIds.length, kind.noun)} selected`
            : `Tap the ${kind.name} that need a label.`
        }
      >
        <Button variant="outline" label="Cancel" onPress={onClose} />
        <Button
          icon={Printer}
          label={hasSelection ? `Print ${selectedIds.length}` : 'Print all'}
          onPress={() => setIsPrinting(true)}
        />
      </Footer>
      <PrintLabelsSheet
        visible={isPrinting}
        request={{ kind: kind.name, ids: hasSelection ? selectedIds : undefined }}
        onClose={() => setIsPrinting(false)}
      />
    </>
  );
}
