import { useIsFocused, useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { HomeHeader } from '../../../components/HomeHeader.jsx';
import { IconButton } from '../../../components/IconButton.jsx';
import { List } from '../../../components/List.jsx';
import { Row } from '../../../components/Row.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { StatTile } from '../../../components/StatTile.jsx';
import { ConflictNotice } from '../../../components/sync/ConflictNotice.jsx';
import { OfflineBanner } from '../../../components/sync/OfflineBanner.jsx';
import { TaskCard } from '../../../components/TaskCard.jsx';
import { Text } from '../../../components/Text.jsx';
import { useDates } from '../../../hooks/useDates.js';
import { useMyWork } from '../../../hooks/useMyWork.js';
import { useNow } from '../../../hooks/useNow.js';
import { spacing } from '../../../theme/index.js';
import { AssignedTaskCard } from '../AssignedTaskCard.jsx';
import { formatTaskTitle, isDueSoon } from '../taskText.js';
import { useStrayScans } from '../useStrayScans.js';
import { listTaskRows } from './taskRows.js';

const TILES = {
  toDo: { label: 'To do', icon: ListChecks, color: 'info' },
  dueSoon: { label: 'Due soon', icon: Clock, color: 'warning' },
  doneToday: { label: 'Done today', icon: CircleCheck, color: 'good' },
};

const LIST_HEADINGS = {
  toDo: 'Up next',
  dueSoon: 'Due within the hour',
  doneToday: 'Finished today',
};

const EMPTY_STATES = {
  toDo: {
    drawing: 'tasks',
    title: 'No tasks assigned.',
    message: 'New work appears here by itself.',
  },
  dueSoon: {
    drawing: 'done',
    title: 'Nothing is due within the hour.',
    message: 'Tap To do for all of your tasks.',
  },
  doneToday: {
    drawing: 'boxes',
    title: 'Nothing finished yet today.',
    message: 'Tap To do and start with the top task.',
  },
};

function ListHeading({ title, isRefreshing, onRefresh }) {
  return (
    <Row justify="space-between">
      <Text role="heading" variant="strong" style={styles.shrink}>
        {title}
      </Text>
      <IconButton
        icon={RefreshCw}
        label="Refresh"
        color="muted"
        disabled={isRefreshing}
        onPress={onRefresh}
        style={styles.refresh}
      />
    </Row>
  );
}

function TaskRow({ row, nowMs }) {
  const navigation = useNavigation();
  const dates = useDates();
  if (row.kind === 'heading') {
    return (
      <Text role="heading" variant="strong" style={styles.heading}>
        {row.title}
      </Text>
    );
  }
  const { task } = row;
  if (row.kind === 'done') {
    const subtitle = [task.partyName, `done ${dates.formatTime(task.finishedAt)}`]
      .filter(Boolean)
      .join(' · ');
    return <TaskCard type={task.type} title={formatTaskTitle(task)} subtitle={subtitle} />;
  }
  return (
    <AssignedTaskCard
      task={task}
      nowMs={nowMs}
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
    />
  );
}

function MyTasks({ work }) {
  const navigation = useNavigation();
  const dates = useDates();
  const nowMs = useNow();
  const [filter, setFilter] = useState('toDo');
  const [isRefreshing, setIsRefreshing] = useState(false);
  useStrayScans(({ code }) => navigation.navigate('Lookup', { code }));
  const isLoaded = !work.isLoading && !work.error;
  const tasksByFilter = {
    toDo: work.tasks,
    dueSoon: work.tasks.filter(task => isDueSoon(task, nowMs)),
    doneToday: work.doneToday,
  };
  // A conflict on a listed task is shown on that task's card.
  const unlistedConflicts = work.conflicts.filter(
    conflict => !work.tasks.some(task => task.id === conflict.taskId),
  );

  async function refreshTasks() {
    setIsRefreshing(true);
    await work.refresh();
    setIsRefreshing(false);
  }

  const header = (
    <HomeHeader title="My Tasks" subtitle={dates.formatDay(new Date(nowMs))}>
      {Object.entries(TILES).map(([name, tile]) => (
        <StatTile
          key={name}
          {...tile}
          value={isLoaded ? tasksByFilter[name].length : null}
          selected={name === filter && filter !== 'toDo'}
          onPress={() => setFilter(name === filter ? 'toDo' : name)}
        />
      ))}
    </HomeHeader>
  );
  return (
    <Screen scroll={false} header={header}>
      <View style={styles.banner}>{!work.error && <OfflineBanner rounded />}</View>
      <List
        key={filter}
        rows={listTaskRows(filter, tasksByFilter[filter])}
        getRowType={row => row.kind}
        renderRow={row => <TaskRow row={row} nowMs={nowMs} />}
        header={
          isLoaded && (
            <>
              {unlistedConflicts.map(conflict => (
                <ConflictNotice key={conflict.id} conflict={conflict} showTask />
              ))}
              <ListHeading
                title={LIST_HEADINGS[filter]}
                isRefreshing={isRefreshing}
                onRefresh={refreshTasks}
              />
            </>
          )
        }
        empty={EMPTY_STATES[filter]}
        isLoading={work.isLoading}
        error={work.error}
        isRefreshing={isRefreshing}
        onRefresh={refreshTasks}
      />
    </Screen>
  );
}

// `work` changes with every scan in the flow that covers this screen.
const FocusedMyTasks = memo(MyTasks, (_previousProps, nextProps) => !nextProps.isFocused);

export function MyTasksScreen() {
  return <FocusedMyTasks work={useMyWork()} isFocused={useIsFocused()} />;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginTop: 6 },
  heading: { paddingTop: spacing.xs },
  shrink: { flexShrink: 1 },
  refresh: { marginVertical: -10, marginRight: -spacing.sm },
});
