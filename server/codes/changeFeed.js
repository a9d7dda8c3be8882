import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { codes } from '../db/schema/index.js';
import { decodeCursor, encodeCursor, fetchPage } from '../http/paging.js';

// The text form of a pg_snapshot: xmin, xmax and the transactions then in progress.
const snapshotSchema = z.string().regex(/^\d{1,19}:\d{1,19}:[\d,]*$/);

/**
 * A pass over the feed returns the rows that snapshot `since` could not see, `page` by page. The
 * next pass starts from `until`, taken before the first page. Unlike a counter or a timestamp, a
 * snapshot does not miss a transaction that commits after a later one.
 */
const cursorSchema = z.object({
  since: snapshotSchema.optional(),
  until: snapshotSchema.optional(),
  page: z.string().optional(),
});

function getXmax(snapshot) {
  return BigInt(snapshot.split(':')[1]);
}

function buildChangedSince(snapshot) {
  // The upper bound leaves out ids that a dump brought along from another PostgreSQL cluster.
  return sql`${codes.changedXid} >= pg_snapshot_xmin(${snapshot}::pg_snapshot)
    and ${codes.changedXid} < pg_snapshot_xmax(pg_current_snapshot())
    and not pg_visible_in_snapshot(${codes.changedXid}, ${snapshot}::pg_snapshot)`;
}

/** Returns the codes changed since `cursor`, or all without one. A removed code has a null entry. */
export async function listCodeChanges(db, actor, { cursor, limit }) {
  const { rows } = await db.execute(sql`select pg_current_snapshot()::text as snapshot`);
  const [{ snapshot }] = rows;
  const position = cursor ? decodeCursor(cursor, cursorSchema) : {};
  // A cursor from the future means that the database was restored from a backup.
  const isReset = getXmax(position.until ?? position.since ?? snapshot) > getXmax(snapshot);
  const { since, until = snapshot, page: pageCursor } = isReset ? {} : position;

  const sortKeys = [
    [codes.changedXid, 'asc'],
    [codes.key, 'asc'],
  ];
  const { data, next } = await fetchPage({ limit, cursor: pageCursor }, sortKeys, page =>
    db
      .select({ key: codes.key, entry: codes.entry, cursor: page.cursor })
      .from(codes)
      .where(
        and(
          eq(codes.warehouseId, actor.warehouseId),
          since && buildChangedSince(since),
          page.condition,
        ),
      ),
  );
  return {
    changes: data,
    cursor: encodeCursor(next ? { since, until, page: next } : { since: until }),
    hasMore: next !== null,
    isReset,
  };
}
