// One suite for the real server and its in-memory stand-in, so that the two cannot drift apart.
import { randomUUID } from 'node:crypto';
import { startTestServer } from '../support/server.js';
import { createServerBackend, createStandInBackend } from './backends.js';

let server;

beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

test('a task has the same fields on both backends', async () => {
  async function listFields({ operator, taskId }) {
    const { body: task } = await operator.get(`/tasks/${taskId}`);
    const [line] = task.lines;
    const parts = [
      task,
      task.details,
      line,
      task.items[line.itemId],
      task.locations[line.fromLocationId],
    ];
    return parts.map(part => Object.keys(part).sort());
  }
  expect(await listFields(createStandInBackend())).toEqual(
    await listFields(await createServerBackend(server)),
  );
});

describe.each([
  ['the stand-in', createStandInBackend],
  ['the server', () => createServerBackend(server)],
])('%s', (_name, createBackend) => {
  let backend;

  beforeEach(async () => (backend = await createBackend()));

  const act = (type, body) => backend.operator.post(`/tasks/${backend.taskId}/${type}`, body);
  const buildScan = (code, fields) => ({
    uuid: randomUUID(),
    taskId: backend.taskId,
    code,
    ...fields,
  });
  const scan = (code, fields) => backend.operator.post('/scans', buildScan(code, fields));
  const getWork = async () => (await backend.operator.get('/work')).body;
  const getQtyDone = async () => (await getWork()).tasks[0].lines[0].qtyDone;

  async function startAtShelf() {
    await act('start');
    await scan('A-01');
  }

  test('exchanges a mailed code for a session', async () => {
    const { email } = backend;
    await backend.connect().post('/auth/start', { email });
    const code = await backend.readSignInCode();
    const { body } = await backend.connect().post('/auth/verify', { email, code });
    const account = { user: { email, role: 'operator' }, warehouses: [{ role: 'operator' }] };
    expect(body).toMatchObject({ ...account, expiresAt: expect.any(String) });
    expect((await backend.connect(body.token).get('/auth/session')).body).toMatchObject(account);
  });

  test('answers 401 after sign-out', async () => {
    await backend.operator.post('/auth/sign-out');
    expect((await backend.operator.get('/work')).status).toBe(401);
  });

  test("answers 403 for another operator's task", async () => {
    const { colleague, taskId } = backend;
    expect((await colleague.get(`/tasks/${taskId}`)).status).toBe(403);
    expect((await colleague.post('/scans', buildScan('A-01'))).status).toBe(403);
    expect((await colleague.get('/tasks')).body.data).toEqual([]);
  });

  test('judges scans as ok, wrong or unknown', async () => {
    await startAtShelf();
    expect([await scan('MUG'), await scan('PLATE'), await scan('NOTHING')]).toMatchObject([
      { status: 200, body: { result: 'ok' } },
      { status: 200, body: { result: 'wrong', message: expect.stringContaining('Dinner plate') } },
      { status: 200, body: { result: 'unknown', message: 'Code not recognised.' } },
    ]);
  });

  test('gives a repeated uuid its first answer and applies it once', async () => {
    await startAtShelf();
    const uuid = randomUUID();
    const { body } = await scan('MUG', { uuid });
    expect((await scan('MUG', { uuid })).body).toEqual(body);
    expect(await getQtyDone()).toBe(1);
  });

  test('answers 422 for a repeated uuid with another body', async () => {
    const uuid = randomUUID();
    await scan('A-01', { uuid });
    expect((await scan('MUG', { uuid })).status).toBe(422);
  });

  test('never applies a scan that the phone refused', async () => {
    await startAtShelf();
    await scan('MUG', { deviceResult: 'wrong' });
    expect(await getQtyDone()).toBe(0);
  });

  test('applies a batch in order and names its last action', async () => {
    await act('start');
    const actions = ['A-01', 'MUG'].map(code => ({ endpoint: '/scans', body: buildScan(code) }));
    const { body } = await backend.operator.post('/sync', { actions });
    expect(body.results).toMatchObject(
      actions.map(() => ({ status: 200, body: { result: 'ok' } })),
    );
    expect((await getWork()).tasks[0].lastActionUuid).toBe(actions[1].body.uuid);
  });

  test('refuses frozen stock', async () => {
    await startAtShelf();
    await backend.freezeShelf();
    expect((await scan('MUG')).body).toMatchObject({
      result: 'wrong',
      message: 'Item frozen for counting.',
    });
  });

  test.each([
    ['freezeShelf', 'Item frozen for counting.'],
    ['reassignTask', 'This task is no longer assigned to you.'],
  ])('raises a conflict for an accepted scan after %s', async (change, message) => {
    await startAtShelf();
    await backend[change]();
    expect(await scan('MUG', { deviceResult: 'ok' })).toMatchObject({
      status: 409,
      body: { error: { message } },
    });
    expect((await getWork()).conflicts).toMatchObject([
      { taskType: 'pick', message, instructions: ['Put 1 × Stoneware mug back on A-01.'] },
    ]);
  });

  test('raises a conflict for the start of a cancelled task', async () => {
    await backend.cancelTask();
    expect((await act('start', { deviceResult: 'ok' })).status).toBe(409);
    expect(await getWork()).toMatchObject({ tasks: [], conflicts: [{ instructions: [] }] });
  });

  test('answers 422 for finishing too early', async () => {
    await act('start');
    expect((await act('finish')).status).toBe(422);
  });

  test('lists a finished task as done today', async () => {
    await startAtShelf();
    await scan('MUG', { qty: 2 });
    expect((await act('finish')).body.status).toBe('done');
    expect((await getWork()).doneToday[0]).toMatchObject({ id: backend.taskId, type: 'pick' });
  });

  test('lists codes in the change feed', async () => {
    const { body } = await backend.operator.get('/codes/changes');
    expect(body).toMatchObject({ cursor: expect.any(String), hasMore: false });
    expect(body.changes).toContainEqual({
      key: 'PLATE',
      entry: expect.objectContaining({ kind: 'item', name: 'Dinner plate', packQty: 1 }),
    });
  });
});
