import { formatCount } from '@shelfhand/domain/messages.js';
import { Notice } from '../../../components/Notice.jsx';
import { TASK_TYPE_ICONS } from '../../../components/TaskTypeIcon.jsx';
import { summariseNames } from '../common/text.js';

const MAX_LISTED_PICKS = 5;

export function HeldPicksNotice({ heldPicks }) {
  if (heldPicks.length === 0) {
    return null;
  }
  const names = heldPicks.map(pick => `${pick.ref} (${pick.assigneeName ?? 'unassigned'})`);
  return (
    <Notice
      tone="warning"
      icon={TASK_TYPE_ICONS.pick}
      title={`Holds up ${formatCount(heldPicks.length, 'pick')}`}
    >
      {summariseNames(names, MAX_LISTED_PICKS)}
    </Notice>
  );
}
