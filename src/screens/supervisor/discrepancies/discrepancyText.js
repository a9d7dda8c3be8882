import { REFUSALS } from '@shelfhand/domain/messages.js';
import { formatItemQuantity } from '@shelfhand/domain/quantities.js';
import { DISCREPANCY_TYPE_LABELS, PROBLEM_REASON_LABELS } from '@shelfhand/domain/vocabulary.js';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Flag from 'lucide-react-native/icons/flag';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { joinParts } from '../common/text.js';

export const DISCREPANCY_APPEARANCES = {
  short: { icon: PackageMinus, tone: 'bad' },
  over: { icon: PackagePlus, tone: 'warning' },
  short_pick: { icon: ShoppingBasket, tone: 'bad' },
  override: { icon: Shuffle, tone: 'info' },
  problem: { icon: Flag, tone: 'warning' },
  conflict: { icon: CloudAlert, tone: 'bad' },
};

/** Rewords the one refusal that addresses the operator as "you". */
export function formatRefusal(message) {
  return message === REFUSALS.reassigned.message
    ? 'Work arrived after the task was taken back.'
    : message;
}

export function formatReason({ type, reason }) {
  if (type === 'conflict') {
    return formatRefusal(reason);
  }
  const isListed = type === 'problem' && Object.keys(PROBLEM_REASON_LABELS).includes(reason);
  return isListed ? PROBLEM_REASON_LABELS[reason] : reason;
}

export function formatDiscrepancyTitle({ type, ref }) {
  return joinParts(DISCREPANCY_TYPE_LABELS[type], ref);
}

/** Formats as "2 × Tea towel", as the item's name if there is no quantity, or null. */
export function formatDiscrepancyGoods(discrepancy) {
  return discrepancy.name && discrepancy.qty
    ? formatItemQuantity(discrepancy.qty, discrepancy)
    : discrepancy.name;
}
