import { countFlow } from './count.js';
import { handoverFlow } from './handover.js';
import { packFlow } from './pack.js';
import { pickFlow } from './pick.js';
import { putawayFlow } from './putaway.js';
import { receiveFlow } from './receive.js';

/** The rules of each task type. A flow without an `apply…` function does not take that action. */
export const FLOWS = {
  receive: receiveFlow,
  putaway: putawayFlow,
  pick: pickFlow,
  pack: packFlow,
  handover: handoverFlow,
  count: countFlow,
};
