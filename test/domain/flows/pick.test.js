import {
  CASE_OF_12,
  createFreeze,
  createTaskRunner,
  dock,
  mug,
  shelfA,
  shelfB,
  towel,
} from './support.js';

function startPick(lines, taskFields) {
  return createTaskRunner(
    'pick',
    lines.map(([location, item, qtyTarget]) => ({
      fromLocationId: location.id,
      itemId: item.id,
      qtyTarget,
    })),
    { details: { toteCode: 'T000001', reusableToteCode: null }, ...taskFields },
  );
}

function startPickAtShelfA(lines, taskFields) {
  const pick = startPick(lines, taskFields);
  pick.scanCode(shelfA);
  return pick;
}

const TWO_SHELVES = [
  [shelfA, mug, 1],
  [shelfB, towel, 1],
];
const ONE_SHELF = [
  [shelfA, mug, 1],
  [shelfA, towel, 1],
];

describe('a line', () => {
  test('of one unit is picked with two scans, and the next line follows', () => {
    const pick = startPickAtShelfA(TWO_SHELVES);
    expect(pick.scanCode(mug).message).toBe('Line 1 picked: 1 × Mug');
    expect(pick.getPrompt()).toMatchObject({ step: 'location', expectedCode: 'B-02' });
  });

  test('needs its location before its item', () => {
    expect(startPick(TWO_SHELVES).scanCode(mug).message).toBe(
      'That is an item. Scan the location.',
    );
  });

  test('refuses another location by naming both', () => {
    expect(startPick(TWO_SHELVES).scanCode(dock).message).toBe('That is DOCK. Go to A-01.');
  });

  test('refuses the item of another line', () => {
    const pick = startPickAtShelfA(ONE_SHELF);
    expect(pick.scanCode(towel).message).toBe('That is Tea towel. Put it back and scan MUG.');
    expect(pick.listQuantities()).toEqual([0, 0]);
  });

  test('of 12 with 4 scanned is 12 after "All 12"', () => {
    const pick = startPickAtShelfA([[shelfA, mug, 12]]);
    pick.scanCode(mug, { qty: 4 });
    pick.keyQuantity('line-1', 12);
    expect(pick.listMovements()).toMatchObject([
      { qty: -4, reservedQty: -4 },
      { qty: -8, reservedQty: -8 },
    ]);
  });

  test('refuses more than its quantity', () => {
    expect(startPickAtShelfA([[shelfA, mug, 5]]).scanCode(CASE_OF_12).message).toBe(
      'That is a case of 12. Only 5 more of Mug needed. Put the extra back.',
    );
  });

  test('that is undone returns its stock and its reservation', () => {
    const pick = startPickAtShelfA(TWO_SHELVES);
    pick.scanCode(mug);
    pick.undoLastStep();
    expect(pick.listMovements().at(-1)).toMatchObject({ qty: 1, reservedQty: 1 });
  });
});

describe('the order of lines', () => {
  test('two lines at one location need one location scan', () => {
    const pick = startPickAtShelfA(ONE_SHELF);
    pick.scanCode(mug);
    pick.scanCode(towel);
    expect(pick.getPrompt().step).toBe('finish');
  });

  test('a skipped line comes round again', () => {
    const pick = startPick(TWO_SHELVES);
    pick.applyAction('skip', { lineId: 'line-1' });
    pick.scanCode(shelfB);
    pick.scanCode(towel);
    expect(pick.getPrompt()).toMatchObject({ step: 'location', lineNumber: 1 });
  });

  test("another open line's location goes to that line", () => {
    const pick = startPick(TWO_SHELVES);
    pick.scanCode(shelfB);
    expect(pick.getPrompt()).toMatchObject({ step: 'item', lineNumber: 2 });
  });
});

describe('a short pick', () => {
  function shortPickThree() {
    const pick = startPickAtShelfA([[shelfA, mug, 5]]);
    pick.scanCode(mug, { qty: 2 });
    pick.applyAction('short', { lineId: 'line-1', reason: 'Shelf empty' });
    return pick;
  }

  test('releases the rest of the reservation', () => {
    expect(shortPickThree().listMovements().at(-1)).toMatchObject({ qty: 0, reservedQty: -3 });
  });

  test('raises a discrepancy', () => {
    expect(shortPickThree().listDiscrepancies()).toMatchObject([
      { type: 'short_pick', qty: 3, locationId: shelfA.id },
    ]);
  });

  test('cannot be undone', () => {
    expect(shortPickThree().undoLastStep().title).toBe('Cannot undo');
  });
});

describe('a freeze', () => {
  const freezes = [createFreeze(shelfA, mug)];

  test('refuses the frozen item', () => {
    expect(startPickAtShelfA(ONE_SHELF, { freezes }).scanCode(mug).message).toBe(
      'Item frozen for counting.',
    );
  });

  test('leaves another item on the shelf pickable', () => {
    expect(startPickAtShelfA(ONE_SHELF, { freezes }).scanCode(towel).result).toBe('ok');
  });

  test('still refuses the frozen item as such after its neighbour is picked', () => {
    const pick = startPickAtShelfA([...ONE_SHELF, [shelfB, towel, 1]], { freezes });
    pick.scanCode(towel);
    expect(pick.scanCode(mug).message).toBe('Item frozen for counting.');
  });

  test('sends the operator to the other lines first', () => {
    expect(startPick(TWO_SHELVES, { freezes }).getPrompt().lineNumber).toBe(2);
  });

  test('refuses an undo', () => {
    const pick = startPickAtShelfA(TWO_SHELVES);
    pick.scanCode(mug);
    pick.task = { ...pick.task, freezes };
    expect(pick.undoLastStep().message).toBe('Item frozen for counting.');
  });

  test.each([
    [4, 'wrong'],
    [5, 'ok'],
  ])('lifted, from clock 5, gives a pick as of %i the result %s', (asOf, expectedResult) => {
    const liftedFreeze = createFreeze(shelfA, mug, { clock: 5, active: false });
    const pick = startPickAtShelfA(TWO_SHELVES, { asOf: 5, freezes: [liftedFreeze] });
    expect(pick.scanCode(mug, { asOf }).result).toBe(expectedResult);
  });
});

describe('a reusable tote', () => {
  test('is any code that starts with TOTE-', () => {
    const pick = startPick(TWO_SHELVES);
    pick.scanCode('tote-12');
    expect(pick.getPrompt().toteCode).toBe('TOTE-12');
  });

  test('that holds the first pick cannot be swapped by a pick of the rest', () => {
    const details = { toteCode: 'T000001', reusableToteCode: 'TOTE-7', isRemainder: true };
    expect(startPick(TWO_SHELVES, { details }).scanCode('TOTE-8').message).toBe(
      'That is TOTE-8. Scan tote TOTE-7.',
    );
  });

  test('that holds another order is refused', () => {
    expect(startPick(TWO_SHELVES).scanCode('TOTE-9').message).toBe(
      'TOTE-9 belongs to order SO-2. Use another tote.',
    );
  });
});
