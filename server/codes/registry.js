// The only writer of `codes`, which makes each code mean one thing in a warehouse.
import { getCodeKey, getScanKeys } from '@shelfhand/domain/barcodes/codeKeys.js';
import { resolveCode } from '@shelfhand/domain/barcodes/resolveCode.js';
import { findCodeClash } from '@shelfhand/domain/codeEntries.js';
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

/** Returns the code entry that `rawScan` stands for, or undefined. */
export async function findScannedEntry(db, warehouseId, rawScan) {
  const entries = await findCodeEntries(db, warehouseId, getScanKeys(rawScan));
  return resolveCode(rawScan, key => entries.get(key));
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

async function assertNoClash(db, warehouseId, rows, ownerIds) {
  const storedEntries = await findCodeEntries(
    db,
    warehouseId,
    rows.map(row => row.key),
  );
  // The codes that these owners hold now are about to be replaced, so they are free.
  const takenEntries = new Map([...storedEntries].filter(([, entry]) => !ownerIds.has(entry.id)));
  for (const { ownerId, key, code, entry } of rows) {
    const clash = findCodeClash(code, takenEntries.get(key), ownerId);
    if (clash) {
      throw createConflictError(clash);
    }
    takenEntries.set(key, entry);
  }
}

/**
 * Replaces the codes of each of `owners`: `[{ownerId, codes: [{code, entry}]}]`.
 * Call it in a transaction. A clash throws a 409 that names the other owner.
 */
export async function saveCodes(db, warehouseId, owners) {
  const rows = listCodeRows(owners);
  const ownerIds = new Set(owners.map(owner => owner.ownerId));
  await assertNoClash(db, warehouseId, rows, ownerIds);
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
