import { createFreeze, createTaskRunner, dock, mug, shelfA, shelfB, towel } from './support.js';

const mugLine = { itemId: mug.id, fromLocationId: dock.id, toLocationId: shelfA.id, qtyTarget: 8 };
const towelLine = { ...mugLine, itemId: towel.id, toLocationId: shelfB.id };

function startWithMugScanned(taskFields) {
  const putaway = createTaskRunner('putaway', [mugLine], taskFields);
  putaway.scanCode(mug);
  return putaway;
}

test('the item scan only chooses the line', () => {
  const putaway = startWithMugScanned();
  expect(putaway.listQuantities()).toEqual([0]);
  expect(putaway.getPrompt()).toMatchObject({
    step: 'location',
    expectedCode: 'A-01',
    qtyToPlace: 8,
  });
});

test('the shelf cannot be scanned before the item', () => {
  expect(createTaskRunner('putaway', [mugLine]).scanCode(shelfA).message).toBe(
    'That is a location. Scan the item.',
  );
});

test('the shelf scan places the whole line', () => {
  const putaway = startWithMugScanned();
  putaway.scanCode(shelfA);
  expect(putaway.task.lines).toMatchObject([{ qtyDone: 8, status: 'done' }]);
});

test('stock moves at Finish and not before', () => {
  const putaway = startWithMugScanned();
  putaway.scanCode(shelfA);
  expect(putaway.listMovements()).toEqual([]);
  putaway.applyAction('finish');
  expect(putaway.listMovements()).toMatchObject([
    { locationId: dock.id, qty: -8 },
    { locationId: shelfA.id, qty: 8 },
  ]);
});

test('Finish waits for every line', () => {
  expect(startWithMugScanned().applyAction('finish').message).toBe('1 line still to place.');
});

test('another shelf is refused, with an override on offer', () => {
  expect(startWithMugScanned().scanCode(shelfB)).toMatchObject({
    result: 'wrong',
    message: 'That is B-02. Go to A-01.',
    canOverride: true,
  });
});

test('an override with a reason places the line and raises a discrepancy', () => {
  const putaway = startWithMugScanned();
  putaway.scanCode(shelfB, { overrideReason: 'Location full' });
  expect(putaway.task.lines[0].toLocationId).toBe(shelfB.id);
  expect(putaway.listDiscrepancies()).toMatchObject([
    { type: 'override', qty: 8, reason: 'Location full' },
  ]);
});

test('an override takes only a storage location', () => {
  const verdict = startWithMugScanned().scanCode(dock, { overrideReason: 'Location full' });
  expect(verdict.message).toBe('DOCK is not a storage location. Scan a storage shelf.');
});

test("a lowered quantity splits off a line with the action's uuid", () => {
  const putaway = startWithMugScanned();
  putaway.keyQuantity('line-1', 5);
  putaway.scanCode(shelfA, { uuid: 'placing' });
  expect(putaway.task.lines).toMatchObject([
    { id: 'line-1', qtyTarget: 3, status: 'open' },
    { id: 'placing', qtyDone: 5, status: 'done' },
  ]);
});

test('undoing a split joins the line again', () => {
  const putaway = startWithMugScanned();
  putaway.keyQuantity('line-1', 5);
  putaway.scanCode(shelfA);
  putaway.undoLastStep();
  expect(putaway.task.lines).toMatchObject([{ qtyTarget: 8, qtyDone: 0, status: 'open' }]);
});

test('goods reported short are written off from staging', () => {
  const putaway = startWithMugScanned();
  putaway.applyAction('short', { lineId: 'line-1', reason: 'Not in staging' });
  expect(putaway.listMovements()).toEqual([
    { itemId: mug.id, locationId: dock.id, qty: -8, reason: 'write_off' },
  ]);
});

test('after lowering the quantity only the difference is short', () => {
  const putaway = startWithMugScanned();
  putaway.keyQuantity('line-1', 6);
  putaway.applyAction('short', { lineId: 'line-1', reason: 'Damaged' });
  expect(putaway.listDiscrepancies()).toMatchObject([{ type: 'short', qty: 2 }]);
  expect(putaway.getPrompt().qtyToPlace).toBe(6);
});

test('a frozen shelf refuses the placing', () => {
  const putaway = startWithMugScanned({ freezes: [createFreeze(shelfA)] });
  expect(putaway.scanCode(shelfA).message).toBe('Item frozen for counting.');
});

test('a placing meant for another line is not booked on the chosen one', () => {
  const putaway = createTaskRunner('putaway', [mugLine, towelLine]);
  putaway.scanCode(mug);
  putaway.scanCode(shelfA, { lineId: 'line-2' });
  expect(putaway.listQuantities()).toEqual([0, 0]);
});
