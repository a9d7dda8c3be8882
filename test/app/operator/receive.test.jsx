import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl } from '../support/interactions.js';
import {
  createFloor,
  expectVerdict,
  getButton,
  keyNumber,
  keyQuantity,
  submitReason,
} from './floor.js';

let floor;
beforeEach(() => {
  floor = createFloor();
});

function startReceipt(...lines) {
  return floor.startTask({
    type: 'receive',
    lines: lines.map(([item, qty]) => ({ item, qty, to: floor.staging })),
  });
}

test('one scan receives one, and fills in nothing else', async () => {
  await startReceipt([floor.mug, 10]);
  floor.scanCodes('MUG');
  expect(getButton('Quantity 1 each, open keypad')).toBeOnTheScreen();
  expect(screen.getByText('9 to go')).toBeOnTheScreen();
});

test('a line cannot be keyed before its item is scanned', async () => {
  await startReceipt([floor.mug, 10]);
  expect(screen.queryByRole('button', { name: /Blue mug|keypad|^All/ })).toBeNull();
});

test('the stepper stops at the 110% limit', async () => {
  await startReceipt([floor.mug, 10]);
  floor.scanCodes('MUG');
  await pressButton('All 10');
  await pressButton('One more');
  expect(screen.getByText('1 over')).toBeOnTheScreen();
  expect(getButton('One more')).toBeDisabled();
});

test('the keypad stays open and says why a total is refused', async () => {
  await startReceipt([floor.mug, 10]);
  floor.scanCodes('MUG');
  await keyQuantity(12);
  expect(screen.getByText(/The 110% limit for Blue mug is 11/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('12');
});

test('an earlier line is corrected by tapping it', async () => {
  const task = await startReceipt([floor.mug, 10], [floor.towel, 5]);
  floor.scanCodes('MUG', 'TOWEL');
  await pressButton('Blue mug');
  await keyNumber(7);
  await floor.expectSyncedTask(task, { lines: [{ qtyDone: 7 }, { qtyDone: 1 }] });
});

test('Undo takes back a whole case, once', async () => {
  await startReceipt([floor.mug, 24]);
  floor.scanCodes('MUG', 'MUG-CASE');
  await pressButton('Undo');
  expect(getButton('Quantity 1 each, open keypad')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('measured amounts that add up exactly need no reason', async () => {
  const task = await startReceipt([floor.coffee, 7.35]);
  floor.scanCodes('COFFEE');
  await keyNumber(7);
  floor.scanCodes('COFFEE');
  await keyNumber('.35');
  expectVerdict('+0.35 kg Coffee beans');
  await pressButton('Finish');
  await floor.expectSyncedTask(task, { status: 'done', lines: [{ qtyDone: 7.35, reason: null }] });
});

test('says so when the next scan drops a measured item that had no amount', async () => {
  await startReceipt([floor.coffee, 5], [floor.towel, 5]);
  floor.scanCodes('COFFEE', 'TOWEL');
  expectVerdict('+1 Tea towel');
  expect(
    await screen.findByText('Coffee beans not added: no amount was entered.'),
  ).toBeOnTheScreen();
});

test('Finish waits for a reason on the short line and on the over line', async () => {
  await startReceipt([floor.mug, 11], [floor.towel, 5]);
  floor.scanCodes('MUG-CASE');
  await pressButton('Finish');
  await pressControl('radio', 'Full case sent');
  expect(getButton('Finish receipt · 1 reason needed')).toBeDisabled();
  await fillField('Note (optional)', 'Driver told');
  await submitReason('To follow', 'Finish receipt');
  await floor.expectDiscrepancies([
    { type: 'over', qty: 1, reason: 'Full case sent: Driver told' },
    { type: 'short', qty: 5, reason: 'To follow: Driver told' },
  ]);
});

test('one chip gives all short lines their reason', async () => {
  await startReceipt([floor.mug, 10], [floor.towel, 5]);
  await pressButton('Finish');
  fireEvent.press(screen.getAllByRole('radio', { name: 'Not delivered' })[0]);
  await pressButton('Finish receipt');
  await floor.expectDiscrepancies([
    { qty: 10, reason: 'Not delivered' },
    { qty: 5, reason: 'Not delivered' },
  ]);
});

test('a reason for a shortage does not explain a later excess', async () => {
  await startReceipt([floor.mug, 11]);
  await pressButton('Finish');
  await pressControl('radio', 'Not delivered');
  floor.scanCodes('MUG-CASE');
  await pressButton('Finish');
  expect(getButton('Finish receipt · 1 reason needed')).toBeDisabled();
});

test('a task of 500 lines mounts only the first few', async () => {
  const lines = Array.from({ length: 500 }, (_value, index) => [
    floor.standIn.addItem({ sku: `SKU-${index}` }),
    2,
  ]);
  await startReceipt(...lines);
  floor.scanCodes('SKU-499');
  expect(screen.getByTestId('active-line')).toHaveTextContent(/SKU-499/);
  expect(screen.getAllByTestId('line')).toHaveLength(8);
  expect(getButton('Show all 500 lines')).toBeOnTheScreen();
});
