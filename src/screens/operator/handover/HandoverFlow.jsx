import { findParcelTask } from '@shelfhand/domain/flows/handover.js';
import { formatCount } from '@shelfhand/domain/messages.js';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Truck from 'lucide-react-native/icons/truck';
import { useCallback } from 'react';
import { v4 as createUuid } from 'uuid';
import { useDraft } from '../../../hooks/useDraft.js';
import { useMyWork } from '../../../hooks/useMyWork.js';
import { useTaskActions } from '../../../hooks/useTaskActions.js';
import { FlowButton } from '../frame/FlowButton.jsx';
import { FlowFrame } from '../frame/FlowFrame.jsx';
import { InstructionCard } from '../frame/InstructionCard.jsx';
import { RowPreview } from '../frame/RowPreview.jsx';
import { StepPills } from '../frame/StepPills.jsx';
import { useFlow } from '../frame/useFlow.js';
import { countParcels, describeCollection, listIdsToKeepBack } from './collection.js';
import { CourierChoice } from './CourierChoice.jsx';
import { ReceiverSheet } from './ReceiverSheet.jsx';
import { ShipmentCard } from './ShipmentCard.jsx';

const STEP_LABELS = { courier: 'Courier', parcels: 'Parcels', receiver: 'Receiver' };
const MAX_PREVIEW_ORDERS = 4;
const EMPTY_DRAFT = { courierId: null, receiverName: '', keptBackIds: [] };

function HandoverInstruction({ step, collection: { incomplete, others } }) {
  if (step === 'courier') {
    return <InstructionCard icon={Truck} label="Choose the courier" subject="Who is collecting?" />;
  }
  if (step === 'receiver') {
    const detail = others.length > 0 ? 'Or scan more parcels for this courier.' : undefined;
    return (
      <InstructionCard
        icon={CircleCheck}
        label="All parcels scanned"
        subject="Hand them over"
        detail={detail}
      />
    );
  }
  const shipment = incomplete.find(({ prompt }) => prompt.step === 'parcels');
  const parcel = shipment?.prompt.parcels.find(({ scanned }) => !scanned);
  return (
    <InstructionCard
      icon={ScanBarcode}
      label="Scan the parcels, in any order"
      subject={parcel?.label ?? 'Any parcel'}
      detail={parcel ? undefined : 'Or tap Send it on an order that was kept back.'}
    />
  );
}

function getStep(courier, { ready, incomplete }) {
  if (!courier) {
    return 'courier';
  }
  return ready.length > 0 && incomplete.length === 0 ? 'receiver' : 'parcels';
}

function findBlocker(courier, { ready, incomplete }) {
  if (!courier) {
    return 'Choose the courier';
  }
  return ready.length > 0 ? null : (incomplete[0]?.prompt.finishBlocker ?? 'Scan a parcel');
}

/** One courier's collection: it takes parcels of any of the operator's handover tasks. */
export function HandoverFlow({ task }) {
  const flow = useFlow(task);
  const { tasks, couriers } = useMyWork();
  const { getTasks, performAction } = useTaskActions();
  // Not a task's draft: the collection goes on through whichever of its tasks is opened.
  const [draft, setDraft] = useDraft('collection', EMPTY_DRAFT);
  const courier = couriers.find(({ id }) => id === draft.courierId);
  const collection = describeCollection({
    tasks,
    openedTaskId: task.id,
    keptBackIds: draft.keptBackIds,
  });
  const { ready, incomplete, others } = collection;
  const orderCount = ready.length + incomplete.length;
  const step = getStep(courier, collection);
  const blocker = findBlocker(courier, collection);

  const updateDraft = changes => setDraft(previous => ({ ...previous, ...changes }));
  const setKeptBack = useCallback(
    (taskId, isKeptBack) =>
      setDraft(previous => {
        const otherIds = previous.keptBackIds.filter(id => id !== taskId);
        return { ...previous, keptBackIds: isKeptBack ? [...otherIds, taskId] : otherIds };
      }),
    [setDraft],
  );

  function submitParcelScan(scan) {
    const parcelTask = findParcelTask(getTasks(), scan.code) ?? task;
    if (parcelTask.status === 'assigned') {
      performAction(parcelTask.id, { type: 'start' });
    }
    const verdict = flow.submitScan(scan, { taskId: parcelTask.id });
    if (verdict.result === 'ok' && draft.keptBackIds.includes(parcelTask.id)) {
      setKeptBack(parcelTask.id, false);
    }
    return verdict;
  }

  function confirmHandover() {
    const fields = {
      courierId: courier.id,
      receiverName: draft.receiverName.trim(),
      handoverId: createUuid(),
    };
    flow.closeSheet();
    const readyIds = ready.map(({ id }) => id);
    if (flow.finishTasks(fields, readyIds)) {
      setDraft({ ...EMPTY_DRAFT, keptBackIds: listIdsToKeepBack(collection) });
    }
  }

  return (
    <FlowFrame
      flow={flow}
      title={orderCount > 1 ? `Handover · ${orderCount} orders` : undefined}
      bandLeft={courier?.name}
      bandRight={`${collection.scannedCount} of ${formatCount(collection.parcelCount, 'parcel')}`}
      steps={<StepPills labels={STEP_LABELS} current={step} />}
      instruction={<HandoverInstruction step={step} collection={collection} />}
      viewfinder={courier ? 'fixed' : 'hidden'}
      onScan={submitParcelScan}
      buttons={
        <FlowButton
          label={blocker ? 'Hand over' : `Hand over ${formatCount(countParcels(ready), 'parcel')}`}
          blocker={blocker}
          onPress={() => flow.openSheet('receiver')}
        />
      }
    >
      {courier ? (
        <>
          <RowPreview
            flow={flow}
            noun="orders"
            maxRowCount={MAX_PREVIEW_ORDERS}
            rows={[...incomplete, ...ready, ...others]}
            renderRow={shipment => (
              <ShipmentCard
                task={shipment.task}
                isIncluded={!others.includes(shipment)}
                isKeptBack={shipment.isKeptBack}
                onSetKeptBack={setKeptBack}
              />
            )}
          />
          <FlowButton
            variant="outline"
            icon={Truck}
            label="Change courier"
            onPress={() => updateDraft({ courierId: null })}
          />
        </>
      ) : (
        <CourierChoice couriers={couriers} onChoose={courierId => updateDraft({ courierId })} />
      )}
      {flow.sheet?.type === 'receiver' && !blocker && (
        <ReceiverSheet
          collection={collection}
          couriers={couriers}
          draft={draft}
          onChange={updateDraft}
          onConfirm={confirmHandover}
          onClose={flow.closeSheet}
        />
      )}
    </FlowFrame>
  );
}
