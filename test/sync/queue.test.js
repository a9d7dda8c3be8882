import { MAX_SYNC_ACTIONS } from '@shelfhand/domain/limits.js';
import { buildErrorAnswer } from '../stand-in/answers.js';
import { waitUntil } from '../support/waitUntil.js';
import { stopAllPhones } from './phone.js';
import { startPick } from './pickFixture.js';

afterEach(stopAllPhones);

function dropAnswer(_request, forward) {
  forward();
  return null;
}

describe('queueing', () => {
  test('gives a verdict before any request is made', async () => {
    const { phone, network, scanMugs, countMugs } = await startPick();
    expect(scanMugs(1)).toMatchObject([{ result: 'ok' }]);
    expect(countMugs(phone)).toBe(1);
    expect(network.requests).toEqual([]);
  });

  test('sends an action by itself while online', async () => {
    const { standIn, phone, scanMugs, countMugs } = await startPick();
    scanMugs(1);
    await waitUntil(() => phone.getQueue().length === 0);
    expect([countMugs(standIn), countMugs(phone)]).toEqual([1, 1]);
  });

  test('does not refetch the tasks after an accepted scan', async () => {
    const { phone, network, scanMugs } = await startPick();
    scanMugs(1);
    await waitUntil(() => phone.getQueue().length === 0);
    expect(network.requests.map(({ path }) => path)).not.toContain('/work');
  });

  test('counts work only, but queues refused scans and location scans too', async () => {
    const { phone, network, taskId, scanMugs } = await startPick();
    network.setOnline(false);
    scanMugs(3);
    phone.scan(taskId, 'TOWEL');
    phone.scan(taskId, 'B-01');
    expect(phone.getQueue()).toHaveLength(5);
    expect(phone.getStatus()).toMatchObject({ isOnline: false, queuedCount: 3 });
  });

  test('does not queue a refused action that is not a scan', async () => {
    const { phone, taskId } = await startPick();
    expect(phone.perform(taskId, { type: 'finish' }).result).toBe('wrong');
    expect(phone.getQueue()).toEqual([]);
  });

  test('sends the queue once and in order when the network returns', async () => {
    const { standIn, phone, network, scanMugs, countMugs, listBatches } = await startPick();
    network.setOnline(false);
    scanMugs(3);
    const queuedIds = phone.getQueue().map(({ id }) => id);
    network.setOnline(true);
    await waitUntil(() => phone.getQueue().length === 0);
    expect(listBatches().map(batch => batch.map(({ body }) => body.uuid))).toEqual([queuedIds]);
    expect(countMugs(standIn)).toBe(3);
  });

  test('splits a long queue into batches that the server accepts', async () => {
    const { phone, scanMugs, listBatches } = await startPick({ mugQty: 1000 });
    scanMugs(MAX_SYNC_ACTIONS + 50);
    await waitUntil(() => phone.getQueue().length === 0);
    expect(listBatches().map(batch => batch.length)).toEqual([MAX_SYNC_ACTIONS, 50]);
  });

  test('lists a task finished offline as done today', async () => {
    const { phone, network, taskId, scanMugs } = await startPick();
    network.setOnline(false);
    scanMugs(5);
    ['B-01', 'TOWEL', 'TOWEL'].forEach(code => phone.scan(taskId, code));
    phone.perform(taskId, { type: 'finish' });
    expect(phone.getWork()).toMatchObject({ tasks: [], doneToday: [{ id: taskId }] });

    network.setOnline(true);
    await phone.syncNow();
    expect(phone.getWork()).toMatchObject({ tasks: [], doneToday: [{ id: taskId }] });
    expect(phone.getTask(taskId).status).toBe('done');
  });
});

