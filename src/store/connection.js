import { createSlice } from '@reduxjs/toolkit';
import { scopeChanged } from './work/events.js';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true, isSyncing: false, syncError: null, storageFailed: false },
  reducers: {
    reachabilityChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    syncStarted(state) {
      state.isSyncing = true;
    },
    syncEnded(state, { payload: error }) {
      state.isSyncing = false;
      state.syncError = error;
    },
    storageFailed(state) {
      state.storageFailed = true;
    },
    storageRecovered(state) {
      state.storageFailed = false;
    },
  },
  extraReducers: builder =>
    builder.addCase(scopeChanged, state => {
      state.isSyncing = false;
      state.syncError = null;
    }),
});

export const { reachabilityChanged, syncStarted, syncEnded, storageFailed, storageRecovered } =
  connectionSlice.actions;

/** Returns the one state to show, the most serious first. */
export function selectSyncState({ connection }) {
  if (connection.storageFailed) {
    return 'storageFailed';
  }
  if (!connection.isOnline || connection.syncError?.status === 0) {
    return 'offline';
  }
  if (connection.syncError) {
    return 'retrying';
  }
  return connection.isSyncing ? 'syncing' : 'synced';
}
