import { formatCount } from '@shelfhand/domain/messages.js';
import { List } from '../../../components/List.jsx';
import { PageHeader } from '../../../components/PageHeader.jsx';
import { TaskCard } from '../../../components/TaskCard.jsx';
import { useDates } from '../../../hooks/useDates.js';
import { usePagedList } from '../../../hooks/usePagedList.js';
import { ListScreen } from '../common/ListScreen.jsx';
import { ScanSearchField } from '../common/ScanSearchField.jsx';
import { useSearch } from '../common/SearchBar.jsx';
import { joinParts } from '../common/text.js';
import { useDetailPane } from '../common/useDetailPane.js';
import { HandoverPage } from './HandoverPage.jsx';

const NO_HANDOVERS = {
  drawing: 'truck',
  title: 'No handovers yet',
  message:
    'When an operator hands parcels to a courier, the record and its manifest are kept here.',
};

const NO_MATCHING_HANDOVER = {
  drawing: 'search',
  title: 'No handover matches',
  message: 'A parcel is found by its whole label, once it has left. Until then it is on its order.',
};

export function HandoversScreen() {
  const dates = useDates();
  const search = useSearch();

  const source = usePagedList('/handovers', { q: search.query });
  const { selectedId, openDetail } = useDetailPane('HandoverRecord', 'handoverId');

  const renderHandover = handover => (
    <TaskCard
      type="handover"
      title={handover.courierName}
      subtitle={joinParts(
        dates.formatDateTime(handover.handedOverAt),
        `to ${handover.receiverName}`,
      )}
      badge={{ label: formatCount(handover.parcels.length, 'parcel') }}
      selected={handover.id === selectedId}
      onPress={() => openDetail(handover.id)}
    />
  );

  return (
    <ListScreen
      header={<PageHeader title="Handovers" />}
      detail={selectedId && <HandoverPage key={selectedId} handoverId={selectedId} />}
      placeholder="Choose a handover to see its parcels and print its manifest."
    >
      <List
        source={source}
        renderRow={renderHandover}
        header={<ScanSearchField raw search={search} placeholder="Parcel, order, receiver" />}
        empty={search.query ? NO_MATCHING_HANDOVER : NO_HANDOVERS}
      />
    </ListScreen>
  );
}
