// Keeps the lines, items and locations of tasks that this process has just worked on, so that a
// scan costs the same on a long task as on a short one. An entry is used only while its
// `revision` equals that of the locked row, so the cache cannot change a result.
import { isDeepStrictEqual } from 'node:util';
import { findTaskCode } from '@shelfhand/domain/flows/scans.js';
import { LRUCache } from 'lru-cache';

const MAX_CACHED_LINES = 20_000;
// Bounds how long a renamed item keeps its old name in a refusal.
const TIME_TO_LIVE_MS = 60_000;

const contentByTaskId = new LRUCache({
  maxSize: MAX_CACHED_LINES,
  sizeCalculation: content => content.lines.length + 1,
  ttl: TIME_TO_LIVE_MS,
  noUpdateTTL: true,
});

export function getCachedContent(taskId) {
  return contentByTaskId.get(taskId);
}

export function cacheContent({ id, lines, items, locations }, revision) {
  contentByTaskId.set(id, { revision, lines, items, locations });
}

/** Editing an item or location changes no task's revision, so scanned codes are compared instead. */
export function hasStaleCode(task, keys, findCode) {
  return keys.some(key => {
    const cachedEntry = findTaskCode(task, key);
    return (
      cachedEntry !== undefined && !isDeepStrictEqual({ ...cachedEntry }, { ...findCode(key) })
    );
  });
}
