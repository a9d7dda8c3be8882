import { MyTasksScreen } from './my-tasks/MyTasksScreen.jsx';
import { TaskDetailScreen } from './task-detail/TaskDetailScreen.jsx';
import { TaskDoneScreen } from './task-done/TaskDoneScreen.jsx';
import { TaskFlowScreen } from './TaskFlowScreen.jsx';

export const operatorScreens = {
  MyTasks: MyTasksScreen,
  TaskDetail: TaskDetailScreen,
  TaskFlow: TaskFlowScreen,
  TaskDone: TaskDoneScreen,
};
