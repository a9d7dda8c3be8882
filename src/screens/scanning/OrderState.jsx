import { useNavigation } from '@react-navigation/native';
import {
  PURCHASE_ORDER_STATUS_LABELS,
  SALES_ORDER_STATUS_LABELS,
  TASK_STATUS_LABELS,
  TASK_TYPE_LABELS,
} from '@shelfhand/domain/vocabulary.js';
import FileText from 'lucide-react-native/icons/file-text';
import { RecordCard } from '../../components/RecordCard.jsx';
import { Section } from '../../components/Section.jsx';
import { TaskCard } from '../../components/TaskCard.jsx';
import { Text } from '../../components/Text.jsx';
import { useSession } from '../../hooks/useSession.js';

const ORDER_TYPES = {
  sales: { heading: 'Sales order', route: 'SalesOrder', statusLabels: SALES_ORDER_STATUS_LABELS },
  purchase: {
    heading: 'Purchase order',
    route: 'PurchaseOrder',
    statusLabels: PURCHASE_ORDER_STATUS_LABELS,
  },
};
// Every other status of an order or task means that work is under way.
const STATUS_TONES = {
  open: 'warning',
  assigned: 'neutral',
  received: 'good',
  shipped: 'good',
  closed: 'neutral',
  cancelled: 'neutral',
};

function createBadge(status, labels) {
  return { label: labels[status], tone: STATUS_TONES[status] ?? 'info' };
}

/** Shows the orders behind a tote, parcel or reference, with their unfinished tasks. */
export function OrderState({ answer: { orders = [], tasks = [] } }) {
  const navigation = useNavigation();
  const isSupervisor = useSession().role === 'supervisor';
  const taskRoute = isSupervisor ? 'BoardTask' : 'TaskDetail';

  return (
    <>
      {tasks.length > 0 && (
        <Section title={isSupervisor ? 'Work to do' : 'Your task'}>
          {tasks.map(task => (
            <TaskCard
              key={task.id}
              type={task.type}
              title={`${TASK_TYPE_LABELS[task.type]} · ${task.ref}`}
              subtitle={isSupervisor ? task.assigneeName : 'Tap to open'}
              badge={createBadge(task.status, TASK_STATUS_LABELS)}
              onPress={() => navigation.navigate(taskRoute, { taskId: task.id })}
            />
          ))}
        </Section>
      )}
      {orders.map(order => {
        const { heading, route, statusLabels } = ORDER_TYPES[order.type];
        const openOrder = () => navigation.navigate(route, { orderId: order.id });
        return (
          <Section key={order.id} title={heading}>
            <RecordCard
              icon={FileText}
              title={order.ref}
              subtitle={order.partyName}
              badge={createBadge(order.status, statusLabels)}
              onPress={isSupervisor ? openOrder : undefined}
            />
          </Section>
        );
      })}
      {!isSupervisor && orders.length > 0 && tasks.length === 0 && (
        <Text variant="secondary">You have no task for this order.</Text>
      )}
    </>
  );
}
