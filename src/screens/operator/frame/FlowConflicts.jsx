import { NEEDS_SUPERVISOR } from '@shelfhand/domain/messages.js';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { Button } from '../../../components/Button.jsx';
import { ConflictNotice } from '../../../components/sync/ConflictNotice.jsx';
import { useTaskDraft } from './useTaskDraft.js';

/** Open conflicts. Once read they collapse to one button, to leave room for the other lines. */
export const FlowConflicts = memo(function FlowConflicts({ taskId, conflicts }) {
  const [readSignature, setReadSignature] = useTaskDraft(taskId, 'readConflicts', null);
  const openConflicts = conflicts.filter(conflict => !conflict.resolved);
  if (openConflicts.length === 0) {
    return null;
  }
  const signature = JSON.stringify(openConflicts.map(({ id, instructions }) => [id, instructions]));
  if (signature === readSignature) {
    return (
      <Button
        compact
        variant="dangerOutline"
        icon={TriangleAlert}
        label={NEEDS_SUPERVISOR}
        onPress={() => setReadSignature(null)}
      />
    );
  }
  return (
    <>
      {openConflicts.map(conflict => (
        <ConflictNotice key={conflict.id} conflict={conflict} />
      ))}
      <Button
        compact
        variant="dangerOutline"
        label="Got it"
        onPress={() => setReadSignature(signature)}
      />
    </>
  );
});
