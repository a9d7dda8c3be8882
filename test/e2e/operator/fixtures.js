import {
  createItem,
  createLocation,
  ensureStaging,
  getStock,
  stockShelf,
} from '../../support/scenarios.js';
import { test as base, expect, signIn } from '../support/fixtures.js';
import { startTask } from './steps.js';

const ITEMS = {
  mug: { sku: 'MUG-BL-350', name: 'Stoneware mug, blue', barcode: '9521234500124' },
  greenMug: { sku: 'MUG-GR-350', name: 'Stoneware mug, green', barcode: '9521234500131' },
  towel: { sku: 'TWL-LN-50', name: 'Tea towel', barcode: '9521234500148' },
  coffee: { sku: 'COF-ES-KG', name: 'Coffee beans', barcode: '9521234500155', unit: 'kg' },
};

export const test = base.extend({
  /** Master data for a small floor, with no stock. */
  floor: async ({ warehouse }, provide) => {
    const floor = {
      staging: await ensureStaging(warehouse),
      shelfA: await createLocation(warehouse, { code: 'A-02-1' }),
      shelfB: await createLocation(warehouse, { code: 'B-04-2' }),
      courier: await warehouse.supervisor.post('/couriers', { name: 'Swift Parcels' }),
    };
    for (const [name, fields] of Object.entries(ITEMS)) {
      floor[name] = await createItem(warehouse, fields);
    }
    await provide(floor);
  },

  /** `floor` with 37 mugs on shelf A and 23 towels on shelf B. */
  stockedFloor: async ({ warehouse, floor }, provide) => {
    await stockShelf(warehouse, floor.mug, floor.shelfA, 37);
    await stockShelf(warehouse, floor.towel, floor.shelfB, 23);
    await provide(floor);
  },

  /** Signs the operator in and opens the flow of a task. */
  openFlow: ({ page, warehouse }, provide) =>
    provide(async task => {
      await signIn(page, warehouse.operator, { settings: { scanMode: 'scanner' } });
      await startTask(page, task);
      return task;
    }),
});

/** The phone sends its actions after the verdict, so server state is polled. */
export function expectStock(warehouse, item, location, expected) {
  return expect.poll(() => getStock(warehouse, item, location)).toMatchObject(expected);
}

export function expectResource({ supervisor }, path, expected) {
  return expect.poll(() => supervisor.get(path)).toMatchObject(expected);
}

export function getCountTask({ operator }, count) {
  return operator.get(`/tasks/${count.taskId}`);
}
