import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useUnloadWarning } from '../../hooks/useUnloadWarning.js';
import { DiscardChangesDialog } from '../DiscardChangesDialog.jsx';
import { isSubmitInProgress } from './useSubmit.js';

/** Asks before the screen is left with unsaved changes. Leaving during a submit is let through. */
export function UnsavedChangesGuard({ control }) {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState(null);
  useUnloadWarning(isDirty);
  usePreventRemove(isDirty, ({ data: { action } }) =>
    isSubmitInProgress(control) ? navigation.dispatch(action) : setBlockedAction(action),
  );
  return (
    <DiscardChangesDialog
      visible={blockedAction !== null}
      onDiscard={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
