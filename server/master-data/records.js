// What items, locations, couriers and users have in common.
import { isDeepStrictEqual } from 'node:util';
import { recordAudit } from '../audit/record.js';
import { createRuleError } from '../http/errors.js';

const FIELD_LABELS = {
  sku: 'SKU',
  barcodes: 'other barcodes',
  pickSeq: 'pick sequence',
  displayName: 'name',
  timezone: 'time zone',
  assignFollowOnTasks: 'follow-on tasks',
};

/** Throws a 422 if `fields`, messages by field path, is not empty. */
export function assertNoFaults(fields) {
  const [message] = Object.values(fields);
  if (message) {
    throw createRuleError(message, { fields });
  }
}

function describeFieldChange(field, before, after) {
  const label = FIELD_LABELS[field] ?? field;
  return ['string', 'number'].includes(typeof after)
    ? `${label} from ${before} to ${after}`
    : label;
}

/** Audits how `after` differs from `before`. `title` names the record, as in "item MUG-1". */
export async function auditChange(db, actor, { subject, title, before, after }) {
  const recordEntry = (verb, summary) =>
    recordAudit(db, actor, { action: `${subject}.${verb}`, subjectId: before.id, summary });
  const changes = Object.keys(before)
    .filter(field => field !== 'active' && !isDeepStrictEqual(before[field], after[field]))
    .map(field => describeFieldChange(field, before[field], after[field]));
  if (changes.length > 0) {
    await recordEntry('updated', `Changed ${title}: ${changes.join(', ')}`);
  }
  if (before.active && !after.active) {
    await recordEntry('deactivated', `Deactivated ${title}`);
  }
  if (!before.active && after.active) {
    await recordEntry('reactivated', `Reactivated ${title}`);
  }
}
