import { listVariances } from '@shelfhand/domain/flows/receive.js';
import { formatCount } from '@shelfhand/domain/messages.js';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { FlowButton } from '../frame/FlowButton.jsx';
import { FlowFrame } from '../frame/FlowFrame.jsx';
import { InstructionCard } from '../frame/InstructionCard.jsx';
import { useFlow } from '../frame/useFlow.js';
import { ActiveLineCard } from '../lines/ActiveLineCard.jsx';
import { OtherLines } from '../lines/OtherLines.jsx';
import { VarianceSheet } from './VarianceSheet.jsx';

export function ReceiveFlow({ task }) {
  const flow = useFlow(task);
  const { line, progress, finishBlocker } = flow.prompt;

  function finishReceipt() {
    if (listVariances(task).length > 0) {
      flow.openSheet('variances');
    } else {
      flow.finishTasks();
    }
  }

  return (
    <FlowFrame
      flow={flow}
      bandRight={`${progress.done} of ${formatCount(progress.total, 'line')} complete`}
      instruction={
        !line && (
          <InstructionCard icon={ScanBarcode} label="From the delivery" subject="Scan any item" />
        )
      }
      buttons={<FlowButton label="Finish" blocker={finishBlocker} onPress={finishReceipt} />}
    >
      {line && <ActiveLineCard flow={flow} targetLabel="expected" />}
      <OtherLines flow={flow} activeLine={line} onOpenKeypad={flow.openKeypad} />
      {flow.sheet?.type === 'variances' && <VarianceSheet flow={flow} />}
    </FlowFrame>
  );
}
