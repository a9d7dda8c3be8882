// Each function loads what is to be labelled and returns labels for pdf/labelPages.js.
import { MAX_LABELS } from '@shelfhand/domain/labels.js';
import { ZONE_LABELS } from '@shelfhand/domain/vocabulary.js';
import { and, eq } from 'drizzle-orm';
import { items, locations } from '../db/schema/index.js';
import { matchAny } from '../db/statements.js';
import { createRuleError } from '../http/errors.js';

const TOTE_NUMBER_LENGTH = 3;

/** Loads the rows with `ids`, or all active rows up to one past the label limit. */
async function loadRecords(db, actor, table, ids, sortColumns) {
  const selection = ids ? matchAny(table.id, ids) : eq(table.active, true);
  const records = await db
    .select()
    .from(table)
    .where(and(eq(table.warehouseId, actor.warehouseId), selection))
    .orderBy(...sortColumns)
    .limit(MAX_LABELS + 1);
  if (ids && records.length < new Set(ids).size) {
    throw createRuleError('Something in this selection is not in this warehouse.');
  }
  return records;
}

export async function listItemLabels(db, actor, { ids }) {
  const records = await loadRecords(db, actor, items, ids, [items.sku]);
  return records.map(item => ({
    code: item.barcode,
    category: 'Item',
    title: item.name,
    subtitle: item.sku,
    facts: [{ name: 'Unit', value: item.unit }],
  }));
}

/** Sorted by pick sequence, the order in which someone walks the aisles to stick them on. */
export async function listLocationLabels(db, actor, { ids }) {
  const records = await loadRecords(db, actor, locations, ids, [locations.pickSeq, locations.code]);
  return records.map(location => ({
    code: location.barcode,
    category: 'Location',
    title: location.code,
    hasCodeTitle: true,
    subtitle: ZONE_LABELS[location.zone],
    facts: [],
  }));
}

export function listReusableToteLabels(_db, _actor, { firstNumber, count }) {
  return Array.from({ length: count }, (_, index) => {
    const code = `TOTE-${String(firstNumber + index).padStart(TOTE_NUMBER_LENGTH, '0')}`;
    return { code, category: 'Reusable tote', title: code, hasCodeTitle: true, facts: [] };
  });
}
