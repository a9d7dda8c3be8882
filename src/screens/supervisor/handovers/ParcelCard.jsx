import { formatCount } from '@shelfhand/domain/messages.js';
import { formatQuantity, sumQuantities } from '@shelfhand/domain/quantities.js';
import Package from 'lucide-react-native/icons/package';
import { RecordCard } from '../../../components/RecordCard.jsx';
import { Text } from '../../../components/Text.jsx';
import { joinParts } from '../common/text.js';

/** Formats as "3 parcels · 7.5 kg". */
export function describeParcels(parcels) {
  const weightKg = sumQuantities(parcels.map(parcel => parcel.weightKg));
  return joinParts(formatCount(parcels.length, 'parcel'), formatQuantity(weightKg, 'kg'));
}

export function ParcelCard({ parcel, ...props }) {
  return (
    <RecordCard
      icon={Package}
      tone="pack"
      title={parcel.label}
      subtitle={joinParts(parcel.orderRef, parcel.customerName)}
      trailing={<Text variant="strong">{formatQuantity(parcel.weightKg, 'kg')}</Text>}
      {...props}
    />
  );
}
