import { formatItemQuantity } from '@shelfhand/domain/quantities.js';
import { memo } from 'react';
import { Notice } from '../../../components/Notice.jsx';

/** What was ordered but is not in the tote, so that the packer does not look for it. */
export const ShortageNotice = memo(function ShortageNotice({ shortages }) {
  if (shortages.length === 0) {
    return null;
  }
  return (
    <Notice tone="warning" title="This order ships short of">
      {shortages.map(shortage => formatItemQuantity(shortage.qty, shortage)).join('\n')}
    </Notice>
  );
});
