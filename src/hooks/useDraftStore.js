import { useMemo } from 'react';
import { useSelector, useStore } from 'react-redux';
import { draftChanged, selectDraft } from '../store/drafts.js';
import { selectScope } from '../store/session.js';

/** Reads and writes the drafts of this person and warehouse without rendering on each change. */
export function useDraftStore() {
  const store = useStore();
  const scope = useSelector(selectScope);
  return useMemo(
    () => ({
      getDraft: key => selectDraft(store.getState(), scope, key),
      setDraft(key, value) {
        store.dispatch(draftChanged({ scope, key, value }));
      },
    }),
    [store, scope],
  );
}
