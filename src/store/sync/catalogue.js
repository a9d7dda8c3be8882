import { buildStorageKey } from '../storageVersion.js';
import { splitIntoChunks } from './chunks.js';

// 100,000 items make about 35 kB a bucket.
const BUCKET_COUNT = 1021;
const BUCKETS_PER_READ = 32;
const BUCKETS_PER_WRITE = 8;
const MAX_UNSAVED_CHANGES = 50_000;

function getBucketIndex(key) {
  let hash = 0;
  for (let index = 0; index < key.length; index += 1) {
    hash = (hash * 31 + key.charCodeAt(index)) % BUCKET_COUNT;
  }
  return hash;
}

function parseBucket(json) {
  return json ? JSON.parse(json) : [];
}

/**
 * The phone's copy of a warehouse's codes. Entries are hashed into buckets that stay JSON text, in
 * memory as in storage: loading parses nothing, and a look-up or a change parses one bucket.
 */
export function createCatalogue({ storage, warehouseId, request }) {
  const prefix = buildStorageKey('codes', warehouseId);
  const cursorKey = `${prefix}/cursor`;
  const bucketPrefix = `${prefix}/buckets/`;
  const buckets = new Map();
  const unsavedChanges = new Map();
  let cursor = null;
  let loading = null;
  // The catalogue can be fetched again, so after a storage failure it carries on in memory.
  let isStorageUsable = true;

  const getBucketKey = key => bucketPrefix + getBucketIndex(key);

  async function tryStorage(operation) {
    try {
      return isStorageUsable ? await operation() : undefined;
    } catch {
      isStorageUsable = false;
      return undefined;
    }
  }

  async function readStoredCatalogue() {
    // Read first: buckets that are newer than the cursor are harmless, older ones are not.
    const storedCursor = await storage.getItem(cursorKey);
    const keys = (await storage.getAllKeys()).filter(key => key.startsWith(bucketPrefix));
    for (const chunk of splitIntoChunks(keys, BUCKETS_PER_READ)) {
      Object.entries(await storage.getMany(chunk)).forEach(([key, json]) => buckets.set(key, json));
    }
    cursor = storedCursor;
  }

  /** Merges into the stored buckets rather than its own, since another tab may be further on. */
  async function saveBuckets(changesByBucket) {
    const stored = await tryStorage(() => storage.getMany(changesByBucket.map(([key]) => key)));
    const records = {};
    for (const [bucketKey, changes] of changesByBucket) {
      const previous = parseBucket(stored?.[bucketKey] ?? buckets.get(bucketKey));
      const entries = [...new Map([...previous, ...changes])].filter(([, entry]) => entry);
      records[bucketKey] = JSON.stringify(entries);
      buckets.set(bucketKey, records[bucketKey]);
    }
    await tryStorage(() => storage.setMany(records));
  }

  async function saveChanges() {
    const changesByBucket = new Map();
    for (const change of unsavedChanges) {
      const bucketKey = getBucketKey(change[0]);
      if (!changesByBucket.has(bucketKey)) {
        changesByBucket.set(bucketKey, []);
      }
      changesByBucket.get(bucketKey).push(change);
    }
    for (const chunk of splitIntoChunks([...changesByBucket], BUCKETS_PER_WRITE)) {
      await saveBuckets(chunk);
    }
    unsavedChanges.clear();
    await tryStorage(() => storage.setItem(cursorKey, cursor));
  }

  async function clearCatalogue() {
    await tryStorage(() => storage.removeMany([cursorKey, ...buckets.keys()]));
    buckets.clear();
    unsavedChanges.clear();
  }

  async function pullPage() {
    const page = await request({ url: '/codes/changes', params: { cursor } }, 'changes');
    if (page.isReset) {
      await clearCatalogue();
    }
    page.changes.forEach(({ key, entry }) => unsavedChanges.set(key, entry));
    cursor = page.cursor;
    return page.hasMore;
  }

  return {
    /** Returns the CodeEntry of a canonical key. Never waits, so it knows what has loaded so far. */
    findCode(key) {
      if (unsavedChanges.has(key)) {
        return unsavedChanges.get(key) ?? undefined;
      }
      return parseBucket(buckets.get(getBucketKey(key))).find(pair => pair[0] === key)?.[1];
    },

    load: () => (loading ??= tryStorage(readStoredCatalogue)),

    /** Fetches and stores up to MAX_UNSAVED_CHANGES changes. Resolves to true if there are more. */
    async pullChanges() {
      let hasMore = true;
      try {
        while (hasMore && unsavedChanges.size < MAX_UNSAVED_CHANGES) {
          hasMore = await pullPage();
        }
      } finally {
        if (unsavedChanges.size > 0) {
          await saveChanges();
        }
      }
      return hasMore;
    },
  };
}
