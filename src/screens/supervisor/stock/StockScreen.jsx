import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FilterChip } from '../../../components/FilterChip.jsx';
import { List } from '../../../components/List.jsx';
import { PageHeader } from '../../../components/PageHeader.jsx';
import { RecordCard } from '../../../components/RecordCard.jsx';
import { Row } from '../../../components/Row.jsx';
import { Tabs } from '../../../components/Tabs.jsx';
import { useIsWide } from '../../../hooks/useIsWide.js';
import { usePagedList } from '../../../hooks/usePagedList.js';
import { ListScreen } from '../common/ListScreen.jsx';
import { listFilterOptions } from '../common/options.js';
import { ScanSearchField } from '../common/ScanSearchField.jsx';
import { NO_MATCHES, useSearch } from '../common/SearchBar.jsx';
import { usePolling } from '../common/usePolling.js';
import { RECORD_KINDS } from '../master-data/kinds.js';
import { FROZEN_BADGE, StockFigures } from './StockFigures.jsx';
import { StockPage } from './StockPage.jsx';

const VIEWS = {
  items: {
    label: 'By item',
    filterOptions: listFilterOptions('All items', {
      in_stock: 'In stock',
      empty: 'Out of stock',
      frozen: 'Frozen',
    }),
    getCardProps: item => ({ children: <StockFigures stock={item} /> }),
  },
  locations: {
    label: 'By location',
    filterOptions: listFilterOptions('All locations', {
      in_stock: 'Holding stock',
      empty: 'Empty',
      frozen: 'Frozen',
    }),
    getCardProps: RECORD_KINDS.locations.getIcon,
  },
};

const TAB_OPTIONS = Object.entries(VIEWS).map(([value, { label }]) => ({ value, label }));

function StockList({ kind, selectedId, onPress }) {
  const navigation = useNavigation();
  const view = VIEWS[kind.name];
  const search = useSearch();
  const [stockFilter, setStockFilter] = useState(null);
  const source = usePagedList(kind.path, { active: true, stock: stockFilter, q: search.query });
  const addAction = {
    label: `Add ${kind.name}`,
    onPress: () => navigation.navigate('MasterData', { tab: kind.name }),
  };

  const renderRecord = record => (
    <RecordCard
      {...view.getCardProps(record)}
      title={kind.getTitle(record)}
      subtitle={kind.getSubtitle(record)}
      badge={record.frozen && FROZEN_BADGE}
      selected={record.id === selectedId}
      onPress={() => onPress(record.id)}
    />
  );
  const header = (
    <>
      <ScanSearchField search={search} placeholder={kind.searchPlaceholder} />
      <Row>
        <FilterChip
          label="Show"
          options={view.filterOptions}
          value={stockFilter}
          onChange={setStockFilter}
        />
      </Row>
    </>
  );

  return (
    <List
      source={source}
      header={header}
      renderRow={renderRecord}
      empty={search.query || stockFilter ? NO_MATCHES : { ...kind.empty, action: addAction }}
    />
  );
}

function StockOverview({ tab = 'items', selectedId }) {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const kind = RECORD_KINDS[tab];

  function openStock(id) {
    if (isWide) {
      navigation.setParams({ selectedId: id });
    } else {
      navigation.push('Stock', { [kind.paramName]: id });
    }
  }

  return (
    <ListScreen
      header={<PageHeader title="Stock" />}
      detail={selectedId && <StockPage key={selectedId} {...{ [kind.paramName]: selectedId }} />}
      placeholder={`Choose one of the ${kind.name} to see the movements, reservations and freezes behind its figures.`}
    >
      <Tabs
        options={TAB_OPTIONS}
        value={tab}
        onChange={nextTab => navigation.setParams({ tab: nextTab, selectedId: null })}
      />
      <StockList
        key={tab}
        kind={kind}
        selectedId={isWide ? selectedId : null}
        onPress={openStock}
      />
    </ListScreen>
  );
}

/** With `itemId` or `locationId` in its parameters, shows that stock in place of the lists. */
export function StockScreen({ route: { params = {} } }) {
  const { itemId, locationId, tab, selectedId } = params;
  usePolling(true);
  return itemId || locationId ? (
    <StockPage key={`${itemId}/${locationId}`} itemId={itemId} locationId={locationId} />
  ) : (
    <StockOverview tab={tab} selectedId={selectedId} />
  );
}
