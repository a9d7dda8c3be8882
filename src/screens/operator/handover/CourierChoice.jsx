import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Truck from 'lucide-react-native/icons/truck';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { RecordCard } from '../../../components/RecordCard.jsx';

export function CourierChoice({ couriers, onChoose }) {
  if (couriers.length === 0) {
    return (
      <EmptyState
        drawing="truck"
        title="No couriers yet"
        message="Ask your supervisor to add the courier. It appears here at once."
      />
    );
  }
  return couriers.map(courier => (
    <RecordCard
      key={courier.id}
      icon={Truck}
      tone="handover"
      title={courier.name}
      trailing={<Icon icon={ChevronRight} color="muted" />}
      onPress={() => onChoose(courier.id)}
    />
  ));
}
