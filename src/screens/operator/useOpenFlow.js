import { useNavigation } from '@react-navigation/native';
import { showToast } from '../../components/toast.jsx';
import { useTaskActions } from '../../hooks/useTaskActions.js';

/** Returns a function that starts a task if need be and replaces this screen with its flow. */
export function useOpenFlow() {
  const navigation = useNavigation();
  const { getTask, performAction } = useTaskActions();
  return function openFlow(taskId) {
    if (getTask(taskId)?.status !== 'in_progress') {
      const { verdict } = performAction(taskId, { type: 'start' });
      if (verdict.result !== 'ok') {
        showToast(verdict.message, 'bad');
        return;
      }
    }
    navigation.replace('TaskFlow', { taskId });
  };
}
