import { formatCount } from '@shelfhand/domain/messages.js';
import { COUNT_STATUS_LABELS } from '@shelfhand/domain/vocabulary.js';
import { joinParts, summariseNames } from '../common/text.js';

const STATUS_TONES = {
  open: 'neutral',
  counting: 'info',
  review: 'warning',
  approved: 'good',
  cancelled: 'neutral',
};

export function getCountBadge({ status }) {
  return { label: COUNT_STATUS_LABELS[status], tone: STATUS_TONES[status] };
}

export function listDifferingLines(count) {
  return count.lines.filter(line => line.variance !== null && line.variance !== 0);
}

/** Formats as "2 of 3 lines differ", or as "3 lines" before the round is submitted. */
export function describeCountResult(count) {
  const lineCount = formatCount(count.lines.length, 'line');
  if (count.lines.every(line => line.countedQty === null)) {
    return lineCount;
  }
  const differingCount = listDifferingLines(count).length;
  if (differingCount === 0) {
    return 'No differences';
  }
  return `${differingCount} of ${lineCount} ${differingCount === 1 ? 'differs' : 'differ'}`;
}

export function describeCount(count) {
  const locationCodes = summariseNames(count.lines.map(line => line.locationCode));
  return `${joinParts(locationCodes, describeCountResult(count))}\n${count.assigneeName ?? 'Unassigned'}`;
}

export function getCountLineKey(line) {
  return `${line.locationId} ${line.itemId}`;
}
