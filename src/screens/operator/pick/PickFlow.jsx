import { getRemainingQuantity } from '@shelfhand/domain/flows/lines.js';
import { formatQuantity } from '@shelfhand/domain/quantities.js';
import { SUGGESTED_REASONS } from '@shelfhand/domain/vocabulary.js';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { ProgressBar } from '../../../components/ProgressBar.jsx';
import { Row } from '../../../components/Row.jsx';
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
import { OtherLines } from '../lines/OtherLines.jsx';
import { RouteOverview } from '../lines/RouteOverview.jsx';
import { formatAmount } from '../quantity/formatAmount.js';
import { QuantityStepper } from '../quantity/QuantityStepper.jsx';
import { ToteCard } from './ToteCard.jsx';

function PickedQuantity({ flow }) {
  const { step, line, item, maxQty } = flow.prompt;
  const suffix = `of ${formatAmount(line.qtyTarget, item)}`;
  if (step === 'quantity') {
    return (
      <QuantityStepper
        value={line.qtyDone}
        suffix={suffix}
        max={maxQty}
        onChange={qty => flow.setQuantity(line.id, qty)}
        onOpenKeypad={() => flow.openKeypad(line.id)}
      />
    );
  }
  return (
    <>
      <Row justify="space-between">
        <StepText variant="secondary">Picked</StepText>
        <StepText variant="display">
          {formatQuantity(line.qtyDone)}
          <StepText variant="secondary"> {suffix}</StepText>
        </StepText>
      </Row>
      <ProgressBar value={line.qtyDone} total={line.qtyTarget} label="Picked" />
    </>
  );
}

function PickInstruction({ flow }) {
  const { step, line, item, location, lineBlocker } = flow.prompt;
  if (step === 'finish') {
    return (
      <InstructionCard
        icon={CircleCheck}
        label="All lines done"
        subject="Finish the pick"
        detail="Using a reusable tote? Scan it first."
      />
    );
  }
  if (step === 'location') {
    return (
      <InstructionCard
        icon={MapPin}
        label="Go to and scan"
        code={location.code}
        blocker={lineBlocker}
      >
        <QuantityRow
          title={item.name}
          subtitle={item.sku}
          qty={getRemainingQuantity(line)}
          unit={item.unit}
        />
      </InstructionCard>
    );
  }
  return (
    <InstructionCard
      icon={ScanBarcode}
      label={step === 'item' ? 'Scan the item' : 'Scan or count the rest'}
      item={item}
      blocker={lineBlocker}
    >
      <PickedQuantity flow={flow} />
    </InstructionCard>
  );
}

function renderButtons(flow) {
  const { step, line, item, lineBlocker, finishBlocker } = flow.prompt;
  if (step === 'finish') {
    return <FlowButton label="Finish" blocker={finishBlocker} onPress={flow.finishTasks} />;
  }
  return (
    <>
      <FlowButton
        variant="outline"
        label="Short pick"
        onPress={() => flow.openSheet('short', { lineId: line.id })}
      />
      {step === 'quantity' && !lineBlocker ? (
        <FlowButton
          label={`All ${formatAmount(line.qtyTarget, item)}`}
          onPress={() => flow.setQuantity(line.id, line.qtyTarget)}
        />
      ) : (
        <SkipButton flow={flow} />
      )}
    </>
  );
}

export function PickFlow({ task }) {
  const flow = useFlow(task);
  const { step, line, lineNumber, location, progress, toteCode } = flow.prompt;
  const toteCard = <ToteCard task={task} toteCode={toteCode} />;
  const stepLabels = {
    location: line && step !== 'location' ? location.code : 'Location',
    item: 'Item',
    quantity: 'Quantity',
  };
  return (
    <FlowFrame
      flow={flow}
      bandRight={
        line
          ? `Line ${lineNumber} of ${progress.total}`
          : `${progress.done} of ${progress.total} done`
      }
      steps={
        line && (
          <StepPills
            labels={stepLabels}
            current={step}
            onShowLines={() => flow.openSheet('route')}
          />
        )
      }
      instruction={<PickInstruction flow={flow} />}
      viewfinder={line ? 'fill' : 'fixed'}
      buttons={renderButtons(flow)}
    >
      {line ? (
        <RouteOverview
          flow={flow}
          onOpenKeypad={flow.openKeypad}
          sheetHeader={
            <>
              {toteCard}
              <Text variant="secondary">Scan the location of any open line to go to it.</Text>
            </>
          }
        />
      ) : (
        <>
          {toteCard}
          <OtherLines flow={flow} onOpenKeypad={flow.openKeypad} />
        </>
      )}
      <ShortSheet
        flow={flow}
        title="Short pick"
        message="Pick what is there first. This closes the line, alerts your supervisor and cannot be undone."
        reasons={SUGGESTED_REASONS.pickShort}
      />
    </FlowFrame>
  );
}
