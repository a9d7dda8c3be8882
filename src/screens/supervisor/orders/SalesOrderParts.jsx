import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@shelfhand/domain/messages.js';
import { formatQuantity } from '@shelfhand/domain/quantities.js';
import { StyleSheet } from 'react-native';
import { Notice } from '../../../components/Notice.jsx';
import { Section } from '../../../components/Section.jsx';
import { useDates } from '../../../hooks/useDates.js';
import { FactCard } from '../common/FactCard.jsx';
import { FigureCard } from '../common/FigureCard.jsx';
import { formatSku } from '../common/text.js';
import { describeParcels } from '../handovers/ParcelCard.jsx';
import {
  countShortLines,
  getShortageBadge,
  getShortQuantity,
  predictShortQuantity,
} from './orderProgress.js';

export function SalesLineCard({ order, line, index }) {
  const isOpen = order.status === 'open';
  const shortQty = isOpen
    ? predictShortQuantity(order.lines, index, line.qtyAvailable)
    : getShortQuantity(order, line);
  const quantities = isOpen
    ? { Ordered: line.qtyOrdered, Available: line.qtyAvailable }
    : { Ordered: line.qtyOrdered, Picked: line.qtyPicked, Packed: line.qtyPacked };
  return (
    <FigureCard
      title={line.name}
      subtitle={formatSku(line)}
      badge={getShortageBadge(shortQty)}
      figures={Object.entries(quantities).map(([label, qty]) => ({
        label,
        value: formatQuantity(qty),
      }))}
    />
  );
}

/** Says that the order is short, and leads to the order for its balance. */
export function BalanceNotice({ order, onReorder }) {
  const navigation = useNavigation();
  const shortLineCount = countShortLines(order);
  if (shortLineCount === 0) {
    return null;
  }
  const title = `${formatCount(shortLineCount, 'line')} short`;
  if (order.balanceOrderId) {
    const openBalance = () => navigation.push('SalesOrder', { orderId: order.balanceOrderId });
    return (
      <Notice title={title} action={{ label: 'Open the balance order', onPress: openBalance }}>
        The balance has been reordered.
      </Notice>
    );
  }
  if (order.status === 'picked') {
    return (
      <Notice tone="warning" title={title}>
        Once this order is packed, you can reorder the balance.
      </Notice>
    );
  }
  return (
    <Notice
      tone="warning"
      title={title}
      action={{ label: 'Reorder the balance', onPress: onReorder }}
    >
      An order ships once. What is missing can go on a new one.
    </Notice>
  );
}

export function HandoverSummary({ shipment }) {
  const navigation = useNavigation();
  const dates = useDates();
  const { handoverId } = shipment;
  return (
    <FactCard
      facts={{
        Courier: shipment.courierName,
        'Received by': shipment.receiverName,
        'Handed over by': shipment.operatorName,
        Time: dates.formatDateTime(shipment.handedOverAt),
        Shipment: describeParcels(shipment.parcels),
      }}
    >
      <Section
        title="Handover"
        action={{
          label: 'Full record',
          onPress: () => navigation.navigate('HandoverRecord', { handoverId }),
        }}
        style={styles.heading}
      />
    </FactCard>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 0 },
});
