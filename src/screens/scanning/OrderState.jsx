import { useNavigation } from '@react-navigation/native';
import {
  PURCHASE_ORDER_STATUS_LABELS,
  SALES_ORDER_STATUS_LABELS,
  TASK_STATUS_LABELS,
  TASK_TYPE_LABELS,
} from '@shelfhand/domain/vocabulary.js';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import { Icon } from '../../components/Icon.jsx';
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
// Every other status means that work is under way.
const STATUS_TONES = {
  open: 'warning',
  received: 'good',
  shipped: 'good',
  closed: 'neutral',
  cancelled: 'neutral',
};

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
              subtitle={[TASK_STATUS_LABELS[task.status], isSupervisor && task.assigneeName]
                .filter(Boolean)
                .join(' · ')}
              trailing={<Icon icon={ChevronRight} size={20} color="muted" />}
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
              badge={{
                label: statusLabels[order.status],
                tone: STATUS_TONES[order.status] ?? 'info',
              }}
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
