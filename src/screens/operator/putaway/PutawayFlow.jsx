import { SMALLEST_QUANTITY } from '@shelfhand/domain/quantities.js';
import { SUGGESTED_REASONS } from '@shelfhand/domain/vocabulary.js';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { Text } from '../../../components/Text.jsx';
import { FlowButton } from '../frame/FlowButton.jsx';
import { FlowFrame } from '../frame/FlowFrame.jsx';
import { InstructionCard } from '../frame/InstructionCard.jsx';
import { QuantityRow } from '../frame/QuantityRow.jsx';
import { ShortSheet } from '../frame/ShortSheet.jsx';
import { SkipButton } from '../frame/SkipButton.jsx';
import { StepPills } from '../frame/StepPills.jsx';
import { StepText } from '../frame/StepText.jsx';
import { useFlow } from '../frame/useFlow.js';
import { useIsCompact } from '../frame/useIsCompact.js';
import { OtherLines } from '../lines/OtherLines.jsx';
import { RouteOverview } from '../lines/RouteOverview.jsx';
import { formatAmount } from '../quantity/formatAmount.js';
import { QuantityStepper } from '../quantity/QuantityStepper.jsx';
import { OverrideSheet } from './OverrideSheet.jsx';

const STEP_LABELS = { item: 'Item', location: 'Location', finish: 'Finish' };

function PutawayInstruction({ flow }) {
  const { step, line, item, location, lineBlocker, qtyToPlace, maxQty } = flow.prompt;
  const isCompact = useIsCompact();
  if (step === 'finish') {
    return (
      <InstructionCard
        icon={CircleCheck}
        label="All lines done"
        subject="Finish the put-away"
        detail="The goods can be sold once you finish."
      />
    );
  }
  if (step === 'item') {
    const staging = flow.task.locations[line.fromLocationId];
    return (
      <InstructionCard icon={ScanBarcode} label="Scan the item" item={item} blocker={lineBlocker}>
        <QuantityRow
          title={`To ${location.code}`}
          subtitle={`From ${staging.code}`}
          qty={line.qtyTarget}
          unit={item.unit}
        />
      </InstructionCard>
    );
  }
  return (
    <InstructionCard
      icon={MapPin}
      label="Go to and scan"
      code={location.code}
      blocker={lineBlocker}
    >
      <StepText variant="subtitle" numberOfLines={isCompact ? 1 : 2}>
        {item.name}
      </StepText>
      <QuantityStepper
        value={qtyToPlace}
        suffix={`of ${formatAmount(maxQty, item)}`}
        min={SMALLEST_QUANTITY}
        max={maxQty}
        onChange={qty => flow.setQuantity(line.id, qty)}
        onOpenKeypad={() => flow.openKeypad(line.id)}
      />
      {!isCompact && (
        <StepText variant="secondary">Not all of it fits? Lower the quantity first.</StepText>
      )}
    </InstructionCard>
  );
}

function renderButtons(flow) {
  const { line, finishBlocker } = flow.prompt;
  if (!line) {
    return <FlowButton label="Finish" blocker={finishBlocker} onPress={flow.finishTasks} />;
  }
  return (
    <>
      <FlowButton
        variant="outline"
        label="Missing"
        onPress={() => flow.openSheet('short', { lineId: line.id })}
      />
      <SkipButton flow={flow} />
    </>
  );
}

export function PutawayFlow({ task }) {
  const flow = useFlow(task);
  const { step, line, progress } = flow.prompt;

  function openOverrideSheet() {
    flow.openSheet('override', { scanAction: flow.lastAction, lineId: flow.verdict.lineId });
  }

  return (
    <FlowFrame
      flow={flow}
      bandRight={`${progress.done} of ${progress.total} done`}
      steps={
        <StepPills
          labels={STEP_LABELS}
          current={step}
          onShowLines={line && (() => flow.openSheet('route'))}
        />
      }
      instruction={<PutawayInstruction flow={flow} />}
      viewfinder={line ? 'fill' : 'hidden'}
      verdictAction={
        flow.verdict?.canOverride ? { label: 'Override', onPress: openOverrideSheet } : undefined
      }
      buttons={renderButtons(flow)}
    >
      {line ? (
        <RouteOverview
          flow={flow}
          sheetHeader={<Text variant="secondary">Scan any waiting item to go to its line.</Text>}
        />
      ) : (
        <OtherLines flow={flow} />
      )}
      <OverrideSheet flow={flow} />
      <ShortSheet
        flow={flow}
        title="Missing from staging"
        message="This writes the goods off and cannot be undone. If only some are missing, scan the item and set the quantity that you have first."
        reasons={SUGGESTED_REASONS.putawayShort}
      />
    </FlowFrame>
  );
}
