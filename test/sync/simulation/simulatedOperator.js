import { createTestSession } from '../../support/warehouse.js';
import { createServerPlatform, startSignedInPhone } from '../serverPhone.js';
import { createFaultyNetwork } from './faultyNetwork.js';
import { chooseAction } from './operatorActions.js';
import { createRandom } from './random.js';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/** Runs the synchronous `work` with `Date` shifted, so the server in this process is unaffected. */
function runWithClockOffset(offsetMs, work) {
  const SystemDate = Date;
  globalThis.Date = class extends SystemDate {
    constructor(...args) {
      super(...(args.length > 0 ? args : [Date.now()]));
    }

    static now() {
      return SystemDate.now() + offsetMs;
    }
  };
  try {
    return work();
  } finally {
    globalThis.Date = SystemDate;
  }
}

/** What an operator can see of a task's progress, in a form that compares across JSON. */
export function summariseProgress({ status, lines }) {
  return `${status}: ${lines.map(line => `${line.id} ${line.qtyDone} ${line.status}`).join(', ')}`;
}

/** Records what the phone shows at every moment. Progress must not change by itself. */
function observePhone(history, phone) {
  let previousWork;
  phone.store.subscribe(() => {
    const { work } = phone.store.getState();
    if (work.rejections !== previousWork?.rejections) {
      work.rejections.forEach(({ id }) => history.rejectedIds.add(id));
    }
    work.conflicts.forEach(({ taskId }) => history.disturbedTaskIds.add(taskId));
    const changedTasks = Object.values(work.tasks).filter(
      task => task !== previousWork?.tasks[task.id],
    );
    for (const task of changedTasks.filter(history.isUndisturbed)) {
      const actual = summariseProgress(task);
      const expected = history.progressByTaskId.get(task.id) ?? actual;
      if (actual !== expected) {
        history.screenFaults.push({ actual, expected });
      }
    }
    previousWork = work;
  });
  return phone;
}

/** An operator who works through their tasks on the app's real store, on an unreliable phone. */
export async function startSimulatedOperator({ server, person, seed, masterData, history }) {
  const random = createRandom(seed);
  const network = createFaultyNetwork(createRandom(`${seed}/network`), history.countEvent);
  const platform = createServerPlatform(server, network);
  let phone = observePhone(history, await startSignedInPhone(platform, person));
  let clockOffsetMs = 0;
  let offlineStepsLeft = 0;
  let taskId = null;

  const deviceFaults = {
    async restart() {
      phone = observePhone(history, await phone.restart());
    },
    deadSpot() {
      offlineStepsLeft = random.getInteger(5, 250);
    },
    wrongClock() {
      clockOffsetMs = random.getInteger(-20 * YEAR_MS, 20 * YEAR_MS);
    },
    async endedSession() {
      await person.post('/auth/sign-out');
      await phone.syncNow();
      phone.stop();
      person = await createTestSession(server, { ...person, userId: person.id });
      phone = observePhone(history, await startSignedInPhone(platform, person));
    },
  };

  function performAction(task) {
    history.progressByTaskId.delete(task.id);
    const action = chooseAction(task, random, masterData);
    const verdict = runWithClockOffset(clockOffsetMs, () => phone.perform(task.id, action));
    if (verdict.result === 'ok' || action.type === 'scan') {
      const { id } = phone.getQueue().at(-1);
      history.actions.push({ id, taskId: task.id, type: action.type, result: verdict.result });
    }
    history.progressByTaskId.set(task.id, summariseProgress(phone.getTask(task.id)));
    return verdict;
  }

  return {
    id: person.id,
    getPhone: () => phone,
    fetchWork: () => person.get('/work'),

    /** Takes one step. Resolves to false if there was nothing to do. */
    async takeStep() {
      if (random.hasChance(0.012)) {
        const name = random.pickOne(Object.keys(deviceFaults));
        history.countEvent(name);
        await deviceFaults[name]();
      }
      const { tasks } = phone.getWork();
      const task = tasks.find(({ id }) => id === taskId) ?? random.pickOne(tasks);
      offlineStepsLeft = task ? Math.max(offlineStepsLeft - 1, 0) : 0;
      network.setOnline(offlineStepsLeft === 0);
      // Nobody works this fast, so "Try now" stands in for the time that a back-off would take.
      if (!task || random.hasChance(0.02)) {
        await phone.syncNow();
      } else {
        const isRefused = performAction(task).result !== 'ok';
        taskId = isRefused && random.hasChance(0.3) ? null : task.id;
        if (random.hasChance(0.04)) {
          phone.syncNow();
        }
      }
      taskId = random.hasChance(0.02) ? null : taskId;
      return Boolean(task);
    },

    async drainQueue() {
      await network.recover();
      do {
        await phone.syncNow();
      } while (phone.getQueue().length > 0 && !phone.getStatus().syncError);
    },
  };
}
