// An outcome is what one step returns: {task, verdict, effects}.

/** `verdict` is {message, lineId?}. `effects` are for the server; the phone ignores them. */
export function acceptAction(task, verdict, effects = []) {
  return { task, verdict: { result: 'ok', ...verdict }, effects };
}

/** A refusal returns `task` unchanged. */
export function refuseAction(task, refusal) {
  return { task, verdict: { result: 'wrong', ...refusal }, effects: [] };
}

export function createDiscrepancyEffect(type, line, fields) {
  const locationId = line?.toLocationId ?? line?.fromLocationId;
  return {
    type: 'discrepancy',
    discrepancy: { type, lineId: line?.id, itemId: line?.itemId, locationId, ...fields },
  };
}

/** `movement` is {itemId, locationId, qty, reservedQty?, reason}; both quantities are deltas. */
export function createMovementEffect(movement) {
  return { type: 'movement', movement };
}
