import { createRuntime } from '../../src/store/runtime.js';
import { selectSession } from '../../src/store/session.js';
import { signIn, signOut } from '../../src/store/sessionThunks.js';
import { performAction } from '../../src/store/work/performAction.js';
import { selectMyWork, selectSyncStatus, selectTask } from '../../src/store/work/selectors.js';

const runningPhones = new Set();

/** Starts the app's real store and sync engine on `platform`, without any screen. */
export async function startPhone(platform) {
  const runtime = createRuntime(platform);
  const { dispatch, getState } = runtime.store;
  const perform = (taskId, action) => dispatch(performAction(taskId, action)).verdict;
  const phone = {
    ...runtime,
    perform,
    scan: (taskId, code, fields) =>
      perform(taskId, { type: 'scan', source: 'scanner', code, ...fields }),
    getTask: taskId => selectTask(getState(), taskId),
    getQueue: () => getState().work.queue,
    getRejections: () => getState().work.rejections,
    getWork: () => selectMyWork(getState()),
    getStatus: () => selectSyncStatus(getState()),
    getSession: () => selectSession(getState()),
    async signIn(session) {
      await dispatch(signIn(session));
      await runtime.syncNow();
    },
    signOut: () => dispatch(signOut()),
    stop() {
      runtime.stop();
      runningPhones.delete(phone);
    },
    restart() {
      phone.stop();
      return startPhone(platform);
    },
  };
  runningPhones.add(phone);
  await runtime.start();
  return phone;
}

export function stopAllPhones() {
  runningPhones.forEach(phone => phone.stop());
}
