import { formatCount } from '@shelfhand/domain/messages.js';
import { formatQuantity, subtractQuantities } from '@shelfhand/domain/quantities.js';
import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';
import { Button } from '../../../components/Button.jsx';
import { Footer } from '../../../components/Footer.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { usePagedList } from '../../../hooks/usePagedList.js';
import { useResource } from '../../../hooks/useResource.js';
import { ReleaseSheet } from '../board/ReleaseSheet.jsx';
import { isActiveTask } from '../board/taskText.js';
import { CommandDialog } from '../common/CommandDialog.jsx';
import { FigureCard } from '../common/FigureCard.jsx';
import { RecordLoader } from '../common/RecordScreen.jsx';
import { formatSku } from '../common/text.js';
import { getVarianceBadge, getVarianceFigure } from '../common/variance.js';
import { ORDER_KINDS } from './orderKinds.js';
import { countShortLines } from './orderProgress.js';
import { OrderView } from './OrderView.jsx';
import { StageTracker } from './StageTracker.jsx';

const STAGES = ['receive', 'putaway'];

function PurchaseLineCard({ order, line }) {
  const isSettled = order.status === 'received' || order.status === 'closed';
  const variance = isSettled ? subtractQuantities(line.qtyReceived, line.qtyExpected) : null;
  return (
    <FigureCard
      title={line.name}
      subtitle={formatSku(line)}
      badge={isSettled && getVarianceBadge(variance, 'Complete')}
      figures={[
        { label: 'Expected', value: formatQuantity(line.qtyExpected) },
        { label: 'Received', value: formatQuantity(line.qtyReceived) },
        getVarianceFigure(variance),
      ]}
    />
  );
}

/** `tasks` has the unfinished ones first and then the latest, so the first put-away decides. */
function countCompletedStages(order, tasks) {
  const putaway = tasks.find(task => task.type === 'putaway');
  if (!putaway || order.status === 'receiving') {
    return 0;
  }
  return putaway.status === 'done' ? 2 : 1;
}

function PurchaseOrderView({ resource, tasks }) {
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);
  const order = resource.data;
  const path = `/purchase-orders/${order.id}`;
  const shortLineCount = countShortLines(order);
  const completedCount = countCompletedStages(order, tasks.rows);
  const canRelease = order.status === 'open' || shortLineCount > 0;
  const footer = (order.status === 'open' || order.status === 'received') && (
    <Footer>
      <Button label="Close order" variant="outline" onPress={() => setDialog('close')} />
      {canRelease && (
        <Button
          label={shortLineCount > 0 ? 'Release balance' : 'Release'}
          onPress={() => setDialog('release')}
        />
      )}
    </Footer>
  );

  return (
    <>
      <OrderView
        kind={ORDER_KINDS.purchase}
        resource={resource}
        tasks={tasks}
        renderLine={line => <PurchaseLineCard order={order} line={line} />}
        footer={footer}
      >
        {order.status === 'closed' && completedCount === 0 ? (
          <Notice tone="neutral" icon={Ban}>
            This order was closed with nothing received.
          </Notice>
        ) : (
          <StageTracker
            taskTypes={STAGES}
            completedCount={completedCount}
            isInProgress={tasks.rows.some(isActiveTask)}
          />
        )}
        {shortLineCount > 0 && (
          <Notice tone="warning" title={`${formatCount(shortLineCount, 'line')} came short`}>
            Release the balance when the rest arrives, or close the order.
          </Notice>
        )}
      </OrderView>
      {dialog === 'release' && (
        <ReleaseSheet
          title={`Release ${order.ref}`}
          submitLabel="Release for receiving"
          path={`${path}/release`}
          onClose={closeDialog}
        />
      )}
      {dialog === 'close' && (
        <CommandDialog
          title={`Close ${order.ref}?`}
          message="Nothing more can be received against a closed order. What has arrived stays in stock."
          confirmLabel="Close order"
          path={`${path}/close`}
          successMessage={`${order.ref} closed`}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

export function PurchaseOrderPage({ orderId }) {
  const resource = useResource(`/purchase-orders/${orderId}`);
  const tasks = usePagedList('/tasks', { sourceId: orderId });
  return (
    <RecordLoader resource={resource} title="Purchase order">
      {() => <PurchaseOrderView resource={resource} tasks={tasks} />}
    </RecordLoader>
  );
}

export function PurchaseOrderScreen({ route }) {
  return <PurchaseOrderPage orderId={route.params.orderId} />;
}
