import { createAsyncStorage } from '@react-native-async-storage/async-storage';

const JOURNAL_PREFIX = 'shelfhand-journal/';
// Long enough for a scan's verdict to be painted first.
const COMMIT_DELAY_MS = 40;

const database = createAsyncStorage('shelfhand');

async function commitJournalEntry(key, value) {
  await database.setItem(key, value);
  if (localStorage.getItem(JOURNAL_PREFIX + key) === value) {
    localStorage.removeItem(JOURNAL_PREFIX + key);
  }
}

async function recoverJournal() {
  const entries = Object.entries(localStorage).filter(([key]) => key.startsWith(JOURNAL_PREFIX));
  await Promise.all(
    entries.map(([key, value]) => commitJournalEntry(key.slice(JOURNAL_PREFIX.length), value)),
  );
}

let recovery;

/** Commits what an earlier page left in the journal. Entries that fail stay for the next start. */
function waitForRecovery() {
  recovery ??= recoverJournal().catch(() => {});
  return recovery;
}

/**
 * A reload aborts an IndexedDB write in progress, and localStorage is small and reaches the disk
 * late. So a value goes synchronously into localStorage, as a write-ahead journal, and from there
 * into IndexedDB.
 */
async function setItem(key, value) {
  try {
    localStorage.setItem(JOURNAL_PREFIX + key, value);
  } finally {
    await new Promise(resolve => setTimeout(resolve, COMMIT_DELAY_MS));
    await waitForRecovery();
    await commitJournalEntry(key, value);
  }
}

function delegateAfterRecovery(method) {
  return argument => waitForRecovery().then(() => database[method](argument));
}

/** `state` holds the queue, tasks and settings. The large `catalogue` never delays its writes. */
export const storage = {
  state: {
    setItem,
    getItem: delegateAfterRecovery('getItem'),
    removeItem: delegateAfterRecovery('removeItem'),
    getMany: delegateAfterRecovery('getMany'),
    setMany: delegateAfterRecovery('setMany'),
    removeMany: delegateAfterRecovery('removeMany'),
    getAllKeys: delegateAfterRecovery('getAllKeys'),
  },
  catalogue: createAsyncStorage('shelfhand-catalogue'),
};
