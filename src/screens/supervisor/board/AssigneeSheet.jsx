import { useState } from 'react';
import { List } from '../../../components/List.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { OptionRow } from '../../../components/OptionRow.jsx';
import { ResourceView } from '../../../components/ResourceView.jsx';
import { SearchField } from '../../../components/SearchField.jsx';
import { Sheet } from '../../../components/Sheet.jsx';
import { Stack } from '../../../components/Stack.jsx';
import { useResource } from '../../../hooks/useResource.js';
import { NO_MATCHES } from '../common/SearchBar.jsx';
import { describeWorkload } from './taskText.js';

const MIN_PEOPLE_FOR_SEARCH = 9;

/** Puts first the operators whose picks cannot hint at a count's stock levels. */
function listAssigneeOptions(people, heldPicks) {
  const pickerIds = new Set(heldPicks.map(pick => pick.assigneeId));
  return [...people]
    .sort((left, right) => Number(pickerIds.has(left.id)) - Number(pickerIds.has(right.id)))
    .map(person => ({
      value: person.id,
      label: person.displayName,
      description: describeWorkload(person),
      badge: pickerIds.has(person.id) && { label: 'Has a pick here', tone: 'warning' },
    }));
}

function SearchableOptions({ notice, options, renderOption }) {
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim().toLowerCase();
  return (
    <List
      header={
        <>
          {notice}
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder="Search people"
          />
        </>
      }
      rows={options.filter(option => option.label.toLowerCase().includes(query))}
      getKey={option => option.value}
      renderRow={renderOption}
      empty={NO_MATCHES}
    />
  );
}

/** Chooses a person, with everyone's load in view. `heldPicks` are the picks in a count's scope. */
export function AssigneeSheet({ title, value, warning, heldPicks = [], onSelect, onClose }) {
  const workloads = useResource('/workloads');
  const people = workloads.data?.data ?? [];
  const hasSearch = people.length >= MIN_PEOPLE_FOR_SEARCH;
  const options = [
    ...listAssigneeOptions(people, heldPicks),
    { value: null, label: 'Leave unassigned', description: 'It waits on the board' },
  ];
  const notice = warning && <Notice tone="warning">{warning}</Notice>;
  const renderOption = option => (
    <OptionRow
      key={String(option.value)}
      option={option}
      selection={value}
      onPress={() => onSelect(option)}
    />
  );
  return (
    <Sheet visible title={title} scroll={!hasSearch} onClose={onClose}>
      <ResourceView resource={workloads}>
        {() =>
          hasSearch ? (
            <SearchableOptions notice={notice} options={options} renderOption={renderOption} />
          ) : (
            <Stack gap="sm">
              {notice}
              {people.length === 0 && (
                <Notice>There are no operators yet. Add them under More, Master Data.</Notice>
              )}
              {options.map(renderOption)}
            </Stack>
          )
        }
      </ResourceView>
    </Sheet>
  );
}
