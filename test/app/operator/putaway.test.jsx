import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions.js';
import {
  createFloor,
  expectInstruction,
  expectVerdict,
  getButton,
  keyQuantity,
  submitReason,
} from './floor.js';

let floor;
beforeEach(() => {
  floor = createFloor();
});

function startPutaway() {
  const { mug, towel, staging, shelfA, shelfB } = floor;
  return floor.startTask({
    type: 'putaway',
    lines: [
      { item: mug, from: staging, to: shelfA, qty: 8 },
      { item: towel, from: staging, to: shelfB, qty: 2 },
    ],
  });
}

test('scanning any waiting item leads to its shelf', async () => {
  await startPutaway();
  floor.scanCodes('TOWEL');
  expectInstruction('Go to and scanB-1');
});

test('a lowered quantity splits the line over two shelves', async () => {
  const task = await startPutaway();
  floor.scanCodes('MUG');
  await keyQuantity(5);
  floor.scanCodes('A-1', 'B-1');
  await pressButton('Override');
  await submitReason('Location full', 'Place here');
  await floor.expectSyncedTask(task, {
    lines: [
      { qtyDone: 3, toLocationId: floor.shelfB.id },
      { qtyDone: 0 },
      { qtyDone: 5, toLocationId: floor.shelfA.id },
    ],
  });
});

test('a staging location cannot be overridden to', async () => {
  await startPutaway();
  floor.scanCodes('MUG', 'DOCK');
  expectVerdict('DOCK is not a storage location.');
  expect(screen.queryByRole('button', { name: 'Override' })).toBeNull();
});

test('Missing writes off only what the lowered quantity leaves out', async () => {
  await startPutaway();
  floor.scanCodes('MUG');
  await pressButton('One less');
  await pressButton('Missing');
  expect(screen.getByText('Short by 1 × Blue mug')).toBeOnTheScreen();
  await submitReason('Not in staging', 'Report short');
  expect(getButton('Quantity 7 of 7, open keypad')).toBeOnTheScreen();
  await floor.expectDiscrepancies([{ type: 'short', qty: 1 }]);
});
