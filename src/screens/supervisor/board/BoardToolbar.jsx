import ChartColumn from 'lucide-react-native/icons/chart-column';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon.jsx';
import { IconButton } from '../../../components/IconButton.jsx';
import { Row } from '../../../components/Row.jsx';
import { Text } from '../../../components/Text.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { sizes, spacing } from '../../../theme/index.js';
import { SearchBar } from '../common/SearchBar.jsx';
import { countFinishedTasks } from './TodayCharts.jsx';

/** The row under the filters: today's figures, search and multiple selection. */
export function BoardToolbar({ summary, search, onOpenToday, onToggleSelection }) {
  const [isSearching, setIsSearching] = useState(false);

  function toggleSearch() {
    setIsSearching(!isSearching);
    search.setText('');
  }

  return (
    <>
      <Row gap="xs" style={styles.toolbar}>
        <Touchable onPress={onOpenToday} style={styles.today}>
          <Icon icon={ChartColumn} size={20} color="info" />
          <Text variant="label" color="info" style={styles.todayLabel}>
            {summary ? `${countFinishedTasks(summary)} done today` : 'Today'}
          </Text>
        </Touchable>
        <IconButton
          icon={isSearching ? SearchX : Search}
          label={isSearching ? 'Close search' : 'Search tasks'}
          color="heading"
          onPress={toggleSearch}
        />
        <IconButton
          icon={ListChecks}
          label="Select several tasks"
          color="heading"
          onPress={onToggleSelection}
        />
      </Row>
      {isSearching && (
        <SearchBar autoFocus search={search} placeholder="Order, customer or supplier" />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { marginTop: -10, marginBottom: -spacing.sm, marginRight: -spacing.sm },
  today: {
    flex: 1,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xs,
  },
  todayLabel: { flexShrink: 1 },
});
