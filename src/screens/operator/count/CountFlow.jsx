import { isOpenLine } from '@shelfhand/domain/flows/lines.js';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { ConfirmDialog } from '../../../components/ConfirmDialog.jsx';
import { FlowButton } from '../frame/FlowButton.jsx';
import { FlowFrame } from '../frame/FlowFrame.jsx';
import { InstructionCard } from '../frame/InstructionCard.jsx';
import { StepPills } from '../frame/StepPills.jsx';
import { useFlow } from '../frame/useFlow.js';
import { ActiveLineCard } from '../lines/ActiveLineCard.jsx';
import { OtherLines } from '../lines/OtherLines.jsx';

function CountInstruction({ task, prompt: { step, line, location } }) {
  if (step === 'location') {
    return <InstructionCard icon={MapPin} label="Go to and scan" code={location.code} />;
  }
  if (step === 'submit') {
    return (
      <InstructionCard
        icon={CircleCheck}
        label="Everything is counted"
        subject="Submit the count"
        detail="Tap a line or scan its location to change a figure."
      />
    );
  }
  if (line) {
    return null;
  }
  return (
    <InstructionCard
      icon={ScanBarcode}
      label="On this shelf"
      subject={task.details.wholeLocations ? 'Scan every item' : 'Scan the items listed'}
    />
  );
}

/** Once every line is counted, the only shelves left to go to are those that were never scanned. */
function findUnvisitedLocation({ step, location, nextLocation }) {
  return step === 'location' ? location : nextLocation;
}

function submitCount(flow) {
  const location = findUnvisitedLocation(flow.prompt);
  if (location) {
    flow.openSheet('unvisited', { locationCode: location.code });
  } else {
    flow.finishTasks();
  }
}

function renderButtons(flow) {
  const { step, nextLocation, locationLines, locationCount, progress, finishBlocker } = flow.prompt;
  const canMoveOn = step === 'location' ? locationCount > 1 : Boolean(nextLocation);
  const isShelfCounted = step === 'items' && !locationLines.some(isOpenLine);
  const openCount = progress.total - progress.done;
  // Half a footer has no room for the whole sentence.
  const blocker = canMoveOn && openCount > 0 ? `${openCount}\u00a0left` : finishBlocker;
  return (
    <>
      {canMoveOn && (
        <FlowButton
          variant={isShelfCounted ? 'primary' : 'outline'}
          label="Next location"
          onPress={() => flow.performAction({ type: 'skip' })}
        />
      )}
      <FlowButton label="Submit" blocker={blocker} onPress={() => submitCount(flow)} />
    </>
  );
}

export function CountFlow({ task }) {
  const flow = useFlow(task);
  const { step, line, location, locationLines, locationNumber, locationCount } = flow.prompt;
  const isAtShelf = step === 'items';
  const isComplete = step === 'submit';
  return (
    <FlowFrame
      flow={flow}
      bandLeft={task.details.round > 1 ? 'Blind recount' : 'Blind count'}
      bandRight={
        isComplete ? 'All locations counted' : `Location ${locationNumber} of ${locationCount}`
      }
      steps={
        <StepPills
          labels={{
            location: isAtShelf ? location.code : 'Location',
            items: 'Items',
            submit: 'Submit',
          }}
          current={step}
        />
      }
      instruction={<CountInstruction task={task} prompt={flow.prompt} />}
      buttons={renderButtons(flow)}
    >
      {line && <ActiveLineCard flow={flow} question="How many are here?" />}
      <OtherLines
        keepOrder
        flow={flow}
        lines={isComplete ? task.lines : locationLines}
        activeLine={line}
        showLocation={isComplete}
        onOpenKeypad={flow.openKeypad}
        onSetQuantity={isAtShelf ? flow.setQuantity : undefined}
      />
      {flow.sheet?.type === 'unvisited' && (
        <ConfirmDialog
          visible
          title={`You have not been to ${flow.sheet.locationCode}`}
          message="Anything on a shelf that you have not scanned is left out of this count."
          cancelLabel="Keep counting"
          confirmLabel="Submit anyway"
          onConfirm={flow.finishTasks}
          onClose={flow.closeSheet}
        />
      )}
    </FlowFrame>
  );
}
