import { AUDIT_CATEGORIES } from '@shelfhand/domain/audit.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterBar } from '../../../components/FilterBar.jsx';
import { FilterChip } from '../../../components/FilterChip.jsx';
import { List } from '../../../components/List.jsx';
import { PageHeader } from '../../../components/PageHeader.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { SearchField } from '../../../components/SearchField.jsx';
import { Stack } from '../../../components/Stack.jsx';
import { Text } from '../../../components/Text.jsx';
import { useDates } from '../../../hooks/useDates.js';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue.js';
import { usePagedList } from '../../../hooks/usePagedList.js';
import { spacing } from '../../../theme/index.js';
import { AuditEventCard } from './AuditEventCard.jsx';

const CATEGORY_OPTIONS = [
  { value: null, label: 'All activity' },
  ...Object.entries(AUDIT_CATEGORIES).map(([value, { label }]) => ({ value, label })),
];

export function AuditTrailScreen() {
  const { formatDate } = useDates();
  const [search, setSearch] = useState('');
  const [category, setCategory] = useState(null);
  const events = usePagedList('/audit-events', { q: useDebouncedValue(search), category });

  function clearFilters() {
    setSearch('');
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
      <View style={styles.search}>
        <SearchField
          value={search}
          onChangeText={setSearch}
          placeholder="Search by person, order or item"
        />
      </View>
      <FilterBar>
        <FilterChip
          label="Activity"
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={setCategory}
        />
      </FilterBar>
      <List
        source={events}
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

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
