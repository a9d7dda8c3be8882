import { MAX_LABELS } from '@shelfhand/domain/labels.js';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { PrintLabelsSheet } from '../../../components/labels/PrintLabelsSheet.jsx';
import { formatChangeCount, IMPORT_VIEWS } from './importKinds.js';
import { ImportTotals } from './ImportPreview.jsx';

export function ImportDone({ kind, answer }) {
  const [isPrinting, setIsPrinting] = useState(false);
  const printAction = {
    label: 'Print all labels',
    icon: Printer,
    onPress: () => setIsPrinting(true),
  };
  return (
    <>
      <EmptyState
        drawing="done"
        title={`${formatChangeCount(kind, answer)} imported`}
        message="Every row of the file is in."
        action={IMPORT_VIEWS[kind].hasLabels && answer.rowCount <= MAX_LABELS && printAction}
      />
      <ImportTotals answer={answer} />
      <PrintLabelsSheet
        visible={isPrinting}
        request={{ kind }}
        onClose={() => setIsPrinting(false)}
      />
    </>
  );
}
