import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Weight from 'lucide-react-native/icons/weight';
import { FlowButton } from '../frame/FlowButton.jsx';
import { FlowFrame } from '../frame/FlowFrame.jsx';
import { InstructionCard } from '../frame/InstructionCard.jsx';
import { StepPills } from '../frame/StepPills.jsx';
import { useFlow } from '../frame/useFlow.js';
import { useTaskDraft } from '../frame/useTaskDraft.js';
import { ActiveLineCard } from '../lines/ActiveLineCard.jsx';
import { OtherLines } from '../lines/OtherLines.jsx';
import { ParcelsCard } from './ParcelsCard.jsx';
import { ParcelSheets } from './ParcelSheets.jsx';
import { ShortageNotice } from './ShortageNotice.jsx';
import { useParcels } from './useParcels.js';

const STEP_LABELS = { tote: 'Tote', items: 'Items', parcels: 'Parcels' };

function PackInstruction({ prompt: { step, line, toteCode }, labelIndex, isWeighed }) {
  if (step === 'tote') {
    return <InstructionCard icon={ShoppingBasket} label="Scan the tote" code={toteCode} />;
  }
  if (step === 'items') {
    return line ? null : (
      <InstructionCard icon={ScanBarcode} label="From the tote" subject="Scan each item" />
    );
  }
  if (labelIndex !== null) {
    return (
      <InstructionCard
        icon={ScanBarcode}
        label="Scan the carrier's label on"
        subject={`Parcel ${labelIndex + 1}`}
      />
    );
  }
  return (
    <InstructionCard
      icon={Weight}
      label="Everything is matched"
      subject={isWeighed ? 'Label it and pack' : 'Weigh each parcel'}
      detail="Leave out anything still in the tote."
    />
  );
}

export function PackFlow({ task }) {
  const flow = useFlow(task);
  const { step, line, progress, toteCode, finishBlocker } = flow.prompt;
  const { parcels, addParcel, updateParcel } = useParcels(task.id);
  const [storedLabelIndex, setLabelIndex] = useTaskDraft(task.id, 'labelIndex', null);
  // The index of the parcel that waits for a carrier's label, or null.
  const labelIndex = step === 'parcels' ? storedLabelIndex : null;
  const isWeighing = step === 'parcels' && labelIndex === null;
  const activeLine = step === 'items' ? line : undefined;
  const unweighedIndex = parcels.findIndex(parcel => parcel.weightKg === null);
  const weightBlocker = unweighedIndex === -1 ? null : `Weigh parcel ${unweighedIndex + 1}`;

  function submitLabelScan(scan) {
    const otherLabels = parcels.flatMap(({ label }, index) =>
      label && index !== labelIndex ? [label] : [],
    );
    // The label is only in the draft, which the task's undo does not cover.
    const verdict = flow.submitScan({ ...scan, kind: 'parcel', otherLabels }, { canUndo: false });
    if (verdict.result === 'ok') {
      updateParcel(labelIndex, { label: verdict.label });
      setLabelIndex(null);
    }
    return verdict;
  }

  function addAndWeighParcel() {
    addParcel();
    flow.openSheet('weight', { index: parcels.length });
  }

  return (
    <FlowFrame
      flow={flow}
      bandLeft={step === 'tote' ? task.partyName : `Tote ${toteCode}`}
      bandRight={`${progress.done} of ${progress.total} matched`}
      steps={<StepPills labels={STEP_LABELS} current={step} />}
      instruction={
        <PackInstruction prompt={flow.prompt} labelIndex={labelIndex} isWeighed={!weightBlocker} />
      }
      viewfinder={isWeighing ? 'hidden' : 'fixed'}
      onScan={labelIndex === null ? flow.submitScan : submitLabelScan}
      buttons={
        labelIndex === null ? (
          <FlowButton
            label="Pack"
            blocker={finishBlocker ?? weightBlocker}
            onPress={() => flow.finishTasks({ parcels })}
          />
        ) : (
          <FlowButton variant="outline" label="Cancel" onPress={() => setLabelIndex(null)} />
        )
      }
    >
      {activeLine && <ActiveLineCard flow={flow} targetLabel="picked" />}
      {isWeighing && <ParcelsCard flow={flow} parcels={parcels} onAddParcel={addAndWeighParcel} />}
      <ShortageNotice shortages={task.details.shortages} />
      <OtherLines flow={flow} activeLine={activeLine} onOpenKeypad={flow.openKeypad} />
      {flow.sheet && <ParcelSheets flow={flow} onScanLabel={setLabelIndex} />}
    </FlowFrame>
  );
}
