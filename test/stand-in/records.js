import { randomUUID } from 'node:crypto';
import { getCodeKey } from '@shelfhand/domain/barcodes/codeKeys.js';
import { listItemCodes, listLocationCodes } from '@shelfhand/domain/codeEntries.js';
import { createLine } from '@shelfhand/domain/flows/lines.js';
import { floorQuantity, multiplyQuantities } from '@shelfhand/domain/quantities.js';
import { DEFAULT_PRIORITY } from '@shelfhand/domain/vocabulary.js';

const REF_PREFIXES = { receive: 'PO', putaway: 'PO', count: 'CC' };

export function addCodes(state, codes) {
  state.codeChanges.push(...codes.map(({ code, entry }) => ({ key: getCodeKey(code), entry })));
  state.publish('codes');
}

export function addUser(state, { displayName = 'Colleague', role = 'operator', email } = {}) {
  const id = randomUUID();
  const user = { id, displayName, role, email: email ?? `${role}-${id.slice(0, 8)}@example.com` };
  state.users.push(user);
  return user;
}

export function addItem(state, { sku, ...fields }) {
  const defaults = { name: sku, unit: 'each', barcode: sku, barcodes: [], active: true };
  const item = { id: randomUUID(), sku, ...defaults, ...fields };
  addCodes(state, listItemCodes(item));
  return item;
}

export function addLocation(state, { code, ...fields }) {
  const defaults = { barcode: code, zone: 'storage', pickSeq: state.codeChanges.length };
  const location = { id: randomUUID(), code, active: true, ...defaults, ...fields };
  addCodes(state, listLocationCodes(location));
  return location;
}

export function addCourier(state, name) {
  const courier = { id: randomUUID(), name };
  state.couriers.push(courier);
  state.publish('work');
  return courier;
}

function indexById(records) {
  return Object.fromEntries(records.filter(Boolean).map(record => [record.id, record]));
}

function buildLine(type, { item, from, to, qty = null }) {
  return createLine({
    id: randomUUID(),
    itemId: item.id,
    fromLocationId: from?.id ?? null,
    toLocationId: to?.id ?? null,
    qtyTarget: qty,
    qtyLimit: type === 'receive' ? floorQuantity(multiplyQuantities(qty, 1.1), item.unit) : null,
  });
}

function buildDetails(type, number, locations) {
  const tote = { toteCode: `T00${number}`, reusableToteCode: null };
  const labelPrefix = `P00${number}`;
  return {
    pick: { ...tote, isRemainder: false },
    pack: { ...tote, labelPrefix, shortages: [], waitingForPick: false },
    handover: { shipmentId: randomUUID(), parcels: [{ label: `${labelPrefix}-1`, weightKg: 2 }] },
    count: { round: 1, locationIds: Object.keys(locations), wholeLocations: true },
  }[type];
}

/** Adds an assigned task. Each of `lines` is `{item, from?, to?, qty?}`. */
export function addTask(
  state,
  { type, lines = [], assignee = state.users[0], details, ...fields },
) {
  const number = 1001 + state.tasks.size;
  const locations = indexById(lines.flatMap(({ from, to }) => [from, to]));
  const task = {
    id: randomUUID(),
    warehouseId: state.warehouse.id,
    type,
    sourceId: randomUUID(),
    ref: `${REF_PREFIXES[type] ?? 'SO'}-${number}`,
    partyName: type === 'count' ? null : 'Harbour Cafe',
    assigneeId: assignee.id,
    assigneeName: assignee.displayName,
    status: 'assigned',
    priority: DEFAULT_PRIORITY,
    dueAt: null,
    createdAt: new Date().toISOString(),
    startedAt: null,
    finishedAt: null,
    asOf: state.clock,
    lastActionUuid: null,
    awaitsReplacement: false,
    lines: lines.map(line => buildLine(type, line)),
    items: indexById(lines.map(({ item }) => item)),
    locations,
    freezes: [],
    conflicts: [],
    cursor: {},
    details: { ...buildDetails(type, number, locations), ...details },
    ...fields,
  };
  state.tasks.set(task.id, task);
  state.assignments.add(`${task.id}/${assignee.id}`);
  state.publish('work');
  return task;
}

/** Returns a task in its wire format, with the freezes and conflicts that concern it. */
export function getTask(state, taskId) {
  const task = state.tasks.get(taskId);
  return (
    task && {
      ...task,
      asOf: state.clock,
      freezes: ['pick', 'putaway'].includes(task.type) ? state.freezes : [],
      conflicts: state.conflicts.filter(conflict => conflict.taskId === taskId),
    }
  );
}

export function updateTask(state, taskId, fields) {
  state.tasks.set(taskId, { ...state.tasks.get(taskId), ...fields });
  state.publish('work');
}

export function assignTask(state, taskId, { id: assigneeId, displayName: assigneeName }) {
  state.assignments.add(`${taskId}/${assigneeId}`);
  updateTask(state, taskId, { assigneeId, assigneeName, status: 'assigned', cursor: {} });
}

export function cancelTask(state, taskId) {
  updateTask(state, taskId, { status: 'cancelled' });
}

/** Freezes `item`, or without one everything, at `location`. Returns the function that thaws it. */
export function freezeStock(state, location, item) {
  state.clock += 1;
  const freeze = { locationId: location.id, itemId: item?.id ?? null, clock: state.clock };
  const setActive = active => {
    freeze.active = active;
    state.publish('work');
  };
  state.freezes.push(freeze);
  setActive(true);
  return () => setActive(false);
}

export function resolveConflicts(state) {
  state.conflicts.forEach(conflict => (conflict.resolved = true));
  state.publish('work');
}

export function expireSessions(state) {
  state.sessions.clear();
}

export function getAccount(state, user) {
  return { user, warehouses: [{ ...state.warehouse, role: user.role }] };
}

/** Starts a session and returns what POST /auth/verify answers. */
export function createSession(state, user = state.users[0]) {
  const token = randomUUID();
  const expiresAt = new Date(Date.now() + 12 * 60 * 60 * 1000).toISOString();
  state.sessions.set(token, user);
  return { token, expiresAt, ...getAccount(state, user) };
}
