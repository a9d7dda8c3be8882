import { useNavigation } from '@react-navigation/native';
import { Footer } from '../../../components/Footer.jsx';
import { Section } from '../../../components/Section.jsx';
import { useDates } from '../../../hooks/useDates.js';
import { useResource } from '../../../hooks/useResource.js';
import { FactCard } from '../common/FactCard.jsx';
import { RecordLoader, RecordScreen } from '../common/RecordScreen.jsx';
import { joinParts } from '../common/text.js';
import { ManifestButton } from './ManifestButton.jsx';
import { describeParcels, ParcelCard } from './ParcelCard.jsx';

export function HandoverPage({ handoverId }) {
  const navigation = useNavigation();
  const dates = useDates();
  const resource = useResource(`/handovers/${handoverId}`);
  const renderParcel = parcel => (
    <ParcelCard
      parcel={parcel}
      onPress={() => navigation.navigate('SalesOrder', { orderId: parcel.salesOrderId })}
    />
  );
  return (
    <RecordLoader resource={resource} title="Handover">
      {handover => (
        <RecordScreen
          resource={resource}
          title={joinParts('Handover', handover.courierName)}
          bandLeft={dates.formatDate(handover.handedOverAt)}
          bandRight={describeParcels(handover.parcels)}
          footer={
            <Footer>
              <ManifestButton handoverId={handover.id} />
            </Footer>
          }
          rows={handover.parcels}
          getKey={parcel => parcel.label}
          renderRow={renderParcel}
        >
          <FactCard
            facts={{
              Courier: handover.courierName,
              'Received by': handover.receiverName,
              'Handed over by': handover.operatorName,
              'Time recorded': dates.formatDateTime(handover.handedOverAt),
              'Time on the phone': handover.deviceTime && dates.formatDateTime(handover.deviceTime),
            }}
          />
          <Section title="Parcels" />
        </RecordScreen>
      )}
    </RecordLoader>
  );
}

export function HandoverRecordScreen({ route }) {
  return <HandoverPage handoverId={route.params.handoverId} />;
}
