import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@shelfhand/domain/messages.js';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '../../../components/Button.jsx';
import { FloatingButton } from '../../../components/FloatingButton.jsx';
import { Footer } from '../../../components/Footer.jsx';
import { List } from '../../../components/List.jsx';
import { useBackOverride } from '../../../hooks/useBackOverride.js';
import { usePagedList } from '../../../hooks/usePagedList.js';
import { NO_MATCHES, useSearch } from '../common/SearchBar.jsx';
import { AssignTasksSheet } from './AssignTasksSheet.jsx';
import { BoardFilters } from './BoardFilters.jsx';
import { BoardTaskCard } from './BoardTaskCard.jsx';
import { BoardToolbar } from './BoardToolbar.jsx';
import { isActiveTask } from './taskText.js';

const ALL_DONE = {
  drawing: 'done',
  title: 'No work is waiting',
  message: 'Release an order or open a count with New task.',
};

function SelectionFooter({ selectedCount, onAssign, onCancel }) {
  return (
    <Footer>
      <Button label="Cancel" variant="outline" onPress={onCancel} />
      <Button
        label={selectedCount > 0 ? `Assign ${formatCount(selectedCount, 'task')}` : 'Choose tasks'}
        disabled={selectedCount === 0}
        onPress={onAssign}
      />
    </Footer>
  );
}

/** The board's tasks under their filters, to open or to assign one or several at a time. */
export function TaskList({
  summary,
  filters,
  openTaskId,
  onChangeFilters,
  onOpenTask,
  onOpenToday,
}) {
  const navigation = useNavigation();
  const search = useSearch();
  const source = usePagedList('/tasks', { ...filters, q: search.query });
  // Null outside selection mode. Holds whole tasks, since a filter may hide a checked one.
  const [checkedTasks, setCheckedTasks] = useState(null);
  const [tasksToAssign, setTasksToAssign] = useState(null);
  useBackOverride(() => setCheckedTasks(null), checkedTasks !== null);
  const isFiltered =
    search.query || filters.type || filters.assignee || filters.status !== 'active';

  function renderCheckbox(task) {
    const otherTasks = checkedTasks.filter(({ id }) => id !== task.id);
    const isChecked = otherTasks.length < checkedTasks.length;
    return (
      <BoardTaskCard
        task={task}
        checked={isChecked}
        onPress={() => setCheckedTasks(isChecked ? otherTasks : [...otherTasks, task])}
      />
    );
  }

  function renderTask(task) {
    return (
      <BoardTaskCard
        task={task}
        selected={task.id === openTaskId}
        onPress={() => onOpenTask(task)}
        onLongPress={isActiveTask(task) ? () => setCheckedTasks([task]) : undefined}
        onAssign={() => setTasksToAssign([task])}
      />
    );
  }

  return (
    <>
      <List
        source={source}
        rows={checkedTasks ? source.rows.filter(isActiveTask) : source.rows}
        renderRow={checkedTasks ? renderCheckbox : renderTask}
        header={
          <>
            <BoardFilters filters={filters} onChange={onChangeFilters} />
            <BoardToolbar
              summary={summary}
              search={search}
              onOpenToday={onOpenToday}
              onToggleSelection={() => setCheckedTasks(checkedTasks ? null : [])}
            />
          </>
        }
        empty={isFiltered ? NO_MATCHES : ALL_DONE}
        hasFloatingButton={!checkedTasks}
      />
      {checkedTasks ? (
        <SelectionFooter
          selectedCount={checkedTasks.length}
          onAssign={() => setTasksToAssign(checkedTasks)}
          onCancel={() => setCheckedTasks(null)}
        />
      ) : (
        <FloatingButton
          label="New task"
          icon={Plus}
          onPress={() => navigation.navigate('NewTask')}
        />
      )}
      {tasksToAssign && (
        <AssignTasksSheet
          tasks={tasksToAssign}
          onAssigned={() => setCheckedTasks(null)}
          onClose={() => setTasksToAssign(null)}
        />
      )}
    </>
  );
}
