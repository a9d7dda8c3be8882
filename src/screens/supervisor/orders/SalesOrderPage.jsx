import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';
import { Button } from '../../../components/Button.jsx';
import { Footer } from '../../../components/Footer.jsx';
import { PrintLabelsSheet } from '../../../components/labels/PrintLabelsSheet.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { usePagedList } from '../../../hooks/usePagedList.js';
import { useResource } from '../../../hooks/useResource.js';
import { ReleaseSheet } from '../board/ReleaseSheet.jsx';
import { CommandDialog } from '../common/CommandDialog.jsx';
import { RecordLoader } from '../common/RecordScreen.jsx';
import { usePolling } from '../common/usePolling.js';
import { ManifestButton } from '../handovers/ManifestButton.jsx';
import { ORDER_KINDS } from './orderKinds.js';
import { OrderView } from './OrderView.jsx';
import { BalanceNotice, HandoverSummary, SalesLineCard } from './SalesOrderParts.jsx';
import { StageTracker } from './StageTracker.jsx';

const STAGES = ['pick', 'pack', 'handover'];
const COMPLETED_STAGE_COUNTS = { open: 0, picking: 0, picked: 1, packed: 2, shipped: 3 };

function SalesOrderFooter({ order, onOpenDialog }) {
  if (order.status === 'shipped') {
    return (
      <Footer>
        <ManifestButton handoverId={order.shipment.handoverId} />
      </Footer>
    );
  }
  return (
    <Footer>
      <Button label="Cancel order" variant="dangerOutline" onPress={() => onOpenDialog('cancel')} />
      {order.status === 'open' ? (
        <Button label="Release" onPress={() => onOpenDialog('release')} />
      ) : (
        <Button
          label={order.shipment ? 'Parcel labels' : 'Tote label'}
          variant="outline"
          onPress={() => onOpenDialog('labels')}
        />
      )}
    </Footer>
  );
}

function SalesOrderDialog({ name, order, onClose }) {
  const path = `/sales-orders/${order.id}`;
  switch (name) {
    case 'release':
      return (
        <ReleaseSheet
          title={`Release ${order.ref}`}
          submitLabel="Release for picking"
          path={`${path}/release`}
          onClose={onClose}
        />
      );
    case 'labels':
      return (
        <PrintLabelsSheet
          visible
          request={{ kind: order.shipment ? 'parcels' : 'order-tote', salesOrderId: order.id }}
          onClose={onClose}
        />
      );
    case 'reorder':
      return (
        <CommandDialog
          title="Reorder the balance?"
          message={`What ${order.ref} is short of becomes a new, open order for ${order.customerName}.`}
          confirmLabel="Create order"
          path={`${path}/reorder`}
          successMessage="Balance order created"
          onClose={onClose}
        />
      );
    case 'cancel':
      return (
        <CommandDialog
          destructive
          title={`Cancel ${order.ref}?`}
          message={
            order.status === 'open'
              ? 'A cancelled order cannot be released or edited.'
              : 'Its tasks are cancelled and its parcel labels stop working. Picked goods go to staging with a put-away task.'
          }
          cancelLabel="Keep order"
          confirmLabel="Cancel order"
          path={`${path}/cancel`}
          successMessage={`${order.ref} cancelled`}
          onClose={onClose}
        />
      );
    default:
      return null;
  }
}

export function SalesOrderPage({ orderId }) {
  const resource = useResource(`/sales-orders/${orderId}`);
  const tasks = usePagedList('/tasks', { sourceId: orderId });
  const [dialog, setDialog] = useState(null);
  usePolling(tasks.rows.some(task => task.status === 'in_progress'));
  return (
    <RecordLoader resource={resource} title="Sales order">
      {order => (
        <>
          <OrderView
            kind={ORDER_KINDS.sales}
            resource={resource}
            tasks={tasks}
            renderLine={(line, index) => <SalesLineCard order={order} line={line} index={index} />}
            footer={
              order.status !== 'cancelled' && (
                <SalesOrderFooter order={order} onOpenDialog={setDialog} />
              )
            }
          >
            {order.status === 'cancelled' ? (
              <Notice tone="neutral" icon={Ban}>
                This order was cancelled.
              </Notice>
            ) : (
              <StageTracker
                taskTypes={STAGES}
                completedCount={COMPLETED_STAGE_COUNTS[order.status]}
                isInProgress={order.status !== 'open'}
              />
            )}
            <BalanceNotice order={order} onReorder={() => setDialog('reorder')} />
            {order.shipment?.handoverId && <HandoverSummary shipment={order.shipment} />}
          </OrderView>
          <SalesOrderDialog name={dialog} order={order} onClose={() => setDialog(null)} />
        </>
      )}
    </RecordLoader>
  );
}

export function SalesOrderScreen({ route }) {
  return <SalesOrderPage orderId={route.params.orderId} />;
}
