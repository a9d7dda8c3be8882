import { buildStorageKey } from '../storageVersion.js';

// By storage rather than by instance, so that a new session reads what the last one was writing.
const pendingWrites = new WeakMap();

/**
 * Stores one scope's work as a snapshot plus a log. Each action is a record of its own, so a scan
 * writes a few hundred bytes and no tab can overwrite another's action. An answered action stays
 * in the log, marked with its outcome, until a checkpoint has saved a snapshot that contains it.
 */
export function createWorkStorage(storage, scope) {
  const scopePrefix = `${buildStorageKey('work', scope)}/`;
  const summaryKey = `${scopePrefix}summary`;
  const taskPrefix = `${scopePrefix}tasks/`;
  const actionPrefix = `${scopePrefix}actions/`;
  let savedTasks = {};
  let lastSequence = 0;

  function trackWrite(write) {
    const writes = Promise.allSettled([pendingWrites.get(storage), write]);
    pendingWrites.set(
      storage,
      writes.then(() => {}),
    );
    return write;
  }

  /** Runs `operation` after every earlier write, so that an update never overtakes an insert. */
  function runInOrder(operation) {
    return trackWrite(Promise.resolve(pendingWrites.get(storage)).then(operation));
  }

  async function readRecords(prefix) {
    const keys = (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
    const records = keys.length > 0 ? await storage.getMany(keys) : {};
    return Object.entries(records).filter(([, json]) => json !== null);
  }

  function parseRecords(records, prefix) {
    return records.filter(([key]) => key.startsWith(prefix)).map(([, json]) => JSON.parse(json));
  }

  function parseActions(records) {
    return parseRecords(records, actionPrefix).sort((a, b) => a.sequence - b.sequence);
  }

  function buildSnapshot({ taskIds, lists }) {
    // Another tab can replace the snapshot while it is being read. The server has it too.
    if (!taskIds?.every(id => savedTasks[id])) {
      return null;
    }
    return { ...lists, serverTasks: Object.fromEntries(taskIds.map(id => [id, savedTasks[id]])) };
  }

  /** Returns the snapshot, the logged actions that it lacks, and the ids of all answered ones. */
  async function readWork() {
    const records = await readRecords(scopePrefix);
    const [summary = {}] = parseRecords(records, summaryKey);
    const foldedIds = new Set(summary.foldedIds);
    const log = parseActions(records);
    savedTasks = Object.fromEntries(parseRecords(records, taskPrefix).map(task => [task.id, task]));
    lastSequence = log[log.length - 1]?.sequence ?? 0;
    return {
      snapshot: buildSnapshot(summary),
      actions: log.filter(({ id }) => !foldedIds.has(id)),
      settledIds: log.filter(({ id, outcome }) => outcome || foldedIds.has(id)).map(({ id }) => id),
    };
  }

  async function writeCheckpoint(work, foldedIds) {
    const { serverTasks, assignedIds, doneToday, couriers, conflicts, rejections } = work;
    const taskIds = Object.keys(serverTasks);
    const lists = { assignedIds, doneToday, couriers, conflicts, rejections };
    // `foldedIds` keeps a crash between the two writes below from applying those actions twice.
    const records = { [summaryKey]: JSON.stringify({ taskIds, lists, foldedIds }) };
    for (const id of taskIds.filter(taskId => serverTasks[taskId] !== savedTasks[taskId])) {
      records[taskPrefix + id] = JSON.stringify(serverTasks[id]);
    }
    await storage.setMany(records);
    const droppedIds = Object.keys(savedTasks).filter(id => !serverTasks[id]);
    savedTasks = serverTasks;
    await storage.removeMany([
      ...droppedIds.map(id => taskPrefix + id),
      ...foldedIds.map(id => actionPrefix + id),
    ]);
  }

  function writeActions(actions) {
    const records = actions.map(action => [actionPrefix + action.id, JSON.stringify(action)]);
    return storage.setMany(Object.fromEntries(records));
  }

  return {
    loadWork: () => runInOrder(readWork),
    loadQueue: async () =>
      parseActions(await runInOrder(() => readRecords(actionPrefix))).filter(
        action => !action.outcome,
      ),

    /** Returns a number above `previous` and every stored one, even if the clock was set back. */
    getNextSequence(previous = 0) {
      lastSequence = Math.max(lastSequence + 1, previous + 1, Date.now());
      return lastSequence;
    },

    /** Starts the write before it returns. */
    appendAction: action =>
      trackWrite(storage.setItem(actionPrefix + action.id, JSON.stringify(action))),
    updateActions: actions => runInOrder(() => writeActions(actions)),
    saveCheckpoint: (work, foldedIds) => runInOrder(() => writeCheckpoint(work, foldedIds)),
  };
}
