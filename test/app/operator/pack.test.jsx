import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions.js';
import { createFloor, expectInstruction, expectVerdict, getButton, keyNumber } from './floor.js';

let floor;
beforeEach(() => {
  floor = createFloor();
});

function startPack(details) {
  return floor.startTask({ type: 'pack', lines: [{ item: floor.mug, qty: 1 }], details });
}

async function matchOrder() {
  const task = await startPack();
  floor.scanCodes(task.details.toteCode, 'MUG');
  return task;
}

async function weighParcels(firstWeight, secondWeight) {
  await pressButton(/^Parcel 1 weight/);
  await keyNumber(firstWeight);
  await pressButton('Add parcel');
  await keyNumber(secondWeight);
}

async function scanCarrierLabel(parcelNumber, code) {
  await pressButton(`Parcel ${parcelNumber} options`);
  await pressButton("Scan a carrier's label");
  floor.scanCodes(code);
}

test('asks for the reusable tote that the picker used', async () => {
  await startPack({ reusableToteCode: 'TOTE-7' });
  expectInstruction('TOTE-7');
});

test('shows what was short in the pick', async () => {
  await startPack({
    shortages: [{ itemId: floor.towel.id, name: 'Tea towel', unit: 'each', qty: 2 }],
  });
  expect(screen.getByText('2 × Tea towel')).toBeOnTheScreen();
});

test('Pack waits for the weight', async () => {
  await matchOrder();
  expect(getButton('Pack · weigh parcel 1')).toBeDisabled();
});

test.each(['0', '70.1'])('a weight of %s kg is refused', async weight => {
  await matchOrder();
  await pressButton(/^Parcel 1 weight/);
  await keyNumber(weight);
  expect(screen.getByText('Enter a weight above 0 and at most 70 kg.')).toBeOnTheScreen();
});

test("each parcel is packed with its own weight and its own or a carrier's label", async () => {
  const task = await matchOrder();
  await weighParcels(2.4, 70);
  await scanCarrierLabel(2, 'JD0146');
  await pressButton('Pack');
  const parcels = [
    { label: `${task.details.labelPrefix}-1`, weightKg: 2.4 },
    { label: 'JD0146', weightKg: 70 },
  ];
  await floor.expectSyncedTask(task, { status: 'done', details: { parcels } });
});

test("one carrier's label cannot go on two parcels", async () => {
  await matchOrder();
  await weighParcels(2, 3);
  await scanCarrierLabel(1, 'JD0146');
  await scanCarrierLabel(2, 'JD0146');
  expectVerdict('JD0146 is already on another parcel.');
});

test("an unknown code is not taken for a carrier's label unasked", async () => {
  await matchOrder();
  floor.scanCodes('JD0146');
  expectVerdict('Code not recognised.');
});

test('removing a parcel keeps the weight of the other', async () => {
  await matchOrder();
  await weighParcels(2, 3);
  await pressButton('Parcel 1 options');
  await pressButton('Remove parcel');
  expect(getButton(/weight/)).toHaveAccessibleName('Parcel 1 weight: 3 kg');
});
