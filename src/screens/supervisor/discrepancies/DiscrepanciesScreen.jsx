import { DISCREPANCY_TYPE_LABELS } from '@shelfhand/domain/vocabulary.js';
import { useState } from 'react';
import { FilterChip } from '../../../components/FilterChip.jsx';
import { HomeHeader } from '../../../components/HomeHeader.jsx';
import { List } from '../../../components/List.jsx';
import { RecordCard } from '../../../components/RecordCard.jsx';
import { Tabs } from '../../../components/Tabs.jsx';
import { useBadgeCounts } from '../../../hooks/useBadgeCounts.js';
import { useDates } from '../../../hooks/useDates.js';
import { usePagedList } from '../../../hooks/usePagedList.js';
import { ListScreen } from '../common/ListScreen.jsx';
import { listFilterOptions } from '../common/options.js';
import { NO_MATCHES, SearchBar, useSearch } from '../common/SearchBar.jsx';
import { joinParts } from '../common/text.js';
import { useDetailPane } from '../common/useDetailPane.js';
import { DiscrepancyPage } from './DiscrepancyPage.jsx';
import {
  DISCREPANCY_APPEARANCES,
  formatDiscrepancyGoods,
  formatDiscrepancyTitle,
  formatReason,
} from './discrepancyText.js';

const TYPE_OPTIONS = listFilterOptions('All types', DISCREPANCY_TYPE_LABELS);

const EMPTY_STATES = {
  open: {
    drawing: 'done',
    title: 'Nothing to settle',
    message: 'Shorts, overs, overrides and problems from the floor appear here as they happen.',
  },
  resolved: {
    drawing: 'tasks',
    title: 'Nothing resolved yet',
    message: 'What you resolve is kept here with your note.',
  },
};

function DiscrepancyCard({ discrepancy, ...props }) {
  const dates = useDates();
  const finding = joinParts(formatDiscrepancyGoods(discrepancy), formatReason(discrepancy));
  const origin = joinParts(discrepancy.reportedByName, dates.formatDateTime(discrepancy.createdAt));
  return (
    <RecordCard
      {...DISCREPANCY_APPEARANCES[discrepancy.type]}
      title={formatDiscrepancyTitle(discrepancy)}
      subtitle={`${finding}\n${origin}`}
      {...props}
    />
  );
}

export function DiscrepanciesScreen() {
  const search = useSearch();
  const [tab, setTab] = useState('open');
  const [type, setType] = useState(null);
  const { openCount } = useBadgeCounts();
  const source = usePagedList('/discrepancies', {
    resolved: tab === 'resolved',
    type,
    q: search.query,
  });
  const { selectedId, openDetail } = useDetailPane('Discrepancy', 'discrepancyId');
  const tabs = [
    { value: 'open', label: 'Open', count: openCount },
    { value: 'resolved', label: 'Resolved' },
  ];

  return (
    <ListScreen
      header={<HomeHeader title="Discrepancies" />}
      detail={selectedId && <DiscrepancyPage key={selectedId} discrepancyId={selectedId} />}
      placeholder="Choose a discrepancy to see what happened and settle it."
    >
      <Tabs options={tabs} value={tab} onChange={setTab} />
      <List
        source={source}
        renderRow={discrepancy => (
          <DiscrepancyCard
            discrepancy={discrepancy}
            selected={discrepancy.id === selectedId}
            onPress={() => openDetail(discrepancy.id)}
          />
        )}
        header={
          <SearchBar search={search} placeholder="Order or item">
            <FilterChip label="Type" options={TYPE_OPTIONS} value={type} onChange={setType} />
          </SearchBar>
        }
        empty={type || search.query ? NO_MATCHES : EMPTY_STATES[tab]}
      />
    </ListScreen>
  );
}
