import { listLocationCodes } from '@shelfhand/domain/codeEntries.js';
import { expandRack } from '@shelfhand/domain/racks.js';
import { and, eq, max } from 'drizzle-orm';
import { recordAudit } from '../audit/record.js';
import { saveCodes } from '../codes/registry.js';
import { locations } from '../db/schema/index.js';
import { createRuleError } from '../http/errors.js';
import { getRecord, matchFilter } from '../http/records.js';
import { publishChange } from '../live/publish.js';
import { attachLocationTotals } from '../stock/totals.js';
import { assertCodesFree } from './codeLookup.js';
import { fetchRecordPage, LOCATION_LISTING } from './listing.js';
import { auditChange } from './records.js';
import { assertLocationUnused } from './usage.js';

// Leaves room to put a location between two others without renumbering.
export const PICK_SEQUENCE_STEP = 10;

function getLocationRow(db, actor, id) {
  return getRecord(db, actor, { table: locations, noun: 'location', id });
}

function assertLocationCodesFree(db, actor, { id, code, barcode }) {
  return assertCodesFree(db, actor, id, barcode === code ? { code } : { code, barcode });
}

function saveLocationCodes(db, actor, rows) {
  const owners = rows.map(row => ({ ownerId: row.id, codes: listLocationCodes(row) }));
  return saveCodes(db, actor.warehouseId, owners);
}

export async function getNextPickSequence(db, actor, zone) {
  const [{ highest }] = await db
    .select({ highest: max(locations.pickSeq) })
    .from(locations)
    .where(and(eq(locations.warehouseId, actor.warehouseId), eq(locations.zone, zone)));
  return (highest ?? 0) + PICK_SEQUENCE_STEP;
}

/** Inserts `labels`, each `{code, barcode}`, in walking order from `pickSeq`. */
async function insertLocations(db, actor, labels, { zone, pickSeq, active }) {
  const firstPickSeq = pickSeq ?? (await getNextPickSequence(db, actor, zone));
  const values = labels.map((label, index) => ({
    ...label,
    warehouseId: actor.warehouseId,
    zone,
    active,
    pickSeq: firstPickSeq + index * PICK_SEQUENCE_STEP,
  }));
  const rows = await db.insert(locations).values(values).returning();
  await saveLocationCodes(db, actor, rows);
  return rows;
}

export async function listLocations(db, actor, query) {
  const isInZone = matchFilter(locations.zone, query.zone);
  const { data, next } = await fetchRecordPage(db, actor, query, LOCATION_LISTING, isInZone);
  return { data: await attachLocationTotals(db, data), next };
}

export async function getLocation(db, actor, id) {
  const [location] = await attachLocationTotals(db, [await getLocationRow(db, actor, id)]);
  return location;
}

export async function createLocation(db, actor, input) {
  const label = { code: input.code, barcode: input.barcode || input.code };
  await assertLocationCodesFree(db, actor, label);
  const [{ id }] = await insertLocations(db, actor, [label], input);
  await recordAudit(db, actor, {
    action: 'location.created',
    subjectId: id,
    summary: `Added location ${input.code}`,
  });
  return getLocation(db, actor, id);
}

/** Creates every location from `firstCode` to `lastCode`. Needs a transaction. */
export async function createRack(db, actor, input) {
  const { codes, fault } = expandRack(input.firstCode, input.lastCode);
  if (fault) {
    throw createRuleError(fault, { fields: { lastCode: fault } });
  }
  const labels = codes.map(code => ({ code, barcode: code }));
  const rows = await insertLocations(db, actor, labels, input);
  await recordAudit(db, actor, {
    action: 'location.created',
    summary: `Added the locations ${codes[0]} to ${codes.at(-1)}`,
  });
  return { count: rows.length, ids: rows.map(row => row.id) };
}

export async function assertLocationChangeAllowed(db, before, after) {
  if (before.active && !after.active) {
    await assertLocationUnused(db, before, 'active', `${before.code} cannot be deactivated.`);
  }
  if (before.zone !== after.zone) {
    await assertLocationUnused(db, before, 'zone', `The zone of ${before.code} cannot change.`);
  }
}

/** Needs the exclusive warehouse lock. */
export async function updateLocation(db, actor, id, changes) {
  const before = await getLocationRow(db, actor, id);
  const after = { ...before, ...changes };
  after.barcode ||= after.code;
  after.pickSeq ??= await getNextPickSequence(db, actor, after.zone);
  await assertLocationCodesFree(db, actor, after);
  await assertLocationChangeAllowed(db, before, after);
  await db.update(locations).set(after).where(eq(locations.id, id));
  await saveLocationCodes(db, actor, [after]);
  await auditChange(db, actor, {
    subject: 'location',
    title: `location ${before.code}`,
    before,
    after,
  });
  // Each task on a phone carries its locations' codes.
  await publishChange(db, { warehouseId: actor.warehouseId, topic: 'work' });
  return getLocation(db, actor, id);
}
