import { AUDIT_CATEGORIES } from '@shelfhand/domain/audit.js';
import { useState } from 'react';
import { FilterChip } from '../../../components/FilterChip.jsx';
import { List } from '../../../components/List.jsx';
import { PageHeader } from '../../../components/PageHeader.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { Stack } from '../../../components/Stack.jsx';
import { Text } from '../../../components/Text.jsx';
import { useDates } from '../../../hooks/useDates.js';
import { usePagedList } from '../../../hooks/usePagedList.js';
import { SearchBar, useSearch } from '../common/SearchBar.jsx';
import { AuditEventCard } from './AuditEventCard.jsx';

const CATEGORY_OPTIONS = [
  { value: null, label: 'All activity' },
  ...Object.entries(AUDIT_CATEGORIES).map(([value, { label }]) => ({ value, label })),
];

export function AuditTrailScreen() {
  const { formatDate } = useDates();
  const search = useSearch();
  const [category, setCategory] = useState(null);
  const events = usePagedList('/audit-events', { q: search.query, category });

  function clearFilters() {
    search.setText('');
    setCategory(null);
  }

  function renderEvent(event, index) {
    const date = formatDate(event.createdAt);
    const previousEvent = events.rows[index - 1];
    const isFirstOfDay = !previousEvent || formatDate(previousEvent.createdAt) !== date;
    return (
      <Stack gap="sm">
        {isFirstOfDay && (
          <Text role="heading" variant="strong">
            {date}
          </Text>
        )}
        <AuditEventCard event={event} />
      </Stack>
    );
  }

  const header = (
    <PageHeader title="Audit trail" bandLeft="Who did what, and when" bandRight="Read-only" />
  );
  return (
    <Screen scroll={false} width="page" header={header}>
      <List
        source={events}
        header={
          <SearchBar search={search} placeholder="Search" label="Search by person, order or item">
            <FilterChip
              label="Activity"
              options={CATEGORY_OPTIONS}
              value={category}
              onChange={setCategory}
            />
          </SearchBar>
        }
        renderRow={renderEvent}
        empty={{
          drawing: 'search',
          title: 'No matching activity',
          message: 'Try another search, or another kind of activity.',
          action: { label: 'Show everything', onPress: clearFilters },
        }}
      />
    </Screen>
  );
}
