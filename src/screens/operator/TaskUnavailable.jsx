import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.jsx';
import { EmptyState } from '../../components/EmptyState.jsx';
import { Footer } from '../../components/Footer.jsx';
import { useVerdictFeedback } from '../../components/scanning/useVerdictFeedback.js';
import { Screen } from '../../components/Screen.jsx';
import { Spinner } from '../../components/Spinner.jsx';
import { ConflictNotice } from '../../components/sync/ConflictNotice.jsx';
import { useConflicts } from '../../hooks/useConflicts.js';
import { useIsWorkLoading } from '../../hooks/useIsWorkLoading.js';
import { useScanTarget } from '../../scanning/useScanTarget.js';
import { TaskHeader } from './TaskHeader.jsx';

/** Stands in for a task screen while the task is loading or after it was taken away. */
export function TaskUnavailable({ taskId }) {
  const navigation = useNavigation();
  const isLoading = useIsWorkLoading();
  const conflicts = useConflicts().filter(conflict => conflict.taskId === taskId);
  const playFeedback = useVerdictFeedback();
  // An operator who scans without looking must hear that the scans no longer count.
  useScanTarget(() => playFeedback({ result: 'wrong' }));

  return (
    <Screen
      header={<TaskHeader title="Task" />}
      footer={
        <Footer>
          <Button label="Back to My Tasks" onPress={() => navigation.navigate('MyTasks')} />
        </Footer>
      }
    >
      {conflicts.map(conflict => (
        <ConflictNotice key={conflict.id} conflict={conflict} />
      ))}
      {isLoading ? (
        <Spinner />
      ) : (
        <EmptyState
          drawing="tasks"
          title="This task is no longer on your list"
          message="It was finished, cancelled or given to someone else."
        />
      )}
    </Screen>
  );
}
