import { NEEDS_SUPERVISOR } from '@shelfhand/domain/messages.js';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, useEffect, useEffectEvent } from 'react';
import { Button } from '../../../components/Button.jsx';
import { useVerdictFeedback } from '../../../components/scanning/useVerdictFeedback.js';
import { ConflictNotice } from '../../../components/sync/ConflictNotice.jsx';
import { useTaskDraft } from './useTaskDraft.js';

function UnreadConflicts({ conflicts, onShow, onRead }) {
  const playFeedback = useVerdictFeedback();
  // A conflict arrives between scans, when the operator is not looking at the phone.
  const alertOperator = useEffectEvent(() => {
    playFeedback({ result: 'wrong' });
    onShow();
  });
  useEffect(() => {
    alertOperator();
  }, []);
  return (
    <>
      {conflicts.map(conflict => (
        <ConflictNotice key={conflict.id} conflict={conflict} />
      ))}
      <Button variant="outline" label="Got it" onPress={onRead} />
    </>
  );
}

/** Open conflicts. Once read they collapse to one button, to leave room for the other lines. */
export const FlowConflicts = memo(function FlowConflicts({ taskId, conflicts, onShow }) {
  const [readSignature, setReadSignature] = useTaskDraft(taskId, 'readConflicts', null);
  const openConflicts = conflicts.filter(conflict => !conflict.resolved);
  if (openConflicts.length === 0) {
    return null;
  }
  const signature = JSON.stringify(openConflicts.map(({ id, instructions }) => [id, instructions]));
  return signature === readSignature ? (
    <Button
      variant="dangerOutline"
      icon={TriangleAlert}
      label={NEEDS_SUPERVISOR}
      onPress={() => setReadSignature(null)}
    />
  ) : (
    <UnreadConflicts
      conflicts={openConflicts}
      onShow={onShow}
      onRead={() => setReadSignature(signature)}
    />
  );
});
