import { and, eq } from 'drizzle-orm';
import { importProgress } from '../db/schema/index.js';

function matchImport({ userId, uuid }) {
  return and(eq(importProgress.userId, userId), eq(importProgress.uuid, uuid));
}

/** `key` is `{userId, uuid}`. `db` must be outside the import's transaction, or nobody sees it. */
export async function saveProgress(db, key, progress) {
  await db
    .insert(importProgress)
    .values({ ...key, ...progress })
    .onConflictDoUpdate({ target: [importProgress.userId, importProgress.uuid], set: progress });
}

export async function deleteProgress(db, key) {
  await db.delete(importProgress).where(matchImport(key));
}

/** Returns `{stage, doneCount, totalCount}`, or `{stage: null}` unless rows are being processed. */
export async function getProgress(db, key) {
  const { stage, doneCount, totalCount } = importProgress;
  const [progress] = await db
    .select({ stage, doneCount, totalCount })
    .from(importProgress)
    .where(matchImport(key));
  return progress ?? { stage: null };
}
