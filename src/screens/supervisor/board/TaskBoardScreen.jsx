import { useState } from 'react';
import { useIsWide } from '../../../hooks/useIsWide.js';
import { useResource } from '../../../hooks/useResource.js';
import { ListScreen } from '../common/ListScreen.jsx';
import { useDetailPane } from '../common/useDetailPane.js';
import { usePolling } from '../common/usePolling.js';
import { DEFAULT_FILTERS } from './BoardFilters.jsx';
import { BoardHeader } from './BoardHeader.jsx';
import { SetupChecklist } from './SetupChecklist.jsx';
import { TaskList } from './TaskList.jsx';
import { TaskPage } from './TaskPage.jsx';
import { TodayScreen } from './TodayScreen.jsx';

export function TaskBoardScreen({ navigation }) {
  const isWide = useIsWide();
  const { data: summary } = useResource('/board');
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const { selectedId, openDetail } = useDetailPane('BoardTask', 'taskId');
  usePolling(summary?.inProgressCount > 0);

  function openTask(task) {
    if (task.attention?.type === 'review') {
      navigation.navigate('CountReview', { countId: task.sourceId });
    } else {
      openDetail(task.id);
    }
  }

  if (summary && !summary.setup.hasTasks) {
    return <SetupChecklist setup={summary.setup} />;
  }
  return (
    <ListScreen
      header={<BoardHeader summary={summary} filters={filters} onChange={setFilters} />}
      detail={selectedId ? <TaskPage key={selectedId} taskId={selectedId} /> : <TodayScreen />}
    >
      <TaskList
        summary={summary}
        filters={filters}
        openTaskId={selectedId}
        onChangeFilters={setFilters}
        onOpenTask={openTask}
        onOpenToday={() => (isWide ? openDetail(null) : navigation.navigate('Today'))}
      />
    </ListScreen>
  );
}
