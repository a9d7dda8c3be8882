// Converts between a flow action and the HTTP request that carries it.
import { MAX_SCAN_LENGTH } from '../barcodes/codeKeys.js';

const SCAN_ENDPOINT = '/scans';
const TASK_ENDPOINT_PATTERN = /^\/tasks\/([^/]+)\/(start|quantity|short|skip|undo|problem|finish)$/;

/**
 * Builds the request for an action that the phone has judged. `lineId` names the line that the
 * phone chose, so the server books the same one even if it refused an earlier action.
 */
export function buildActionRequest(task, action, verdict, deviceTime) {
  const { type, ...fields } = action;
  const body = {
    ...fields,
    lineId: action.lineId ?? verdict.lineId,
    deviceResult: verdict.result,
    deviceTime,
    asOf: task.asOf,
  };
  if (type !== 'scan') {
    return { endpoint: `/tasks/${task.id}/${type}`, body };
  }
  // One character over the limit keeps an oversized scan unreadable without queueing all of it.
  const code = action.code.slice(0, MAX_SCAN_LENGTH + 1);
  const { kind, packQty } = verdict;
  return { endpoint: SCAN_ENDPOINT, body: { ...body, taskId: task.id, code, kind, packQty } };
}

/** Returns `{taskId, action}`, or null if `endpoint` is not an operator action. */
export function parseActionRequest({ endpoint, body }) {
  if (endpoint === SCAN_ENDPOINT) {
    return { taskId: body.taskId, action: { ...body, type: 'scan' } };
  }
  const match = TASK_ENDPOINT_PATTERN.exec(endpoint);
  return match && { taskId: match[1], action: { ...body, type: match[2] } };
}

/** True if the phone refused `action`. Such an action is logged and never applied. */
export function isDeviceRefusal(action) {
  return action.deviceResult !== undefined && action.deviceResult !== 'ok';
}

/**
 * True if the request records work: a start, a quantity or a confirmation. Scans that only find
 * the way do not. In a put-away that is the item scan, so `taskType` is needed.
 */
export function isWorkRequest(request, taskType) {
  const { action } = parseActionRequest(request);
  if (isDeviceRefusal(action) || action.type === 'skip') {
    return false;
  }
  const workKinds = taskType === 'putaway' ? ['location'] : ['item', 'parcel'];
  return action.type !== 'scan' || workKinds.includes(action.kind);
}
