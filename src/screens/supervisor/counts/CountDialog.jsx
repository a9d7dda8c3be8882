import { formatCount } from '@shelfhand/domain/messages.js';
import { AssignTasksSheet } from '../board/AssignTasksSheet.jsx';
import { FollowUpTaskSheet } from '../board/FollowUpTaskSheet.jsx';
import { CommandDialog } from '../common/CommandDialog.jsx';
import { listDifferingLines } from './countText.js';

function describeApproval(count) {
  const differingCount = listDifferingLines(count).length;
  if (differingCount === 0) {
    return 'Nothing differs, so stock stays as it is and is unfrozen.';
  }
  const pickWarning =
    count.heldPicks.length > 0
      ? ' If too little is left for the waiting picks, the least urgent are cut short.'
      : '';
  return `Stock is set to the counted quantity on ${formatCount(differingCount, 'line')} and unfrozen.${pickWarning}`;
}

export function CountDialog({ name, count, onClose }) {
  const path = `/counts/${count.id}`;
  switch (name) {
    case 'approve':
      return (
        <CommandDialog
          title={`Approve ${count.ref}?`}
          message={describeApproval(count)}
          confirmLabel="Approve"
          path={`${path}/approve`}
          successMessage={`${count.ref} approved`}
          onClose={onClose}
        />
      );
    case 'recount':
      return (
        <FollowUpTaskSheet
          title={`Recount ${count.ref}`}
          message="This round’s figures are kept and the stock stays frozen. Choose another operator for a second opinion."
          submitLabel="Start recount"
          path={`${path}/recount`}
          assigneeId={count.assigneeId}
          heldPicks={count.heldPicks}
          successMessage={`Round ${count.round + 1} of ${count.ref} opened`}
          onClose={onClose}
        />
      );
    case 'assign': {
      const task = {
        id: count.taskId,
        type: 'count',
        sourceId: count.id,
        ref: count.ref,
        assigneeId: count.assigneeId,
      };
      return <AssignTasksSheet tasks={[task]} onClose={onClose} />;
    }
    case 'cancel':
      return (
        <CommandDialog
          destructive
          title={`Cancel ${count.ref}?`}
          message="Its stock is unfrozen and stays as it is. Submitted figures are kept on record."
          cancelLabel="Keep count"
          confirmLabel="Cancel count"
          path={`${path}/cancel`}
          successMessage={`${count.ref} cancelled`}
          onClose={onClose}
        />
      );
    default:
      return null;
  }
}
