import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { FloatingButton } from '../../../components/FloatingButton.jsx';
import { HomeHeader } from '../../../components/HomeHeader.jsx';
import { List } from '../../../components/List.jsx';
import { Tabs } from '../../../components/Tabs.jsx';
import { TaskCard } from '../../../components/TaskCard.jsx';
import { useBadgeCounts } from '../../../hooks/useBadgeCounts.js';
import { usePagedList } from '../../../hooks/usePagedList.js';
import { ListScreen } from '../common/ListScreen.jsx';
import { NO_MATCHES, SearchBar, useSearch } from '../common/SearchBar.jsx';
import { joinParts } from '../common/text.js';
import { useDetailPane } from '../common/useDetailPane.js';
import { CountPage } from './CountPage.jsx';
import { describeCount, getCountBadge } from './countText.js';

const EMPTY_STATES = {
  active: {
    drawing: 'shelf',
    title: 'Nothing is being counted',
    message:
      'A count freezes only the items and locations that you choose. All other stock keeps moving.',
  },
  review: {
    drawing: 'done',
    title: 'Nothing to review',
    message: 'A count comes here when its operator submits it.',
  },
  closed: {
    drawing: 'tasks',
    title: 'No finished counts',
    message: 'Approved and cancelled counts are kept here with their variances.',
  },
};

export function CountsScreen({ navigation }) {
  const search = useSearch();
  const [status, setStatus] = useState('active');
  const { reviewCount } = useBadgeCounts();
  const query = status === 'closed' ? search.query : '';
  const source = usePagedList('/counts', { status, q: query });
  const { selectedId, openDetail } = useDetailPane('CountReview', 'countId');
  const tabs = [
    { value: 'active', label: 'Active' },
    { value: 'review', label: 'To review', count: reviewCount },
    { value: 'closed', label: 'Finished' },
  ];

  const renderCount = count => (
    <TaskCard
      type="count"
      title={joinParts(count.ref, count.round > 1 && `round ${count.round}`)}
      subtitle={describeCount(count)}
      badge={getCountBadge(count)}
      selected={count.id === selectedId}
      onPress={() => openDetail(count.id)}
    />
  );

  return (
    <ListScreen
      header={<HomeHeader title="Counts" />}
      detail={selectedId && <CountPage key={selectedId} countId={selectedId} />}
      placeholder="Choose a count to compare its figures with the system’s."
    >
      <Tabs options={tabs} value={status} onChange={setStatus} />
      <List
        source={source}
        renderRow={renderCount}
        header={status === 'closed' && <SearchBar search={search} placeholder="Count reference" />}
        empty={query ? NO_MATCHES : EMPTY_STATES[status]}
        hasFloatingButton
      />
      <FloatingButton
        label="New count"
        icon={Plus}
        onPress={() => navigation.navigate('NewCount')}
      />
    </ListScreen>
  );
}
