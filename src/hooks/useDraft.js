import { useCallback, useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { selectDraft } from '../store/drafts.js';
import { selectScope } from '../store/session.js';
import { useDraftStore } from './useDraftStore.js';

/** Like useState, but the value survives a restart. Returns `[value, setValue, clear]`. */
export function useDraft(key, initialValue) {
  const { getDraft, setDraft } = useDraftStore();
  const draft = useSelector(state => selectDraft(state, selectScope(state), key));
  const initialValueRef = useRef(initialValue);
  useEffect(() => {
    initialValueRef.current = initialValue;
  });

  const setValue = useCallback(
    update => {
      const stored = getDraft(key);
      const previous = stored === undefined ? initialValueRef.current : stored;
      setDraft(key, typeof update === 'function' ? update(previous) : update);
    },
    [getDraft, setDraft, key],
  );
  const clear = useCallback(() => setDraft(key, undefined), [setDraft, key]);
  return [draft === undefined ? initialValue : draft, setValue, clear];
}
