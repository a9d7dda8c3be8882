import { TASK_TYPE_LABELS } from '@shelfhand/domain/vocabulary.js';
import { useState } from 'react';
import { FilterChip } from '../../../components/FilterChip.jsx';
import { List } from '../../../components/List.jsx';
import { PageHeader } from '../../../components/PageHeader.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { Section } from '../../../components/Section.jsx';
import { TaskCard } from '../../../components/TaskCard.jsx';
import { usePagedList } from '../../../hooks/usePagedList.js';
import { listFilterOptions } from '../records/options.js';
import { NO_MATCHES, SearchBar, useSearch } from '../records/SearchBar.jsx';
import { ReleaseSheet } from './ReleaseSheet.jsx';
import { formatTaskTitle } from './taskText.js';

const TYPE_OPTIONS = listFilterOptions('All types', TASK_TYPE_LABELS).filter(
  option => option.value !== 'count',
);

/** Offers the work that has no task yet: unreleased orders, and what a cancelled task left. */
export function NewTaskScreen({ navigation }) {
  const search = useSearch();
  const [type, setType] = useState(null);
  const [chosenSource, setChosenSource] = useState(null);
  const sources = usePagedList('/task-sources', { type, q: search.query });
  const nothingWaiting = {
    drawing: 'orders',
    title: 'No order is waiting',
    message: 'An order appears here until its next step has a task.',
    action: { label: 'Go to Orders', onPress: () => navigation.navigate('Orders') },
  };

  return (
    <Screen scroll={false} header={<PageHeader title="New task" />}>
      <List
        source={sources}
        getKey={source => `${source.type} ${source.sourceId}`}
        renderRow={source => (
          <TaskCard
            type={source.type}
            title={formatTaskTitle(source)}
            subtitle={source.partyName}
            onPress={() => setChosenSource(source)}
          />
        )}
        header={
          <>
            <TaskCard
              type="count"
              title="Count stock"
              subtitle="Choose items, locations or both"
              onPress={() => navigation.replace('NewCount')}
            />
            <Section title="Waiting for a task">
              <SearchBar search={search} placeholder="Search">
                <FilterChip label="Type" options={TYPE_OPTIONS} value={type} onChange={setType} />
              </SearchBar>
            </Section>
          </>
        }
        empty={type || search.query ? NO_MATCHES : nothingWaiting}
      />
      {chosenSource && (
        <ReleaseSheet
          title={formatTaskTitle(chosenSource)}
          submitLabel="Create task"
          path="/tasks"
          body={{ type: chosenSource.type, sourceId: chosenSource.sourceId }}
          onReleased={() => navigation.goBack()}
          onClose={() => setChosenSource(null)}
        />
      )}
    </Screen>
  );
}
