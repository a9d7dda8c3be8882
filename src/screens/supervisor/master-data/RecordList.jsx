import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { FilterChip } from '../../../components/FilterChip.jsx';
import { List } from '../../../components/List.jsx';
import { RecordCard } from '../../../components/RecordCard.jsx';
import { Row } from '../../../components/Row.jsx';
import { usePagedList } from '../../../hooks/usePagedList.js';
import { listFilterOptions } from '../common/options.js';
import { ScanSearchField } from '../common/ScanSearchField.jsx';
import { NO_MATCHES, SearchBar, useSearch } from '../common/SearchBar.jsx';

const STATUS_OPTIONS = listFilterOptions('Any status', { true: 'Active', false: 'Inactive' });
const INACTIVE_CARD_PROPS = { tone: 'neutral', badge: { label: 'Inactive' } };

/** The searchable list of one kind. Its rows are checkboxes while `checkedIds` is an array. */
export function RecordList({ kind, selectedId, checkedIds, onPress }) {
  const navigation = useNavigation();
  const search = useSearch();
  const [filters, setFilters] = useState({});
  const source = usePagedList(kind.path, { ...filters, q: search.query });
  const isFiltered = Boolean(search.query) || Object.values(filters).some(Boolean);
  const importAction = {
    label: 'Import from a file',
    icon: FileUp,
    onPress: () => navigation.navigate('Import', { kind: kind.name }),
  };

  const renderFilter = ({ name, ...props }) => (
    <FilterChip
      {...props}
      value={filters[name] ?? null}
      onChange={value => setFilters({ ...filters, [name]: value })}
    />
  );
  const renderRecord = record => (
    <RecordCard
      {...kind.getIcon(record)}
      {...(!record.active && INACTIVE_CARD_PROPS)}
      title={kind.getTitle(record)}
      subtitle={kind.getSubtitle(record)}
      selected={!checkedIds && record.id === selectedId}
      checked={checkedIds?.includes(record.id)}
      onPress={() => onPress(record.id)}
    />
  );
  const header = (
    <>
      {kind.isScannable ? (
        <ScanSearchField search={search} placeholder={kind.searchPlaceholder} />
      ) : (
        <SearchBar search={search} placeholder={kind.searchPlaceholder} />
      )}
      {(isFiltered || source.rows.length > 0) && (
        <Row wrap>
          {renderFilter({ name: 'active', label: 'Status', options: STATUS_OPTIONS })}
          {kind.filter && renderFilter(kind.filter)}
        </Row>
      )}
    </>
  );

  return (
    <List
      hasFloatingButton
      source={source}
      header={header}
      renderRow={renderRecord}
      empty={isFiltered ? NO_MATCHES : { ...kind.empty, action: kind.isScannable && importAction }}
    />
  );
}
