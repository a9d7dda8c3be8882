import { formatItemQuantity } from '@shelfhand/domain/quantities.js';
import { Notice } from '../../../components/Notice.jsx';
import { createReasonOptions, formatReason } from './reasons.js';
import { ReasonSheet } from './ReasonSheet.jsx';

/** Reports the current line of a pick or put-away as short. */
export function ShortSheet({ flow, title, message, reasons }) {
  const { line, item, qtyShort } = flow.prompt;
  if (flow.sheet?.type !== 'short' || flow.sheet.lineId !== line?.id) {
    return null;
  }
  return (
    <ReasonSheet
      flow={flow}
      draftField={`short/${line.id}`}
      title={title}
      options={createReasonOptions(reasons)}
      submitLabel="Report short"
      onSubmit={answer =>
        flow.performAction({ type: 'short', lineId: line.id, reason: formatReason(answer) })
      }
    >
      <Notice tone="warning" title={`Short by ${formatItemQuantity(qtyShort, item)}`}>
        {message}
      </Notice>
    </ReasonSheet>
  );
}
