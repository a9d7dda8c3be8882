// The only writer of `codes`, which makes each code mean one thing in a warehouse.
import { getCodeKey } from '@shelfhand/domain/barcodes/codeKeys.js';
import { describeCodeOwner, isReusableToteKey } from '@shelfhand/domain/codeEntries.js';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { codes } from '../db/schema/index.js';
import { matchAny, selectRecords } from '../db/statements.js';
import { createConflictError } from '../http/errors.js';
import { publishChange } from '../live/publish.js';

/** Returns a Map from each of `keys` that is registered to its code entry. */
export async function findCodeEntries(db, warehouseId, keys) {
  const rows = await db
    .select({ key: codes.key, entry: codes.entry })
    .from(codes)
    .where(
      and(eq(codes.warehouseId, warehouseId), matchAny(codes.key, keys), isNotNull(codes.entry)),
    );
  return new Map(rows.map(({ key, entry }) => [key, entry]));
}

/** Flattens `owners` to one row per owner and key. The owner's first code with a key wins. */
function listCodeRows(owners) {
  return owners.flatMap(owner => {
    const rows = owner.codes.map(({ code, entry }) => ({
      ownerId: owner.ownerId,
      key: getCodeKey(code),
      code,
      entry,
    }));
    return rows.filter(row => rows.find(({ key }) => key === row.key) === row);
  });
}

/** A SKU such as TOTE-BAG is exempt: it names a real product, and a registered code wins. */
function isReservedForTotes({ key, code, entry }) {
  return isReusableToteKey(key) && entry.kind !== 'tote' && code !== entry.sku;
}

async function findRowClashes(db, warehouseId, rows, ownerIds) {
  const storedEntries = await findCodeEntries(
    db,
    warehouseId,
    rows.map(row => row.key),
  );
  // The codes that these owners hold now are about to be replaced, so they are free.
  const takenEntries = new Map([...storedEntries].filter(([, entry]) => !ownerIds.has(entry.id)));
  const clashes = [];
  for (const { ownerId, key, code, entry } of rows) {
    const otherEntry = takenEntries.get(key);
    if (otherEntry) {
      const message = `${code} already belongs to ${describeCodeOwner(otherEntry)}.`;
      clashes.push({ ownerId, code, otherEntry, message });
    } else if (isReservedForTotes({ key, code, entry })) {
      const message = `${code} cannot be used: codes that start with TOTE- are reusable totes.`;
      clashes.push({ ownerId, code, otherEntry: null, message });
    } else {
      takenEntries.set(key, entry);
    }
  }
  return clashes;
}

function getOwnerIds(owners) {
  return new Set(owners.map(owner => owner.ownerId));
}

/** Lists `{ownerId, code, otherEntry, message}` for each code that `saveCodes` would refuse. */
export function findCodeClashes(db, warehouseId, owners) {
  return findRowClashes(db, warehouseId, listCodeRows(owners), getOwnerIds(owners));
}

/**
 * Replaces the codes of each of `owners`: `[{ownerId, codes: [{code, entry}]}]`.
 * Call it in a transaction. A clash throws a 409 whose details hold `clashingCode`.
 */
export async function saveCodes(db, warehouseId, owners) {
  const rows = listCodeRows(owners);
  const ownerIds = getOwnerIds(owners);
  const [clash] = await findRowClashes(db, warehouseId, rows, ownerIds);
  if (clash) {
    throw createConflictError(clash.message, { clashingCode: clash.code });
  }
  await db
    .update(codes)
    .set({ entry: null, changedXid: sql`pg_current_xact_id()` })
    .where(and(matchAny(codes.ownerId, [...ownerIds]), isNotNull(codes.entry)));
  const { rowCount } = await db.execute(sql`
    insert into codes (warehouse_id, key, owner_id, entry)
    select ${warehouseId}, key, "ownerId", entry
    from ${selectRecords(JSON.stringify(rows), 'key text, "ownerId" uuid, entry jsonb')} as code
    order by key
    on conflict (warehouse_id, key) do update
      set owner_id = excluded.owner_id, entry = excluded.entry, changed_xid = excluded.changed_xid
      where codes.entry is null`);
  if (rowCount < rows.length) {
    // A concurrent transaction took a key after the check. The repeated check names its owner.
    await saveCodes(db, warehouseId, owners);
  }
  await publishChange(db, { warehouseId, topic: 'codes' });
}
