import { createTaskRunner, dock, mug, shelfA, shelfB, towel } from './support.js';

function startCount({ wholeLocations = true } = {}) {
  const details = { round: 1, locationIds: [shelfA.id, shelfB.id], wholeLocations };
  return createTaskRunner('count', [{ itemId: mug.id, fromLocationId: shelfA.id }], { details });
}

test('the location comes before its items', () => {
  expect(startCount().scanCode(mug).message).toBe('That is an item. Scan the location.');
});

test('a location outside the count is refused', () => {
  expect(startCount().scanCode(dock).message).toBe('DOCK is not part of this count.');
});

test('Submit waits for a line that was not counted', () => {
  expect(startCount().applyAction('finish').message).toBe('1 line still to count.');
});

test('"None here" needs no scan and lets the count be submitted', () => {
  const count = startCount();
  count.keyQuantity('line-1', 0);
  expect(count.applyAction('finish').result).toBe('ok');
});

test('any other quantity needs a scan', () => {
  expect(startCount().keyQuantity('line-1', 7).title).toBe('Scan first');
});

test("an unexpected item adds a line with the action's uuid", () => {
  const count = startCount();
  count.scanCode(shelfA);
  count.scanCode(towel, { uuid: 'found' });
  expect(count.getPrompt()).toMatchObject({
    line: { id: 'found', qtyDone: 1 },
    item: { name: 'Tea towel' },
  });
});

test('a count of named items refuses any other item', () => {
  const count = startCount({ wholeLocations: false });
  count.scanCode(shelfA);
  expect(count.scanCode(towel).message).toBe('Tea towel is not part of this count.');
});

test('a shelf that is expected to be empty is still visited', () => {
  const count = startCount();
  count.scanCode(shelfA);
  count.scanCode(mug);
  count.applyAction('skip');
  expect(count.getPrompt()).toMatchObject({ step: 'location', expectedCode: 'B-02' });
});

test('an unfinished shelf comes round again', () => {
  const count = startCount();
  count.scanCode(shelfB);
  count.applyAction('skip');
  expect(count.getPrompt()).toMatchObject({ step: 'location', expectedCode: 'A-01' });
});
