import { weakMapMemoize } from '@reduxjs/toolkit';
import { getPrompt } from '@shelfhand/domain/flows/prompt.js';

// A scan changes one task of the collection, so the others keep their prompts.
const getCachedPrompt = weakMapMemoize(getPrompt);

function hasScannedParcel({ prompt }) {
  return prompt.progress.done > 0;
}

export function countParcels(shipments) {
  return shipments.reduce((total, { prompt }) => total + prompt.progress.total, 0);
}

/**
 * Groups the operator's handover tasks as `{id, task, prompt, isKeptBack}`. The collection is the
 * task that was opened and every other one with a scanned parcel, unless it is kept back.
 */
export function describeCollection({ tasks, openedTaskId, keptBackIds }) {
  const shipments = tasks
    .filter(task => task.type === 'handover')
    .map(task => ({
      id: task.id,
      task,
      prompt: getCachedPrompt(task),
      isKeptBack: keptBackIds.includes(task.id),
    }));
  const isIncluded = shipment =>
    !shipment.isKeptBack && (shipment.id === openedTaskId || hasScannedParcel(shipment));
  const included = shipments.filter(isIncluded);
  return {
    ready: included.filter(({ prompt }) => !prompt.finishBlocker),
    incomplete: included.filter(({ prompt }) => prompt.finishBlocker),
    others: shipments.filter(shipment => !isIncluded(shipment)),
    scannedCount: included.reduce((total, { prompt }) => total + prompt.progress.done, 0),
    parcelCount: countParcels(included),
  };
}

/** Scanned orders that stay here must not slip into the next courier's collection. */
export function listIdsToKeepBack({ incomplete, others }) {
  return [...incomplete, ...others].filter(hasScannedParcel).map(({ id }) => id);
}
