import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState } from 'react';
import { Card } from '../../../components/Card.jsx';
import { IconButton } from '../../../components/IconButton.jsx';
import { usePagedList } from '../../../hooks/usePagedList.js';
import { useResource } from '../../../hooks/useResource.js';
import { RecordLoader, RecordScreen, RecordTabs } from '../common/RecordScreen.jsx';
import { formatSku } from '../common/text.js';
import { describeLocation } from '../master-data/zones.js';
import { FreezeCard, MovementCard, ReservationCard, StockRowCard } from './stockCards.jsx';
import { StockFigures } from './StockFigures.jsx';

/** The lists that explain a figure, by tab. */
const BREAKDOWNS = {
  onHand: {
    label: 'On hand',
    path: '/stock',
    params: { inStockOnly: true },
    Card: StockRowCard,
    empty: {
      drawing: 'shelf',
      title: 'Nothing on hand',
      message: 'Stock appears when a delivery is received or opening stock is imported.',
    },
  },
  reserved: {
    label: 'Reserved',
    path: '/stock/reservations',
    Card: ReservationCard,
    empty: {
      drawing: 'orders',
      title: 'Nothing reserved',
      message: 'Releasing a sales order reserves its stock until it is picked.',
    },
  },
  frozen: {
    label: 'Frozen',
    path: '/stock/freezes',
    Card: FreezeCard,
    empty: {
      drawing: 'done',
      title: 'Nothing frozen',
      message: 'A count freezes its stock until it is approved or cancelled.',
    },
  },
  movements: {
    label: 'History',
    path: '/movements',
    Card: MovementCard,
    empty: {
      drawing: 'tasks',
      title: 'No movements yet',
      message: 'Every receipt, put-away, pick and count adjustment is listed here.',
    },
  },
};

function StockBreakdown({ item, location, resource, figures }) {
  const navigation = useNavigation();
  const scope = { itemId: item?.id, locationId: location?.id };
  // One item at one location is a single stock row, which `figures` already shows.
  const isSingleRow = Boolean(item && location);
  const tabNames = Object.keys(BREAKDOWNS).filter(name => !isSingleRow || name !== 'onHand');
  const [tabName, setTabName] = useState(isSingleRow ? 'movements' : 'onHand');
  const { path, params, Card: RowCard, empty } = BREAKDOWNS[tabName];
  const source = usePagedList(path, { ...scope, ...params });
  const isCountable = location
    ? location.active && location.zone === 'storage'
    : item.qtyOnHand > 0;

  function openNewCount() {
    navigation.navigate('NewCount', {
      items: item ? [{ id: item.id, sku: item.sku, name: item.name }] : [],
      locations: location ? [{ id: location.id, code: location.code }] : [],
    });
  }

  return (
    <RecordScreen
      resource={resource}
      title={item?.name ?? location.code}
      bandLeft={item ? formatSku(item) : describeLocation(location)}
      bandRight={item ? (location?.code ?? 'All locations') : location.frozen && 'Frozen'}
      actions={
        isCountable && (
          <IconButton
            icon={ClipboardList}
            label="Count this"
            color="onHeader"
            onPress={openNewCount}
          />
        )
      }
      source={source}
      renderRow={row => <RowCard row={row} scope={scope} />}
      getRowType={() => tabName}
      empty={empty}
    >
      {figures && (
        <Card role="group" aria-label="Totals">
          <StockFigures stock={figures} />
        </Card>
      )}
      <RecordTabs
        options={tabNames.map(name => ({ value: name, label: BREAKDOWNS[name].label }))}
        value={tabName}
        onChange={setTabName}
      />
    </RecordScreen>
  );
}

function toRowFigures([row = { qtyOnHand: 0, qtyReserved: 0, qtyAvailable: 0 }]) {
  return { ...row, qtyFrozen: row.frozen ? row.qtyOnHand : 0 };
}

/** The stock of an item, of a location, or, given both ids, of the item at the location. */
export function StockPage({ itemId, locationId }) {
  const isSingleRow = Boolean(itemId && locationId);
  const item = useResource(itemId ? `/items/${itemId}` : null);
  const location = useResource(locationId ? `/locations/${locationId}` : null);
  const singleRow = useResource(isSingleRow ? '/stock' : null, { itemId, locationId });
  const resources = [itemId && item, locationId && location, isSingleRow && singleRow].filter(
    Boolean,
  );
  const resource = resources.find(({ data }) => !data) ?? resources[resources.length - 1];
  return (
    <RecordLoader resource={resource} title="Stock">
      {() => (
        <StockBreakdown
          item={item.data}
          location={location.data}
          resource={resource}
          figures={isSingleRow ? toRowFigures(singleRow.data.data) : item.data}
        />
      )}
    </RecordLoader>
  );
}
