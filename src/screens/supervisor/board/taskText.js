import { getLineProgress } from '@shelfhand/domain/flows/lines.js';
import { formatCount } from '@shelfhand/domain/messages.js';
import {
  ACTIVE_TASK_STATUSES,
  DEFAULT_PRIORITY,
  PRIORITY_LABELS,
  TASK_STATUS_LABELS,
  TASK_TYPE_LABELS,
} from '@shelfhand/domain/vocabulary.js';
import { joinParts } from '../common/text.js';
import { formatReason } from '../discrepancies/discrepancyText.js';

const STATUS_TONES = {
  open: 'warning',
  assigned: 'neutral',
  in_progress: 'info',
  done: 'good',
  cancelled: 'neutral',
};

const ATTENTION_BADGES = {
  conflict: { label: 'Needs supervisor', tone: 'bad' },
  problem: { label: 'Problem', tone: 'bad' },
  review: { label: 'To review', tone: 'warning' },
};

export function isActiveTask(task) {
  return ACTIVE_TASK_STATUSES.includes(task.status);
}

export function isOverdue(task, now) {
  return isActiveTask(task) && task.dueAt !== null && Date.parse(task.dueAt) < now;
}

export function formatTaskTitle({ type, ref }) {
  return joinParts(TASK_TYPE_LABELS[type], ref);
}

export function getTaskBadge(task, now) {
  if (task.attention) {
    return ATTENTION_BADGES[task.attention.type];
  }
  if (isOverdue(task, now)) {
    return { label: 'Overdue', tone: 'bad' };
  }
  return { label: TASK_STATUS_LABELS[task.status], tone: STATUS_TONES[task.status] };
}

function formatTaskSize(task) {
  if (task.type === 'handover') {
    return formatCount(task.parcelCount, 'parcel');
  }
  const { done, total } = getLineProgress(task);
  const lineCount = formatCount(total, 'line');
  return task.status === 'in_progress' ? `${done} of ${lineCount}` : lineCount;
}

function preventLineBreaks(phrase) {
  return phrase.replace(/ /g, '\u00A0');
}

/** The second line of a task's card: what needs attention, or else who, how much and when. */
export function describeTask(task, dates) {
  if (task.attention?.reason) {
    return formatReason(task.attention);
  }
  const size = preventLineBreaks(formatTaskSize(task));
  if (!isActiveTask(task)) {
    return joinParts(
      task.assigneeName,
      size,
      preventLineBreaks(dates.formatDateTime(task.finishedAt)),
    );
  }
  return joinParts(
    task.priority !== DEFAULT_PRIORITY && PRIORITY_LABELS[task.priority],
    task.assigneeName,
    size,
    task.dueAt && preventLineBreaks(dates.formatDue(task.dueAt)),
  );
}

export function describeWorkload({ taskCount, inProgressCount, openLineCount }) {
  if (taskCount === 0) {
    return 'No tasks';
  }
  return joinParts(
    formatCount(taskCount, 'task'),
    inProgressCount > 0 && `${inProgressCount} started`,
    openLineCount > 0 && `${formatCount(openLineCount, 'line')} to go`,
  );
}
