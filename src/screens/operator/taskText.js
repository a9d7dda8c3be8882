import { getOpenConflict } from '@shelfhand/domain/flows/prompt.js';
import { formatCount, NEEDS_SUPERVISOR } from '@shelfhand/domain/messages.js';
import {
  PRIORITY_LABELS,
  TASK_STATUS_LABELS,
  TASK_TYPE_LABELS,
} from '@shelfhand/domain/vocabulary.js';

const DUE_SOON_MS = 60 * 60 * 1000;
const URGENT_PRIORITY = 1;

export function formatTaskTitle({ type, ref }) {
  return `${TASK_TYPE_LABELS[type]} · ${ref}`;
}

export function formatTaskSize({ type, lines, details }) {
  if (type === 'handover') {
    return formatCount(details.parcels.length, 'parcel');
  }
  return type === 'count'
    ? formatCount(details.locationIds.length, 'location')
    : formatCount(lines.length, 'line');
}

/** True from `DUE_SOON_MS` before the due time onwards, so also for an overdue task. */
export function isDueSoon({ dueAt }, nowMs) {
  return Boolean(dueAt) && Date.parse(dueAt) - nowMs <= DUE_SOON_MS;
}

/** Returns the most pressing badge of an unfinished task, or undefined. */
export function getTaskBadge(task, nowMs) {
  if (getOpenConflict(task)) {
    return { label: NEEDS_SUPERVISOR, tone: 'bad' };
  }
  if (task.status === 'in_progress') {
    return { label: TASK_STATUS_LABELS.in_progress, tone: 'info' };
  }
  if (task.dueAt && Date.parse(task.dueAt) < nowMs) {
    return { label: 'Overdue', tone: 'bad' };
  }
  if (task.priority === URGENT_PRIORITY) {
    return { label: PRIORITY_LABELS[URGENT_PRIORITY], tone: 'warning' };
  }
  return isDueSoon(task, nowMs) ? { label: 'Due soon', tone: 'warning' } : undefined;
}
