import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { resourceApi } from '../api/resources.js';
import { connectionSlice, storageFailed } from './connection.js';
import { draftsSlice } from './drafts.js';
import { sessionSlice, tokenSlice } from './session.js';
import { settingsSlice } from './settings.js';
import { STORAGE_VERSION } from './storageVersion.js';
import { createTabSharingMiddleware } from './tabSharing.js';
import { workReducer } from './work/reducer.js';

const rootReducer = combineSlices(
  sessionSlice,
  tokenSlice,
  settingsSlice,
  draftsSlice,
  connectionSlice,
  resourceApi,
  { work: workReducer },
);

/** Creates the Redux store. Thunks receive `services` as their third argument. */
export function createAppStore(platform, services) {
  // `work` is stored record by record in workStorage.js: redux-persist would rewrite all of it on
  // each scan, and two tabs would overwrite each other's queue.
  const persistConfig = {
    key: 'shelfhand',
    version: STORAGE_VERSION,
    storage: platform.storage.state,
    whitelist: ['session', 'settings', 'drafts'],
    // With a timeout, a slow read ends with the initial state written over the stored one.
    timeout: 0,
    writeFailHandler: () => store.dispatch(storageFailed()),
  };
  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    // The state holds the session token.
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk every task and queued action on each dispatch.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(resourceApi.middleware, createTabSharingMiddleware(platform.tabs)),
  });

  let persistor;
  const rehydration = new Promise(resolve => {
    persistor = persistStore(store, null, resolve);
  });
  return { store, persistor, rehydration };
}
