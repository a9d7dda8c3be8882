// Chooses the labels that the panel offers. A label is `{code, title, kind}`.
import { getPrompt } from '@shelfhand/domain/flows/prompt.js';
import { DEMO_ITEMS, DEMO_SHELF_CODES } from '../demo/catalogue.js';

const MAX_TASK_LABELS = 60;
const UNKNOWN_LABEL = { code: '9529999000019', title: 'Not in this warehouse', kind: 'Unknown' };
const REUSABLE_TOTE_LABEL = { code: 'TOTE-0007', title: 'Reusable tote', kind: 'Tote' };

const toItemLabel = item => ({ code: item.barcode, title: item.name, kind: 'Item' });
const toLocationLabel = ({ code, barcode = code }) => ({
  code: barcode,
  title: code,
  kind: 'Location',
});

function toToteLabel({ ref, details }) {
  return {
    code: details.reusableToteCode ?? details.toteCode,
    title: `Tote of ${ref}`,
    kind: 'Tote',
  };
}

function listItemLabels(item) {
  const caseLabels = item.barcodes.map(({ code, packQty }) => ({
    code,
    title: item.name,
    kind: `Case of ${packQty}`,
  }));
  return [toItemLabel(item), ...caseLabels];
}

function listParcelLabels({ ref, details }) {
  return details.parcels.map(({ label }, index) => ({
    code: label,
    title: `${ref}, parcel ${index + 1}`,
    kind: 'Parcel',
  }));
}

function findNextItem(task, { line, locationLines = task.lines }) {
  const isUnfinished = ({ status, qtyDone, qtyTarget }) =>
    status === 'open' && (qtyTarget === null || qtyDone < qtyTarget);
  const nextLine = line && isUnfinished(line) ? line : locationLines.find(isUnfinished);
  return nextLine && task.items[nextLine.itemId];
}

/** Returns the label that moves `task` on, or undefined if the next step is not a scan. */
function findNextLabel(task) {
  const prompt = getPrompt(task);
  switch (prompt.expectedKind) {
    case 'location':
      return prompt.location && toLocationLabel(prompt.location);
    case 'tote':
      return toToteLabel(task);
    case 'parcel':
      return listParcelLabels(task).find((_, index) => !prompt.parcels[index].scanned);
    case 'item': {
      const item = findNextItem(task, prompt);
      return item ? toItemLabel(item) : prompt.nextLocation && toLocationLabel(prompt.nextLocation);
    }
    default:
      return undefined;
  }
}

/** Returns the first of `candidates` after `current` that is not in `excluded`, wrapping round. */
function findNeighbour(candidates, current, excluded) {
  const startIndex = candidates.indexOf(current) + 1;
  return [...candidates.slice(startIndex), ...candidates].find(
    candidate => !excluded.includes(candidate),
  );
}

/** The likely mistakes: the item and the shelf next to the right ones, and a foreign barcode. */
function listWrongLabels(task) {
  const prompt = getPrompt(task);
  const sku = findNeighbour(
    DEMO_ITEMS.map(item => item.sku),
    findNextItem(task, prompt)?.sku,
    Object.values(task.items).map(item => item.sku),
  );
  const code = findNeighbour(
    DEMO_SHELF_CODES,
    prompt.location?.code,
    Object.values(task.locations).map(location => location.code),
  );
  return [
    sku && toItemLabel(DEMO_ITEMS.find(item => item.sku === sku)),
    code && toLocationLabel({ code }),
    UNKNOWN_LABEL,
  ].filter(Boolean);
}

function listTaskLabels(task, tasks) {
  if (task.type === 'handover') {
    return tasks.filter(({ type }) => type === 'handover').flatMap(listParcelLabels);
  }
  const labels = [
    ...Object.values(task.locations)
      .filter(({ zone }) => zone === 'storage')
      .map(toLocationLabel),
    ...Object.values(task.items).flatMap(listItemLabels),
  ];
  if (task.type === 'pack') {
    const carrierLabel = {
      code: `KP${task.details.labelPrefix}GB`,
      title: 'Carrier’s own label',
      kind: 'Parcel',
    };
    return [toToteLabel(task), ...labels, carrierLabel];
  }
  return task.type === 'pick' ? [...labels, REUSABLE_TOTE_LABEL] : labels;
}

/** Returns the labels for the open `task`, one of the operator's `tasks`. */
export function groupTaskLabels(task, tasks) {
  return {
    next: findNextLabel(task),
    wrong: listWrongLabels(task),
    all: listTaskLabels(task, tasks).slice(0, MAX_TASK_LABELS),
  };
}

/** Labels for a look-up, a search or a form. */
export const SAMPLE_LABELS = [
  ...DEMO_ITEMS.filter((_, index) => index % 20 === 0).flatMap(listItemLabels),
  ...DEMO_SHELF_CODES.slice(0, 3).map(code => toLocationLabel({ code })),
  REUSABLE_TOTE_LABEL,
  UNKNOWN_LABEL,
];
