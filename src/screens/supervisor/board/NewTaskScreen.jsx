import { TASK_TYPE_LABELS, TASK_TYPES } from '@shelfhand/domain/vocabulary.js';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { ChipGroup } from '../../../components/ChipGroup.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { List } from '../../../components/List.jsx';
import { PageHeader } from '../../../components/PageHeader.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { TaskCard } from '../../../components/TaskCard.jsx';
import { usePagedList } from '../../../hooks/usePagedList.js';
import { NO_MATCHES, SearchBar, useSearch } from '../common/SearchBar.jsx';
import { ORDER_KINDS } from '../orders/orderKinds.js';
import { ReleaseSheet } from './ReleaseSheet.jsx';
import { formatTaskTitle } from './taskText.js';

const TYPE_OPTIONS = TASK_TYPES.map(type => ({ value: type, label: TASK_TYPE_LABELS[type] }));

const EMPTY_MESSAGES = {
  receive: 'Open purchase orders appear here, and those with a balance to receive.',
  putaway: 'A put-away follows each receipt by itself. Only a cancelled one appears here.',
  pick: 'Open sales orders appear here.',
  pack: 'A pack task follows each pick by itself. Only a cancelled one appears here.',
  handover: 'A handover follows packing by itself. Only a cancelled one appears here.',
};

const ORDER_KINDS_BY_TYPE = { receive: ORDER_KINDS.purchase, pick: ORDER_KINDS.sales };

/** Offers the work that has no task yet: unreleased orders, and what a cancelled task left. */
export function NewTaskScreen({ navigation }) {
  const search = useSearch();
  const [type, setType] = useState('pick');
  const [chosenSource, setChosenSource] = useState(null);
  const sources = usePagedList('/task-sources', { type, q: search.query });
  const orderKind = ORDER_KINDS_BY_TYPE[type];
  const nothingWaiting = {
    drawing: 'orders',
    title: 'No order is waiting',
    message: EMPTY_MESSAGES[type],
    action: orderKind && {
      label: `New ${orderKind.noun}`,
      onPress: () => navigation.replace('OrderForm', { kind: orderKind.name }),
    },
  };

  function selectType(nextType) {
    if (nextType === 'count') {
      navigation.replace('NewCount');
    } else {
      setType(nextType);
    }
  }

  return (
    <Screen scroll={false} header={<PageHeader title="New task" />}>
      <List
        source={sources}
        renderRow={source => (
          <TaskCard
            type={source.type}
            title={formatTaskTitle(source)}
            subtitle={source.partyName}
            trailing={<Icon icon={ChevronRight} size={20} color="muted" />}
            onPress={() => setChosenSource(source)}
          />
        )}
        header={
          <>
            <ChipGroup label="Type" options={TYPE_OPTIONS} value={type} onChange={selectType} />
            <SearchBar search={search} placeholder="Search orders" />
          </>
        }
        empty={search.query ? NO_MATCHES : nothingWaiting}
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
