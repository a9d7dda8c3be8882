// What a finished task means for its order or count, and which task follows it.
import { submitCount } from '../counts/review.js';
import { completePick } from '../orders/picking.js';
import { completeReceive } from '../orders/receiving.js';
import { completeHandover } from '../shipments/handover.js';
import { completePack } from '../shipments/packing.js';

const COMPLETERS = {
  receive: completeReceive,
  pick: completePick,
  pack: completePack,
  handover: completeHandover,
  count: submitCount,
};

/** Call it after `task` and its stock movements are stored. A put-away needs nothing more. */
export async function completeTask(db, actor, task, finishAction) {
  await COMPLETERS[task.type]?.(db, actor, task, finishAction);
}
