import {
  getStock,
  listOpenDiscrepancies,
  openCount,
  postScan,
  receiveGoods,
  releasePick,
  scanAllLines,
  startTask,
  stockShelf,
  submitCount,
} from '../../support/scenarios.js';
import { setUpCheckedWarehouse } from './support.js';

const warehouse = setUpCheckedWarehouse();

beforeEach(() => stockShelf(warehouse, warehouse.mug, warehouse.shelfA, 20));

async function countMugs(qty) {
  const { operator, mug, shelfA } = warehouse;
  const count = await openCount(warehouse, { locations: [shelfA] });
  await submitCount(operator, count, [[shelfA, mug, qty]]);
  return count;
}

function postCountCommand(count, command) {
  return warehouse.supervisor.post(`/counts/${count.id}/${command}`);
}

function getMugStock() {
  return getStock(warehouse, warehouse.mug, warehouse.shelfA);
}

describe('opening', () => {
  test('by item freezes only that item', async () => {
    await stockShelf(warehouse, warehouse.towel, warehouse.shelfA, 1);
    await openCount(warehouse, { items: [warehouse.mug] });
    expect((await getMugStock()).frozen).toBe(true);
    expect((await getStock(warehouse, warehouse.towel, warehouse.shelfA)).frozen).toBe(false);
  });

  test('freezes a pair that has no stock row yet', async () => {
    const { operator, towel, shelfB } = warehouse;
    const putaway = await startTask(operator, await receiveGoods(warehouse, [[towel, 1]]));
    await openCount(warehouse, { items: [towel], locations: [shelfB] });
    await postScan(operator, putaway, towel.barcode);
    expect((await postScan(operator, putaway, shelfB.barcode)).message).toBe(
      'Item frozen for counting.',
    );
  });

  test('is refused where it overlaps an unapproved count', async () => {
    await openCount(warehouse, { items: [warehouse.mug] });
    await expect(openCount(warehouse, { locations: [warehouse.shelfA] })).rejects.toThrow(
      'overlaps count CC-0001',
    );
  });

  test('is refused on a shelf with goods of an unfinished put-away, which it names', async () => {
    const putaway = await startTask(
      warehouse.operator,
      await receiveGoods(warehouse, [[warehouse.mug, 1]]),
    );
    await scanAllLines(warehouse.operator, putaway);
    await expect(openCount(warehouse, { locations: [warehouse.shelfA] })).rejects.toThrow(
      `Put-away ${putaway.ref}`,
    );
  });

  test('is refused outside storage', async () => {
    await expect(openCount(warehouse, { locations: [warehouse.dock] })).rejects.toThrow(
      'storage locations',
    );
  });

  test('can be previewed with the picks that it holds up', async () => {
    const pick = await releasePick(warehouse, [[warehouse.mug, 1]]);
    const preview = await warehouse.supervisor.post('/counts/preview', {
      itemIds: [warehouse.mug.id],
    });
    expect(preview).toMatchObject({
      lineCount: 1,
      heldPicks: [{ taskId: pick.id }],
      blocker: null,
    });
  });
});

describe('an unexpected item that has been counted', () => {
  async function countTowels() {
    const { operator, towel, shelfB } = warehouse;
    const count = await openCount(warehouse, { locations: [shelfB] });
    const task = await startTask(operator, { id: count.taskId });
    await postScan(operator, task, shelfB.barcode);
    await postScan(operator, task, towel.barcode, { qty: 17 });
    return count;
  }

  test('cannot be deactivated before the count is submitted', async () => {
    const { supervisor, towel } = warehouse;
    await countTowels();
    await expect(supervisor.patch(`/items/${towel.id}`, { active: false })).rejects.toThrow(
      'held by count CC-0001.',
    );
  });

  test('leaves the operator no figure to read back once the count is cancelled', async () => {
    const { taskId } = await postCountCommand(await countTowels(), 'cancel');
    const task = await warehouse.operator.get(`/tasks/${taskId}`);
    expect(JSON.stringify(task)).not.toMatch(/\+17|":17/);
  });
});

describe('review', () => {
  test('keeps the scope frozen', async () => {
    await countMugs(20);
    expect((await getMugStock()).frozen).toBe(true);
  });

  test('holds up a pick until approval', async () => {
    const { operator, mug, shelfA } = warehouse;
    const pick = await startTask(operator, await releasePick(warehouse, [[mug, 1]]));
    const count = await countMugs(19);
    await postScan(operator, pick, shelfA.barcode);
    expect((await postScan(operator, pick, mug.barcode)).message).toBe('Item frozen for counting.');
    await postCountCommand(count, 'approve');
    expect((await postScan(operator, pick, mug.barcode)).result).toBe('ok');
  });

  test('records a variance of zero too', async () => {
    const count = await postCountCommand(await countMugs(20), 'approve');
    expect(count.lines).toMatchObject([{ systemQty: 20, countedQty: 20, variance: 0 }]);
  });

  test('20 on hand, 6 reserved and 15 counted leaves 9 available', async () => {
    await releasePick(warehouse, [[warehouse.mug, 6]]);
    await postCountCommand(await countMugs(15), 'approve');
    expect(await getMugStock()).toEqual({
      qtyOnHand: 15,
      qtyReserved: 6,
      qtyAvailable: 9,
      frozen: false,
    });
  });

  test('approving twice adjusts once', async () => {
    const count = await countMugs(18);
    await Promise.all([postCountCommand(count, 'approve'), postCountCommand(count, 'approve')]);
    expect((await getMugStock()).qtyOnHand).toBe(18);
  });

  test('approval books an item that was not expected there', async () => {
    const { operator, towel, shelfB } = warehouse;
    const count = await openCount(warehouse, { locations: [shelfB] });
    await submitCount(operator, count, [[shelfB, towel, 3]]);
    await postCountCommand(count, 'approve');
    expect((await getStock(warehouse, towel, shelfB)).qtyOnHand).toBe(3);
  });

  test('approval below the reservations cuts the least urgent pick first', async () => {
    const lowPick = await releasePick(warehouse, [[warehouse.mug, 4]], { priority: 3 });
    const urgentPick = await releasePick(warehouse, [[warehouse.mug, 5]], { priority: 1 });
    await postCountCommand(await countMugs(3), 'approve');
    const cuts = await listOpenDiscrepancies(warehouse);
    expect(Object.fromEntries(cuts.map(cut => [cut.taskId, cut.qty]))).toEqual({
      [lowPick.id]: 4,
      [urgentPick.id]: 2,
    });
  });

  test('a recount is blind', async () => {
    const { taskId } = await postCountCommand(await countMugs(17), 'recount');
    expect((await warehouse.operator.get(`/tasks/${taskId}`)).lines).toMatchObject([
      { qtyTarget: null, qtyDone: 0 },
    ]);
  });

  test('approval after a recount takes the last round', async () => {
    const count = await postCountCommand(await countMugs(17), 'recount');
    await submitCount(warehouse.operator, count, [[warehouse.shelfA, warehouse.mug, 19]]);
    await postCountCommand(count, 'approve');
    expect((await getMugStock()).qtyOnHand).toBe(19);
  });

  test('cancelling thaws, changes no stock and keeps the figures', async () => {
    const count = await postCountCommand(await countMugs(17), 'cancel');
    expect(count).toMatchObject({ status: 'cancelled', lines: [{ countedQty: 17 }] });
    expect(await getMugStock()).toMatchObject({ qtyOnHand: 20, frozen: false });
  });
});
