import { eq, sql } from 'drizzle-orm';
import { scanEvents, tasks } from '../../../server/db/schema/index.js';
import { postScan, releasePick } from '../../support/scenarios.js';
import {
  causeRefusedHandover,
  countBowls,
  startBowlPick,
  stockWarehouse,
} from '../../support/supervisorScenarios.js';
import { createTestWarehouse } from '../../support/warehouse.js';
import { listField, setUpWarehouse } from '../support.js';

const warehouse = setUpWarehouse({ populate: stockWarehouse });

describe('GET /tasks', () => {
  let colleague;

  beforeEach(async () => {
    colleague = await warehouse.addUser('operator');
    const lines = [[warehouse.mug, 1]];
    await releasePick(warehouse, lines, { ref: 'SO-LOW', priority: 3 });
    await releasePick(warehouse, lines, { ref: 'SO-OLDER', assigneeId: colleague.id });
    await releasePick(warehouse, lines, { ref: 'SO-NEWER', assigneeId: null });
    await releasePick(warehouse, lines, { ref: 'SO-URGENT', priority: 1 });
  });

  test.each([
    ['status=active', ['SO-URGENT', 'SO-OLDER', 'SO-NEWER', 'SO-LOW']],
    ['type=pick', ['SO-URGENT', 'SO-OLDER', 'SO-NEWER', 'SO-LOW']],
    ['status=open', ['SO-NEWER']],
    ['assignee=none', ['SO-NEWER']],
    ['q=urgent', ['SO-URGENT']],
  ])('?%s returns %j', async (query, expectedRefs) => {
    expect(await listField(warehouse.supervisor, `/tasks?${query}`, 'ref')).toEqual(expectedRefs);
  });

  test('finished tasks follow the unfinished ones, latest first', async () => {
    expect(await listField(warehouse.supervisor, '/tasks', 'type')).toEqual([
      ...Array(4).fill('pick'),
      ...['putaway', 'receive', 'putaway', 'receive'],
    ]);
  });

  test('a task with a conflict heads the active list and names the cause', async () => {
    const task = await causeRefusedHandover(warehouse);

    const { data } = await warehouse.supervisor.get('/tasks?status=active');

    expect(data[0]).toMatchObject({
      id: task.id,
      parcelCount: 2,
      attention: { type: 'conflict', reason: expect.any(String) },
    });
  });

  test('a submitted count needs attention until it is approved', async () => {
    const { supervisor } = warehouse;
    const count = await countBowls(warehouse, 7);
    expect(await listField(supervisor, '/tasks?status=attention', 'id')).toEqual([count.taskId]);

    await supervisor.post(`/counts/${count.id}/approve`);

    expect(await listField(supervisor, '/tasks?status=attention', 'id')).toEqual([]);
  });

  test.each(['/tasks', '/tasks?assignee=me', '/tasks?status=active'])(
    '%s gives an operator only their own tasks',
    async path => {
      expect(await listField(colleague, path, 'ref')).toEqual(['SO-OLDER']);
    },
  );

  test('an operator cannot read back the figures of a submitted count', async () => {
    await countBowls(warehouse, 7);

    const { data } = await warehouse.operator.get('/tasks?type=count');

    expect(data[0].lines.map(line => line.qtyDone)).not.toContain(7);
  });

  test('an operator who asks for the tasks of another gets 403', async () => {
    const { status } = await colleague.request('GET', `/tasks?assignee=${warehouse.operator.id}`);

    expect(status).toBe(403);
  });
});

describe('GET /tasks/{id}/scans', () => {
  test.each([
    ['', ['ok', 'ok', 'wrong', 'unknown']],
    ['?only=refused', ['wrong', 'unknown']],
    ['?only=typed', ['unknown']],
  ])('with the query %p the results are %j', async (query, expectedResults) => {
    const { supervisor, operator, mug } = warehouse;
    const task = await startBowlPick(warehouse);
    await postScan(operator, task, mug.barcode);
    await postScan(operator, task, 'NO-SUCH-CODE', { source: 'manual' });

    expect(await listField(supervisor, `/tasks/${task.id}/scans${query}`, 'result')).toEqual(
      expectedResults,
    );
  });
});

describe('GET /board', () => {
  /** Dates all finished tasks and scans `offset` from midnight in the warehouse's time zone. */
  async function moveHistory(offset) {
    const { id, timezone, server } = warehouse;
    const time = sql`(now() at time zone ${timezone})::date::timestamp at time zone ${timezone} + ${offset}::interval`;
    await server.db.update(tasks).set({ finishedAt: time }).where(eq(tasks.warehouseId, id));
    await server.db.update(scanEvents).set({ at: time }).where(eq(scanEvents.warehouseId, id));
  }

  test('the tiles count unassigned, started and waiting tasks', async () => {
    await releasePick(warehouse, [[warehouse.mug, 1]], { assigneeId: null });
    await startBowlPick(warehouse);
    await causeRefusedHandover(warehouse);

    expect(await warehouse.supervisor.get('/board')).toMatchObject({
      unassignedCount: 2,
      inProgressCount: 1,
      attentionCount: 1,
      workingOperatorCount: 1,
    });
  });

  test.each([
    ['1 second', 2],
    ['-1 second', 0],
  ])(
    'work finished %s from local midnight counts as %i receipts today',
    async (offset, expectedCount) => {
      await moveHistory(offset);

      const { finishedToday } = await warehouse.supervisor.get('/board');

      expect(finishedToday).toMatchObject({ receive: expectedCount, pick: 0 });
    },
  );

  test('right first time compares the accepted scans of today with all of them', async () => {
    await moveHistory('-1 hour');
    await postScan(warehouse.operator, await startBowlPick(warehouse), warehouse.mug.barcode);

    const { scansToday } = await warehouse.supervisor.get('/board');

    expect(scansToday).toEqual({ scanCount: 3, acceptedCount: 2, isSample: false });
  });

  test('a new warehouse has taken no set-up step', async () => {
    const { supervisor, operator } = await createTestWarehouse(warehouse.server);
    await supervisor.patch(`/users/${operator.id}`, { active: false });

    const { setup } = await supervisor.get('/board');

    expect(new Set(Object.values(setup))).toEqual(new Set([false]));
  });
});

test('GET /workloads counts the unfinished work of each operator', async () => {
  const { supervisor, mug, bowl } = warehouse;
  await warehouse.addUser('operator', { displayName: 'Ana Ruiz' });
  await startBowlPick(warehouse);
  await releasePick(warehouse, [
    [mug, 1],
    [bowl, 1],
  ]);

  expect((await supervisor.get('/workloads')).data).toMatchObject([
    { displayName: 'Ana Ruiz', taskCount: 0, inProgressCount: 0, openLineCount: 0 },
    { displayName: 'Omar Haddad', taskCount: 2, inProgressCount: 1, openLineCount: 3 },
  ]);
});
