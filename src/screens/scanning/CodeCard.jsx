import { formatCount } from '@shelfhand/domain/messages.js';
import { formatQuantity } from '@shelfhand/domain/quantities.js';
import { SHIPMENT_STATUS_LABELS, ZONE_LABELS } from '@shelfhand/domain/vocabulary.js';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Tag from 'lucide-react-native/icons/tag';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge.jsx';
import { Card } from '../../components/Card.jsx';
import { IconTile } from '../../components/IconTile.jsx';
import { Row } from '../../components/Row.jsx';
import { Text } from '../../components/Text.jsx';
import { useDates } from '../../hooks/useDates.js';

const PARCEL_TONES = { packed: 'info', handed_over: 'good', cancelled: 'bad' };

function describeItem({ name, sku, unit, packQty = 1 }) {
  const packNote = packQty !== 1 && `This barcode counts as ${formatQuantity(packQty, unit)}`;
  return { icon: Tag, tone: 'receive', label: 'Item', title: name, notes: [sku, packNote] };
}

function describeLocation({ code, zone }) {
  return {
    icon: MapPin,
    tone: 'putaway',
    label: 'Location',
    title: code,
    notes: [ZONE_LABELS[zone]],
  };
}

function describeTote({ code, orderRef }) {
  const notes = [orderRef ? `For order ${orderRef}` : 'Empty and free to use'];
  return { icon: ShoppingBasket, tone: 'pick', label: 'Tote', title: code, notes };
}

function describeParcel({ code, orderRef, status, shipment }, dates) {
  const { parcelCount, courierName, receiverName, handedOverAt } = shipment ?? {};
  return {
    icon: Package,
    tone: 'pack',
    label: 'Parcel',
    title: code,
    badge: { label: SHIPMENT_STATUS_LABELS[status], tone: PARCEL_TONES[status] },
    notes: [
      `Order ${orderRef}${parcelCount ? ` · ${formatCount(parcelCount, 'parcel')}` : ''}`,
      handedOverAt && `Taken by ${receiverName}, ${courierName}`,
      handedOverAt && dates.formatDateTime(handedOverAt),
    ],
  };
}

const DESCRIBERS = {
  item: describeItem,
  location: describeLocation,
  tote: describeTote,
  parcel: describeParcel,
};

/** Says what a code is, large enough to read at arm's length. */
export function CodeCard({ answer }) {
  const dates = useDates();
  const { icon, tone, label, title, badge, notes } = DESCRIBERS[answer.kind](answer, dates);
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile icon={icon} tone={tone} />
        <View style={styles.textColumn}>
          <Row justify="space-between" wrap>
            <Text variant="label">{label}</Text>
            {badge && <Badge {...badge} />}
            {answer.active === false && <Badge label="Deactivated" tone="warning" />}
          </Row>
          <Text role="heading" variant="headline" color="heading">
            {title}
          </Text>
          {notes.filter(Boolean).map(note => (
            <Text key={note} variant="secondary">
              {note}
            </Text>
          ))}
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  textColumn: { flex: 1, gap: 2 },
});
