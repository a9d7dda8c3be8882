import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { IconButton } from '../../../components/IconButton.jsx';
import { AssignTasksSheet } from '../board/AssignTasksSheet.jsx';
import { BoardTaskCard } from '../board/BoardTaskCard.jsx';
import { RecordScreen, RecordTabs } from '../common/RecordScreen.jsx';
import { ParcelCard } from '../handovers/ParcelCard.jsx';
import { getOrderBadge } from './orderProgress.js';

/** The frame of both kinds of order page: `children` above tabs for lines, tasks and parcels. */
export function OrderView({ kind, resource, tasks, renderLine, footer, children }) {
  const navigation = useNavigation();
  const [tab, setTab] = useState('lines');
  const [taskToAssign, setTaskToAssign] = useState(null);
  const order = resource.data;
  const parcels = order.shipment?.parcels ?? [];

  const tabs = [
    { value: 'lines', label: 'Lines', count: order.lines.length },
    { value: 'tasks', label: 'Tasks', count: tasks.rows.length },
    ...(parcels.length > 0 ? [{ value: 'parcels', label: 'Parcels', count: parcels.length }] : []),
  ];
  const listPropsByTab = {
    lines: { rows: order.lines, renderRow: renderLine },
    tasks: {
      source: tasks,
      renderRow: task => (
        <BoardTaskCard
          task={task}
          onPress={() => navigation.navigate('BoardTask', { taskId: task.id })}
          onAssign={() => setTaskToAssign(task)}
        />
      ),
      empty: { drawing: 'tasks', message: 'This order has not been released.' },
    },
    parcels: {
      rows: parcels,
      getKey: parcel => parcel.label,
      renderRow: parcel => <ParcelCard parcel={parcel} />,
    },
  };
  const editOrder = () => navigation.navigate('OrderForm', { kind: kind.name, orderId: order.id });

  return (
    <>
      <RecordScreen
        resource={resource}
        title={order.ref}
        bandLeft={order[kind.partyField]}
        bandRight={getOrderBadge(kind, order).label}
        actions={
          order.status === 'open' && (
            <IconButton icon={Pencil} label="Edit order" color="onHeader" onPress={editOrder} />
          )
        }
        footer={footer}
        {...listPropsByTab[tab]}
      >
        {children}
        <RecordTabs options={tabs} value={tab} onChange={setTab} />
      </RecordScreen>
      {taskToAssign && (
        <AssignTasksSheet tasks={[taskToAssign]} onClose={() => setTaskToAssign(null)} />
      )}
    </>
  );
}
