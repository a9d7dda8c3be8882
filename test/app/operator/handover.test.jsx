import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../support/interactions.js';
import { createFloor, expectVerdict, getButton } from './floor.js';

let floor;
beforeEach(() => {
  floor = createFloor();
});

function getHandoverFields(ref, labels) {
  return {
    type: 'handover',
    ref,
    details: { parcels: labels.map(label => ({ label, weightKg: 2 })) },
  };
}

/** Opens SO-A (parcel A1) while SO-B (parcels B1 and B2) is also assigned. */
async function startCollection() {
  const courier = floor.standIn.addCourier('Swift Parcels');
  const otherTask = floor.standIn.addTask(getHandoverFields('SO-B', ['B1', 'B2']));
  const task = await floor.startTask(getHandoverFields('SO-A', ['A1']));
  await pressButton(courier.name);
  return { courier, task, otherTask };
}

async function confirmHandover() {
  await fillField("Receiver's name", 'Dana Reyes');
  await pressButton('Confirm handover');
}

test('one collection finishes several orders under one handover id', async () => {
  const { courier, task, otherTask } = await startCollection();
  floor.scanCodes('B2', 'A1', 'B1');
  await pressButton('Hand over 3 parcels');
  await confirmHandover();
  expect(screen.getByText('2 orders handed over')).toBeOnTheScreen();
  await floor.expectSyncedTask(task, { status: 'done' });
  const { handoverId } = floor.standIn.getTask(task.id).details;
  await floor.expectSyncedTask(otherTask, {
    status: 'done',
    details: { handoverId, courierId: courier.id, receiverName: 'Dana Reyes' },
  });
});

test('an order with a missing parcel stays behind', async () => {
  const { task, otherTask } = await startCollection();
  floor.scanCodes('A1', 'B1');
  await pressButton('Hand over 1 parcel');
  expect(screen.getByText('SO-B: 1 parcel still to scan')).toBeOnTheScreen();
  await confirmHandover();
  await floor.expectSyncedTask(task, { status: 'done' });
  await floor.expectSyncedTask(otherTask, { status: 'in_progress' });
});

test('an order that is kept back joins neither this collection nor the next', async () => {
  await startCollection();
  floor.scanCodes('B1', 'B2', 'A1');
  await pressButton('Keep back: SO-B');
  await pressButton('Hand over 1 parcel');
  await confirmHandover();
  await pressButton('Start next');
  await pressButton('Swift Parcels');
  expect(getButton(/^Hand over/)).toBeDisabled();
});

test('a parcel scanned twice is refused', async () => {
  await startCollection();
  floor.scanCodes('B1', 'B1');
  expectVerdict('B1 is already scanned.');
});

test("Undo takes back the parcel of another order's task", async () => {
  await startCollection();
  floor.scanCodes('A1', 'B1');
  await pressButton('Undo');
  expect(screen.getByLabelText('B1, 2 kg, not scanned')).toBeOnTheScreen();
  expect(screen.getByLabelText('A1, 2 kg, scanned')).toBeOnTheScreen();
});

test("a blank receiver's name is refused beside its field", async () => {
  await startCollection();
  floor.scanCodes('A1');
  await pressButton('Hand over 1 parcel');
  await fillField("Receiver's name", '  ');
  await pressButton('Confirm handover');
  expect(screen.getByText('Enter the name of the person who takes the parcels.')).toBeOnTheScreen();
});

test('says what to do when the warehouse has no courier', async () => {
  await floor.startTask(getHandoverFields('SO-A', ['A1']));
  expect(screen.getByText(/Ask your supervisor to add the courier/)).toBeOnTheScreen();
});
