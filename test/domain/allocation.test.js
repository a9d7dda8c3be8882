import { allocateStock } from '@shelfhand/domain/allocation.js';

function allocate(quantities, qtyByLocation, lastResortIds = []) {
  const needs = quantities.map((qty, index) => ({ orderLineId: index, itemId: 'mug', qty }));
  const shelves = Object.entries(qtyByLocation).map(([locationId, qtyAvailable]) => ({
    itemId: 'mug',
    locationId,
    qtyAvailable,
    isLastResort: lastResortIds.includes(locationId),
  }));
  const { lines, shortNeeds } = allocateStock(needs, shelves);
  return { picks: lines.map(line => `${line.qtyTarget} from ${line.fromLocationId}`), shortNeeds };
}

test('one shelf that covers the need beats two earlier ones', () => {
  expect(allocate([6], { A: 3, B: 3, C: 6, D: 50 }).picks).toEqual(['6 from C']);
});

test('several shelves are as few as will do, in pick sequence', () => {
  expect(allocate([10], { A: 1, B: 3, C: 8, D: 4 }).picks).toEqual(['2 from B', '8 from C']);
});

test('a last-resort shelf gives only what the others lack', () => {
  expect(allocate([5], { A: 9, B: 2, C: 2 }, ['A']).picks).toEqual([
    '1 from A',
    '2 from B',
    '2 from C',
  ]);
});

test('lines of one item are filled in turn, so the last is short', () => {
  expect(allocate([4, 4], { A: 6 }).shortNeeds).toMatchObject([{ orderLineId: 1, qtyShort: 2 }]);
});
