import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { invalidateResources } from '../../../api/resources.js';

const POLLING_INTERVAL_MS = 10_000;

/** Refetches what is on screen at intervals, since the server announces no single scan. */
export function usePolling(isEnabled) {
  const dispatch = useDispatch();
  const isPolling = useIsFocused() && isEnabled;
  useEffect(() => {
    if (!isPolling) {
      return undefined;
    }
    const timer = setInterval(() => dispatch(invalidateResources()), POLLING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isPolling]);
}
