import { lt, sql } from 'drizzle-orm';
import { passkeyChallenges, rateLimits, sessions, signInCodes } from '../db/schema/index.js';

const CLEANUP_INTERVAL_MS = 10 * 60_000;

export async function deleteExpiredRows(db) {
  for (const table of [signInCodes, passkeyChallenges, sessions]) {
    await db.delete(table).where(lt(table.expiresAt, sql`now()`));
  }
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}

/** Deletes expired rows periodically. Returns a function that cancels the schedule. */
export function scheduleCleanup(db, logger) {
  const timer = setInterval(() => {
    deleteExpiredRows(db).catch(error => logger.warn({ err: error }, 'cleanup failed'));
  }, CLEANUP_INTERVAL_MS);
  return () => clearInterval(timer);
}
