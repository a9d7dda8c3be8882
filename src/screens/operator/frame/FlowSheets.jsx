import { findLine } from '@shelfhand/domain/flows/lines.js';
import { stepTask } from '@shelfhand/domain/flows/step.js';
import { REFUSALS } from '@shelfhand/domain/messages.js';
import { findQuantityFault, formatQuantity } from '@shelfhand/domain/quantities.js';
import { KeypadSheet } from '../quantity/KeypadSheet.jsx';
import { ProblemSheet } from './ProblemSheet.jsx';

/** Keys the total of a scanned line. */
function QuantitySheet({ flow }) {
  const { task, prompt, sheet } = flow;
  const line = findLine(task, sheet.lineId);
  if (!line) {
    return null;
  }
  const item = task.items[line.itemId];

  function findFault(qty) {
    const { verdict } = stepTask(task, { type: 'quantity', lineId: line.id, qty });
    return verdict.result === 'ok' ? null : verdict.message;
  }

  return (
    <KeypadSheet
      title={item.name}
      label="Quantity"
      hint={
        line.qtyTarget === null
          ? 'The total that you counted here.'
          : `The total for this line, of ${formatQuantity(line.qtyTarget)}.`
      }
      unit={item.unit}
      currentValue={prompt.qtyToPlace ?? line.qtyDone}
      findFault={findFault}
      onSubmit={qty => flow.setQuantity(line.id, qty)}
      onClose={flow.closeSheet}
    />
  );
}

/** Asks how much of a measured item the held scan adds. */
function AmountSheet({ flow }) {
  const { scan, item, qtyRemaining } = flow.sheet;
  const shortcut = qtyRemaining > 0 && {
    label: `All ${formatQuantity(qtyRemaining, item.unit)}`,
    value: qtyRemaining,
  };
  return (
    <KeypadSheet
      title={item.name}
      label="Amount"
      hint={shortcut ? `How much? ${formatQuantity(qtyRemaining, item.unit)} to go.` : 'How much?'}
      unit={item.unit}
      submitLabel="Add"
      shortcut={shortcut}
      findFault={qty =>
        qty === 0 ? REFUSALS.zeroQuantity.message : findQuantityFault(qty, item.unit)
      }
      onSubmit={qty => flow.performAction({ type: 'scan', ...scan, qty })}
      onClose={flow.closeSheet}
    />
  );
}

/** The sheets that every flow has. A flow renders its own sheet types itself. */
export function FlowSheets({ flow, onLabelUnreadable }) {
  switch (flow.sheet.type) {
    case 'quantity':
      return <QuantitySheet flow={flow} />;
    case 'amount':
      return <AmountSheet key={flow.sheet.item.id} flow={flow} />;
    case 'problem':
      return <ProblemSheet flow={flow} onLabelUnreadable={onLabelUnreadable} />;
    default:
      return null;
  }
}
