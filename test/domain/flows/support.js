import { randomUUID } from 'node:crypto';
import { getCodeKey } from '@shelfhand/domain/barcodes/codeKeys.js';
import { listItemCodes, listLocationCodes } from '@shelfhand/domain/codeEntries.js';
import { createLine } from '@shelfhand/domain/flows/lines.js';
import { getPrompt } from '@shelfhand/domain/flows/prompt.js';
import { stepTask } from '@shelfhand/domain/flows/step.js';

function defineItem(sku, name, barcode, fields) {
  return { id: sku, sku, name, barcode, barcodes: [], unit: 'each', active: true, ...fields };
}

function defineLocation(code, zone = 'storage') {
  return { id: code, code, barcode: `LOC${code}`, zone, active: true };
}

export const CASE_OF_12 = '19521234500121';
export const mug = defineItem('MUG', 'Mug', '9521234500124', {
  barcodes: [{ code: CASE_OF_12, packQty: 12 }],
});
export const towel = defineItem('TWL', 'Tea towel', '042521009810');
export const beans = defineItem('BNS', 'Coffee beans', 'BEANS-1', { unit: 'kg' });
export const shelfA = defineLocation('A-01');
export const shelfB = defineLocation('B-02');
export const dock = defineLocation('DOCK', 'staging');

const allItems = [mug, towel, beans];
const allLocations = [shelfA, shelfB, dock];

const otherOrdersCodes = [
  { kind: 'tote', id: 'other', code: 'TOTE-9', orderRef: 'SO-2' },
  { kind: 'parcel', id: 'waiting', code: 'P000002-1', orderRef: 'SO-2', status: 'packed' },
  { kind: 'parcel', id: 'gone', code: 'P000003-1', orderRef: 'SO-3', status: 'handed_over' },
  { kind: 'parcel', id: 'cancelled', code: 'P000004-1', orderRef: 'SO-4', status: 'cancelled' },
].map(entry => ({ code: entry.code, entry }));

const catalogue = new Map(
  [
    ...allItems.flatMap(listItemCodes),
    ...allLocations.flatMap(listLocationCodes),
    ...otherOrdersCodes,
  ].map(({ code, entry }) => [getCodeKey(code), entry]),
);

export function findCode(key) {
  return catalogue.get(key);
}

function indexReferenced(things, ids) {
  return Object.fromEntries(
    things.filter(({ id }) => ids.includes(id)).map(thing => [thing.id, thing]),
  );
}

/** Starts a task whose lines have the ids "line-1", "line-2" and so on, and steps it in place. */
export function createTaskRunner(type, lineFields, taskFields) {
  const lines = lineFields.map((fields, index) =>
    createLine({ id: `line-${index + 1}`, ...fields }),
  );
  const locationIds =
    taskFields?.details?.locationIds ??
    lines.flatMap(line => [line.fromLocationId, line.toLocationId]);
  const runner = {
    task: {
      id: 'task',
      type,
      sourceId: 'order',
      ref: 'REF-1',
      status: 'in_progress',
      asOf: 0,
      lines,
      items: indexReferenced(
        allItems,
        lines.map(line => line.itemId),
      ),
      locations: indexReferenced(allLocations, locationIds),
      freezes: [],
      conflicts: [],
      cursor: {},
      details: {},
      ...taskFields,
    },
    effects: [],
    applyAction(actionType, fields) {
      const outcome = stepTask(
        runner.task,
        { type: actionType, uuid: randomUUID(), ...fields },
        findCode,
      );
      runner.task = outcome.task;
      runner.effects.push(...outcome.effects);
      return outcome.verdict;
    },
    /** `target` is an item, a location or a raw code. */
    scanCode: (target, fields) =>
      runner.applyAction('scan', { code: target.barcode ?? target, ...fields }),
    keyQuantity: (lineId, qty) => runner.applyAction('quantity', { lineId, qty }),
    undoLastStep: () => runner.applyAction('undo', { targetUuid: runner.getPrompt().undoUuid }),
    getPrompt: () => getPrompt(runner.task),
    listQuantities: () => runner.task.lines.map(line => line.qtyDone),
    listMovements: () => runner.effects.flatMap(effect => effect.movement ?? []),
    listDiscrepancies: () => runner.effects.flatMap(effect => effect.discrepancy ?? []),
  };
  return runner;
}

export function createFreeze(location, item, fields) {
  return { locationId: location.id, itemId: item?.id ?? null, clock: 1, active: true, ...fields };
}
