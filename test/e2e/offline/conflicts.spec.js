import { listOpenDiscrepancies, openCount, submitCount } from '../../support/scenarios.js';
import { expectResource, expectStock } from '../operator/fixtures.js';
import { scanCodes } from '../operator/steps.js';
import { getVisibleText } from '../support/controls.js';
import { expect } from '../support/fixtures.js';
import { goOffline, goOnline, test } from './fixtures.js';

const FROZEN = 'Item frozen for counting.';

async function approveCount({ warehouse, floor: { mug, shelfA } }, countedQty) {
  const counter = await warehouse.addUser('operator');
  const count = await openCount(warehouse, { locations: [shelfA], assigneeId: counter.id });
  await submitCount(counter, count, [[shelfA, mug, countedQty]]);
  await warehouse.supervisor.post(`/counts/${count.id}/approve`);
}

function freezeShelf({ warehouse, floor }) {
  return openCount(warehouse, { locations: [floor.shelfA], assigneeId: null });
}

async function listConflicts(warehouse) {
  return (await listOpenDiscrepancies(warehouse)).filter(({ type }) => type === 'conflict');
}

const CHANGES = {
  'the task was reassigned': {
    cause: 'This task is no longer assigned to you.',
    async apply({ warehouse, pick }) {
      const { id: assigneeId } = await warehouse.addUser('operator');
      await warehouse.supervisor.post(`/tasks/${pick.id}/assign`, { assigneeId });
    },
  },
  'the order was cancelled': {
    cause: 'This task was cancelled.',
    apply: ({ warehouse, pick }) =>
      warehouse.supervisor.post(`/sales-orders/${pick.sourceId}/cancel`),
  },
  'the shelf was frozen': { cause: FROZEN, apply: freezeShelf },
  'the shelf was counted and thawed': {
    cause: FROZEN,
    qtyOnHand: 35,
    apply: context => approveCount(context, 35),
  },
  'the line was cut by a count': {
    cause: FROZEN,
    qtyOnHand: 1,
    apply: context => approveCount(context, 1),
  },
};

for (const [name, { cause, qtyOnHand = 37, apply }] of Object.entries(CHANGES)) {
  test(`an offline pick is explained to both sides if ${name}`, async ({
    page,
    warehouse,
    floor,
    pick,
  }) => {
    await goOffline(page);
    await pick.scanMugs(2);
    await apply({ warehouse, floor, pick });
    await goOnline(page);

    const notice = page.getByRole('alert').filter({ hasText: 'Needs supervisor' });
    await expect(notice).toContainText(cause);
    await expect(notice).toContainText('Put 2 × Stoneware mug, blue back on A-02-1.');
    expect(await listConflicts(warehouse)).toMatchObject([{ reason: cause, qty: 2 }]);
    await expectStock(warehouse, floor.mug, floor.shelfA, { qtyOnHand });
  });
}

test('other lines go on, and resolving the conflict clears the mark', async ({
  page,
  warehouse,
  floor,
  pick,
}) => {
  await goOffline(page);
  await freezeShelf({ warehouse, floor });
  await scanCodes(page, [floor.mug.barcode, floor.shelfB.barcode, floor.towel.barcode]);
  await goOnline(page);
  await expect(getVisibleText(page, 'Needs supervisor').first()).toBeVisible();
  await expectResource(warehouse, `/tasks/${pick.id}`, { lines: [{ qtyDone: 0 }, { qtyDone: 1 }] });

  const [{ id }] = await listConflicts(warehouse);
  await warehouse.supervisor.post(`/discrepancies/${id}/resolve`, { note: 'Put back' });
  await expect(getVisibleText(page, 'Needs supervisor')).toHaveCount(0);
});
