import { updateTaskView } from '../../src/store/work/replay.js';
import { stopAllPhones } from './phone.js';
import { startPick } from './pickFixture.js';

afterEach(stopAllPhones);

/** Picks two mugs offline, and returns the view before and after the server's copy takes `changes`. */
async function refetchTask(changes) {
  const { phone, taskId, network, scanMugs } = await startPick();
  const previousServerTask = phone.getTask(taskId);
  network.setOnline(false);
  scanMugs(2);
  const view = phone.getTask(taskId);
  const serverTask = { ...previousServerTask, ...changes };
  const queue = phone.getQueue();
  return { view, nextView: updateTaskView({ view, previousServerTask, serverTask, queue }) };
}

test('a copy with only a new asOf does not replay the queue', async () => {
  const { view, nextView } = await refetchTask({ asOf: 7 });
  expect(nextView.asOf).toBe(7);
  expect(nextView.lines).toBe(view.lines);
});

test('a copy with any other change has the queue replayed over it', async () => {
  const { nextView } = await refetchTask({ status: 'assigned' });
  expect(nextView).toMatchObject({ status: 'assigned', lines: [{ qtyDone: 0 }, { qtyDone: 0 }] });
});
