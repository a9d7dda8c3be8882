import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { updateSettings } from '../store/sessionThunks.js';

/** Returns `[settings, updateSettings(patch)]` for this device. */
export function useSettings() {
  const dispatch = useDispatch();
  const settings = useSelector(state => state.settings);
  return [settings, useCallback(patch => dispatch(updateSettings(patch)), [dispatch])];
}
