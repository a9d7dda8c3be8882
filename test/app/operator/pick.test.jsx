import { act, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '../support/interactions.js';
import { createFloor, expectInstruction, expectVerdict, getButton, submitReason } from './floor.js';

let floor;
beforeEach(() => {
  floor = createFloor();
});

function startPick() {
  return floor.startTask({
    type: 'pick',
    lines: [
      { item: floor.mug, from: floor.shelfA, qty: 12 },
      { item: floor.towel, from: floor.shelfB, qty: 1 },
    ],
  });
}

test('"All 12" after four scans picks 12, not 16', async () => {
  const task = await startPick();
  floor.scanCodes('A-1', 'MUG', 'MUG', 'MUG', 'MUG');
  await pressButton('All 12');
  expectVerdict('Line 1 picked: 12 × Blue mug');
  await floor.expectSyncedTask(task, { lines: [{ qtyDone: 12 }, { qtyDone: 0 }] });
});

test('the item step gives the end of the barcode', async () => {
  await startPick();
  floor.scanCodes('A-1');
  expectInstruction('MUG · barcode ends 0124');
});

test('Undo returns to the line that was just completed', async () => {
  await startPick();
  floor.scanCodes('A-1', 'MUG');
  await pressButton('All 12');
  await pressButton('Undo');
  expect(getButton('Quantity 1 of 12, open keypad')).toBeOnTheScreen();
});

test('a skipped line comes round again', async () => {
  await startPick();
  await pressButton('Skip for now');
  expectInstruction('B-1');
  floor.scanCodes('B-1', 'TOWEL');
  expectInstruction('A-1');
});

test('a short pick states and reports what is missing', async () => {
  await startPick();
  floor.scanCodes('A-1', 'MUG', 'MUG');
  await pressButton('Short pick');
  expect(screen.getByText('Short by 10 × Blue mug')).toBeOnTheScreen();
  await submitReason('Not enough there', 'Report short');
  await floor.expectDiscrepancies([{ type: 'short_pick', qty: 10, reason: 'Not enough there' }]);
});

test('the done screen names the reusable tote that was scanned', async () => {
  await startPick();
  floor.scanCodes('TOTE-7', 'A-1', 'MUG-CASE', 'B-1', 'TOWEL');
  await pressButton('Finish');
  expect(screen.getByText('Take tote TOTE-7 to packing.')).toBeOnTheScreen();
});

test('a line that freezes at the shelf offers Skip in place of All', async () => {
  await startPick();
  floor.scanCodes('A-1', 'MUG');
  await waitFor(() => expect(floor.standIn.scans).toHaveLength(2));
  act(() => {
    floor.standIn.freezeStock(floor.shelfA);
  });
  await waitFor(() => expectInstruction('Item frozen for counting.'));
  expect(getButton('Skip for now')).toBeOnTheScreen();
});

test('All lines marks a frozen line', async () => {
  floor.standIn.freezeStock(floor.shelfB);
  await startPick();
  await pressButton('All lines');
  expect(screen.getAllByTestId('line')[1]).toHaveTextContent(/Tea towel.*Frozen for counting/);
});

test('a scan that the server refuses loses its good verdict', async () => {
  await startPick();
  floor.platform.setOnline(false);
  floor.standIn.freezeStock(floor.shelfA);
  floor.scanCodes('A-1', 'MUG');
  floor.platform.setOnline(true);
  await screen.findByRole('button', { name: 'Got it' });
  expect(screen.queryByText('+1 Blue mug')).toBeNull();
});

describe('reporting a problem', () => {
  test('sends the reason, the note and the current line', async () => {
    const task = await startPick();
    await pressButton('Report a problem');
    await fillField('Note (optional)', 'Pallet in the aisle');
    await submitReason('Location blocked', 'Send report');
    await floor.expectDiscrepancies([
      {
        type: 'problem',
        reason: 'location_blocked',
        lineId: task.lines[0].id,
        details: { note: 'Pallet in the aisle' },
      },
    ]);
  });

  test('does not offer to undo the scan before it', async () => {
    await startPick();
    floor.scanCodes('A-1', 'MUG');
    await pressButton('Report a problem');
    await submitReason('Damaged', 'Send report');
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('keeps its note when a scan closes the sheet', async () => {
    await startPick();
    await pressButton('Report a problem');
    await fillField('Note (optional)', 'Chipped rim');
    floor.scanCodes('A-1');
    await pressButton('Report a problem');
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Chipped rim');
  });

  test('an unreadable label opens manual entry', async () => {
    await startPick();
    await pressButton('Report a problem');
    await submitReason('Label unreadable', 'Send report');
    await fillField('Code', 'a-1');
    await pressButton('Check code');
    await waitFor(() =>
      expect(floor.standIn.scans).toMatchObject([{ source: 'manual', result: 'ok' }]),
    );
  });
});
