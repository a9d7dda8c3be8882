import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@shelfhand/domain/messages.js';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { FilterChip } from '../../../components/FilterChip.jsx';
import { FloatingButton } from '../../../components/FloatingButton.jsx';
import { HomeHeader } from '../../../components/HomeHeader.jsx';
import { List } from '../../../components/List.jsx';
import { RecordCard } from '../../../components/RecordCard.jsx';
import { Tabs } from '../../../components/Tabs.jsx';
import { usePagedList } from '../../../hooks/usePagedList.js';
import { ListScreen } from '../common/ListScreen.jsx';
import { listFilterOptions } from '../common/options.js';
import { NO_MATCHES, SearchBar, useSearch } from '../common/SearchBar.jsx';
import { joinParts } from '../common/text.js';
import { useDetailPane } from '../common/useDetailPane.js';
import { ORDER_KINDS } from './orderKinds.js';
import { getOrderBadge } from './orderProgress.js';
import { PurchaseOrderPage } from './PurchaseOrderPage.jsx';
import { SalesOrderPage } from './SalesOrderPage.jsx';

const KIND_TABS = Object.values(ORDER_KINDS).map(kind => ({ value: kind.name, label: kind.label }));
const ORDER_PAGES = { sales: SalesOrderPage, purchase: PurchaseOrderPage };

function OrderList({ kind, selectedId, onOpenOrder }) {
  const navigation = useNavigation();
  const search = useSearch();
  const [status, setStatus] = useState(null);
  const source = usePagedList(kind.path, { status, q: search.query });
  const isFiltered = Boolean(status || search.text || search.query);
  const hasSearch = isFiltered || source.isLoading || source.rows.length > 0;
  const noOrders = {
    drawing: 'orders',
    title: `No ${kind.noun}s yet`,
    message: kind.purpose,
    action: {
      label: 'Import orders',
      icon: FileUp,
      onPress: () => navigation.navigate('Import', { kind: kind.importKind }),
    },
  };

  const renderOrder = order => (
    <RecordCard
      icon={kind.icon}
      tone={kind.tone}
      title={order.ref}
      subtitle={joinParts(order[kind.partyField], formatCount(order.lines.length, 'line'))}
      badge={getOrderBadge(kind, order)}
      selected={order.id === selectedId}
      onPress={() => onOpenOrder(order.id)}
    />
  );

  return (
    <List
      source={source}
      renderRow={renderOrder}
      header={
        hasSearch && (
          <SearchBar search={search} placeholder="Search" label="Search orders">
            <FilterChip
              label="Status"
              options={listFilterOptions('Any status', kind.statusLabels)}
              value={status}
              onChange={setStatus}
            />
          </SearchBar>
        )
      }
      empty={isFiltered ? NO_MATCHES : noOrders}
      hasFloatingButton
    />
  );
}

export function OrdersScreen({ navigation, route }) {
  const kind = ORDER_KINDS[route.params?.kind ?? 'sales'];
  const { selectedId, openDetail } = useDetailPane(kind.routeName, 'orderId');
  const OrderPage = ORDER_PAGES[kind.name];
  return (
    <ListScreen
      header={<HomeHeader title="Orders" />}
      detail={selectedId && <OrderPage key={selectedId} orderId={selectedId} />}
      placeholder="Choose an order to see how far it has come."
    >
      <Tabs
        options={KIND_TABS}
        value={kind.name}
        onChange={name => navigation.setParams({ kind: name, orderId: null })}
      />
      <OrderList key={kind.name} kind={kind} selectedId={selectedId} onOpenOrder={openDetail} />
      <FloatingButton
        label="New order"
        icon={Plus}
        onPress={() => navigation.navigate('OrderForm', { kind: kind.name })}
      />
    </ListScreen>
  );
}
