import { useTask } from '../../hooks/useTask.js';
import { CountFlow } from './count/CountFlow.jsx';
import { HandoverFlow } from './handover/HandoverFlow.jsx';
import { PackFlow } from './pack/PackFlow.jsx';
import { PickFlow } from './pick/PickFlow.jsx';
import { PutawayFlow } from './putaway/PutawayFlow.jsx';
import { ReceiveFlow } from './receive/ReceiveFlow.jsx';
import { TaskDetailScreen } from './task-detail/TaskDetailScreen.jsx';

const FLOW_COMPONENTS = {
  receive: ReceiveFlow,
  putaway: PutawayFlow,
  pick: PickFlow,
  pack: PackFlow,
  handover: HandoverFlow,
  count: CountFlow,
};

export function TaskFlowScreen({ route }) {
  const task = useTask(route.params.taskId);
  // A supervisor or another device can change the task's status at any time.
  if (task?.status !== 'in_progress') {
    return <TaskDetailScreen route={route} />;
  }
  const Flow = FLOW_COMPONENTS[task.type];
  return <Flow key={task.id} task={task} />;
}
