import { resolveScan } from '@shelfhand/domain/flows/scans.js';
import { formatItemQuantity } from '@shelfhand/domain/quantities.js';
import { SUGGESTED_REASONS } from '@shelfhand/domain/vocabulary.js';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Notice } from '../../../components/Notice.jsx';
import { useFindCode } from '../../../hooks/useFindCode.js';
import { createReasonOptions, formatReason } from '../frame/reasons.js';
import { ReasonSheet } from '../frame/ReasonSheet.jsx';

const REASON_OPTIONS = createReasonOptions(SUGGESTED_REASONS.putawayOverride);

/** Repeats the refused location scan with a reason. */
export function OverrideSheet({ flow }) {
  const findCode = useFindCode();
  const { task, sheet } = flow;
  const { line, item, location, qtyToPlace } = flow.prompt;
  if (sheet?.type !== 'override' || sheet.lineId !== line?.id) {
    return null;
  }
  const { scanAction } = sheet;
  const { code } = resolveScan(task, scanAction.code, findCode) ?? scanAction;
  return (
    <ReasonSheet
      flow={flow}
      draftField={`override/${line.id}`}
      title="Override the location"
      options={REASON_OPTIONS}
      submitLabel="Place here"
      onSubmit={answer =>
        flow.performAction({ ...scanAction, overrideReason: formatReason(answer) })
      }
    >
      <Notice tone="warning" icon={MapPin} title={`${code} instead of ${location.code}`}>
        {formatItemQuantity(qtyToPlace, item)}. Your supervisor will see the reason.
      </Notice>
    </ReasonSheet>
  );
}
