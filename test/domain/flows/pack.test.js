import { beans, createTaskRunner, mug, towel } from './support.js';

const DETAILS = {
  toteCode: 'T000001',
  reusableToteCode: null,
  labelPrefix: 'P000001',
  shortages: [],
  waitingForPick: false,
};
const LINES = [
  { itemId: mug.id, qtyTarget: 2 },
  { itemId: towel.id, qtyTarget: 1 },
];

function startWithToteScanned() {
  const pack = createTaskRunner('pack', LINES, { details: DETAILS });
  pack.scanCode('T000001');
  return pack;
}

function matchAllItems() {
  const pack = startWithToteScanned();
  pack.scanCode(mug, { qty: 2 });
  pack.scanCode(towel);
  return pack;
}

test('the tote comes before the items', () => {
  expect(createTaskRunner('pack', LINES, { details: DETAILS }).scanCode(mug).message).toBe(
    'That is an item. Scan the tote.',
  );
});

test("another order's tote is refused", () => {
  expect(createTaskRunner('pack', LINES, { details: DETAILS }).scanCode('TOTE-9').message).toBe(
    'That is TOTE-9. Scan tote T000001.',
  );
});

test('an item that is not on the order is blocked, even with an override', () => {
  expect(startWithToteScanned().scanCode(beans, { overrideReason: 'Asked for' }).title).toBe(
    'Not on this order',
  );
});

test('more than was picked is refused', () => {
  expect(matchAllItems().scanCode(mug).message).toBe('No more of Mug needed. Put the extra back.');
});

test('Finish waits until every line is matched', () => {
  const pack = startWithToteScanned();
  pack.scanCode(mug, { qty: 2 });
  expect(pack.applyAction('finish', { parcels: [{ weightKg: 1 }] }).message).toBe(
    '1 item still to scan.',
  );
});

test('Start waits for a pick of the rest', () => {
  const pack = createTaskRunner('pack', LINES, {
    status: 'assigned',
    details: { ...DETAILS, waitingForPick: true },
  });
  expect(pack.applyAction('start').title).toBe('Not ready');
});

test.each([
  [0, 'wrong'],
  [0.001, 'ok'],
  [70, 'ok'],
  [70.001, 'wrong'],
])('a parcel of %d kg has the result %s', (weightKg, expectedResult) => {
  expect(matchAllItems().applyAction('finish', { parcels: [{ weightKg }] }).result).toBe(
    expectedResult,
  );
});

test('Finish needs a parcel', () => {
  expect(matchAllItems().applyAction('finish', { parcels: [] }).result).toBe('wrong');
});

test("a parcel has the order's label unless it has a carrier's", () => {
  const pack = matchAllItems();
  pack.applyAction('finish', { parcels: [{ weightKg: 1 }, { weightKg: 2, label: '1Z999' }] });
  expect(pack.task.details.parcels).toEqual([
    { label: 'P000001-1', weightKg: 1 },
    { label: '1Z999', weightKg: 2 },
  ]);
});

test('two parcels cannot share a label', () => {
  const parcels = [
    { weightKg: 1, label: '1z999' },
    { weightKg: 1, label: '1Z999' },
  ];
  expect(matchAllItems().applyAction('finish', { parcels }).message).toBe(
    'Parcel 2: 1Z999 is already on another parcel.',
  );
});

test.each([
  [mug.barcode, '9521234500124 already belongs to item Mug (MUG).'],
  ['P000777-1', 'P000777-1 is a label of another order.'],
  ['ÉTIQUETTE', 'That code cannot be used as a parcel label.'],
])("%s is refused as a carrier's label", (code, expectedMessage) => {
  expect(matchAllItems().scanCode(code, { kind: 'parcel' }).message).toBe(expectedMessage);
});