describe('refreshing', () => {
  test('keeps progress that is still queued', async () => {
    const { standIn, phone, taskId, scanMugs, countMugs, interceptSync } = await startPick();
    interceptSync(() => buildErrorAnswer(500, 'internal_error', 'Try again.'));
    scanMugs(2);
    standIn.updateTask(taskId, { priority: 1 });
    await phone.syncNow();
    expect(phone.getTask(taskId).priority).toBe(1);
    expect([countMugs(standIn), countMugs(phone)]).toEqual([0, 2]);
  });

  test('does not count twice what is both queued and already applied', async () => {
    const { standIn, phone, scanMugs, countMugs, interceptSync } = await startPick();
    interceptSync((_request, forward) => forward() && { status: 504, body: 'Gateway Timeout' });
    scanMugs(2);
    await phone.syncNow();
    expect(phone.getQueue()).toHaveLength(2);
    expect([countMugs(standIn), countMugs(phone)]).toEqual([2, 2]);
  });

  test('keeps a scan made while the refresh was in flight', async () => {
    const { standIn, phone, network, taskId, scanMugs, countMugs } = await startPick();
    standIn.updateTask(taskId, { priority: 1 });
    network.intercept(({ path }, forward) => {
      if (path === '/work') {
        network.intercept(null);
        scanMugs(1);
      }
      return forward();
    });
    await phone.syncNow();
    expect(countMugs(phone)).toBe(1);
  });
});

describe('failures', () => {
  test('applies an action once when its answer was lost', async () => {
    const { standIn, phone, network, scanMugs, countMugs, interceptSync } = await startPick();
    interceptSync(dropAnswer);
    scanMugs(2);
    await phone.syncNow();
    network.intercept(null);
    await phone.syncNow();
    expect(phone.getQueue()).toEqual([]);
    expect([countMugs(standIn), countMugs(phone)]).toEqual([2, 2]);
  });

  test.each([500, 503, 429])('counts an attempt on status %i', async status => {
    const { phone, scanMugs, interceptSync } = await startPick();
    interceptSync(() => buildErrorAnswer(status, 'unavailable', 'Try again.'));
    scanMugs(1);
    await phone.syncNow();
    await phone.syncNow();
    expect(phone.getQueue()).toMatchObject([{ attempts: 2 }]);
  });

  test('retries by itself after a server error', async () => {
    const { standIn, phone, network, scanMugs, countMugs, interceptSync } = await startPick();
    interceptSync(() => buildErrorAnswer(500, 'internal_error', 'Try again.'));
    scanMugs(1);
    await phone.syncNow();
    network.intercept(null);
    await waitUntil(() => phone.getQueue().length === 0);
    expect(countMugs(standIn)).toBe(1);
  });

  test('keeps the actions from the first one that failed inside a batch', async () => {
    const { phone, scanMugs, interceptSync } = await startPick();
    const failure = buildErrorAnswer(503, 'unavailable', 'Try again.');
    interceptSync((request, forward) => {
      request.body.actions.length = 1;
      return { status: 200, body: { results: [...forward().body.results, failure, failure] } };
    });
    scanMugs(3);
    await phone.syncNow();
    expect(phone.getQueue()).toMatchObject([{ attempts: 1 }, { attempts: 1 }]);
  });

  test.each([200, 401, 403, 511])(
    'treats a captive portal page with status %i as unreachable',
    async status => {
      const { phone, network, scanMugs } = await startPick();
      network.intercept(() => ({ status, body: '<html>Welcome to Guest Wi-Fi</html>' }));
      scanMugs(1);
      await phone.syncNow();
      expect(phone.getStatus()).toMatchObject({ isOnline: false, queuedCount: 1 });
      expect(phone.getSession().isSignedIn).toBe(true);
    },
  );

  test('keeps the queue when a portal answers in JSON', async () => {
    const { phone, network, scanMugs } = await startPick();
    network.intercept(() => ({ status: 200, body: { captive: true } }));
    scanMugs(1);
    await phone.syncNow();
    expect(phone.getStatus()).toMatchObject({ syncError: { status: 0 }, queuedCount: 1 });
  });

  test('reports an action that spoils every batch, and sends the others', async () => {
    const { standIn, phone, taskId, scanMugs, countMugs, interceptSync } = await startPick();
    interceptSync((request, forward) =>
      JSON.stringify(request.body).length > 5000 ? { status: 413, body: 'Too large' } : forward(),
    );
    scanMugs(2);
    phone.perform(taskId, { type: 'problem', reason: 'damaged', note: 'x'.repeat(5000) });
    scanMugs(2);
    await waitUntil(() => phone.syncNow().then(() => phone.getQueue().length === 0));
    expect(countMugs(standIn)).toBe(4);
    expect(phone.getRejections()).toMatchObject([{ message: expect.stringMatching(/not send/) }]);
    expect(standIn.discrepancies).toMatchObject([{ type: 'problem', reason: 'other' }]);
  });
});
