import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@shelfhand/domain/messages.js';
import { formatQuantity, isMeasuredUnit } from '@shelfhand/domain/quantities.js';
import { ROLE_LABELS, ZONE_LABELS } from '@shelfhand/domain/vocabulary.js';
import Barcode from 'lucide-react-native/icons/barcode';
import Boxes from 'lucide-react-native/icons/boxes';
import { Card } from '../../../components/Card.jsx';
import { MenuGroup } from '../../../components/MenuGroup.jsx';
import { MenuRow } from '../../../components/MenuRow.jsx';
import { Section } from '../../../components/Section.jsx';
import { useDates } from '../../../hooks/useDates.js';
import { UserSessions } from '../../security/UserSessions.jsx';
import { FactCard } from '../common/FactCard.jsx';
import { joinParts } from '../common/text.js';
import { StockFigures } from '../stock/StockFigures.jsx';
import { ZONE_DESCRIPTIONS, ZONE_ICONS } from './zones.js';

export function ItemDetails({ record: item }) {
  const navigation = useNavigation();
  const barcodes = [{ code: item.barcode, packQty: 1 }, ...item.barcodes];
  return (
    <>
      <FactCard facts={{ Name: item.name, SKU: item.sku, Unit: item.unit }} />
      <MenuGroup title="Barcodes">
        {barcodes.map(({ code, packQty }, index) => (
          <MenuRow
            key={index}
            icon={packQty === 1 ? Barcode : Boxes}
            label={code}
            description={describeScan(item, packQty)}
          />
        ))}
      </MenuGroup>
      <Section
        title="Stock"
        action={{
          label: 'Where it is',
          onPress: () => navigation.push('Stock', { itemId: item.id }),
        }}
      >
        <Card>
          <StockFigures stock={item} />
        </Card>
      </Section>
    </>
  );
}

function describeScan({ unit }, packQty) {
  if (packQty !== 1) {
    return `Pack of ${formatQuantity(packQty, isMeasuredUnit(unit) ? unit : undefined)}`;
  }
  return isMeasuredUnit(unit) ? 'A scan asks for the amount' : 'Single';
}

export function LocationDetails({ record: location }) {
  const navigation = useNavigation();
  const { id, code, barcode, zone, pickSeq, itemCount, frozen } = location;
  return (
    <>
      <FactCard facts={{ Code: code, Barcode: barcode, 'Pick sequence': String(pickSeq) }} />
      <MenuGroup>
        <MenuRow
          {...ZONE_ICONS[zone]}
          label={`${ZONE_LABELS[zone]} zone`}
          description={ZONE_DESCRIPTIONS[zone]}
        />
        <MenuRow
          icon={Boxes}
          label="Stock here"
          description={joinParts(
            itemCount > 0 ? formatCount(itemCount, 'item') : 'Empty',
            frozen && 'frozen for counting',
          )}
          onPress={() => navigation.push('Stock', { locationId: id })}
        />
      </MenuGroup>
    </>
  );
}

export function CourierDetails({ record: courier }) {
  const dates = useDates();
  return <FactCard facts={{ Name: courier.name, Added: dates.formatDate(courier.createdAt) }} />;
}

export function UserDetails({ record: user }) {
  return (
    <>
      <FactCard
        facts={{
          'E-mail': user.email,
          Role: ROLE_LABELS[user.role],
          'Open tasks': user.role === 'operator' && String(user.openTaskCount),
        }}
      />
      {user.active && <UserSessions userId={user.id} />}
    </>
  );
}
