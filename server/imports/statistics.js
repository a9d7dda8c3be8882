// PostgreSQL plans for a warehouse that its statistics don't know as if it had one row, and then
// reads all of it for every look-up. That makes an import quadratic, and later scans slow.
import { sql } from 'drizzle-orm';

const MIN_ANALYSED_ROW_COUNT = 1000;
const GROWTH_FACTOR = 4;

/** Tells the planner, until the transaction ends, that the pages which an import reads are cached. */
export async function preferIndexLookups(tx) {
  await tx.execute(sql`set local random_page_cost = 1`);
}

/** Wraps `saveBatch` to analyse `tables` as they grow, and after the last of `totalCount` rows. */
export function withFreshStatistics(tx, tables, totalCount, saveBatch) {
  let savedCount = 0;
  let threshold = MIN_ANALYSED_ROW_COUNT;
  return async batch => {
    await saveBatch(batch);
    savedCount += batch.length;
    if (savedCount >= threshold) {
      await tx.execute(sql`analyze (skip_locked) ${sql.join(tables, sql`, `)}`);
      threshold = Math.min(totalCount, savedCount * GROWTH_FACTOR);
    }
  };
}
