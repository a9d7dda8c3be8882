// What a supervisor can do about a discrepancy besides resolving it with a note.
import { createConflictError } from '../http/errors.js';
import { acceptHandoverRemedy } from './remedies/acceptHandover.js';
import { countShelfRemedy } from './remedies/countShelf.js';
import { pickRestRemedy } from './remedies/pickRest.js';
import { writeOffRemedy } from './remedies/writeOff.js';

const REMEDIES = {
  count: countShelfRemedy,
  'pick-rest': pickRestRemedy,
  'write-off': writeOffRemedy,
  'accept-handover': acceptHandoverRemedy,
};

/** Lists the names of the remedies that apply to `discrepancy`, a result of getDiscrepancy. */
export async function listRemedies(db, discrepancy) {
  const names = [];
  for (const [name, remedy] of Object.entries(REMEDIES)) {
    if (await remedy.isAvailable(db, discrepancy)) {
      names.push(name);
    }
  }
  return names;
}

/** Returns a service that checks and then applies the remedy `name`. */
export function getRemedyService(name) {
  const { isAvailable, applyRemedy, unavailableMessage } = REMEDIES[name];
  return async (db, actor, discrepancy, input) => {
    if (!(await isAvailable(db, discrepancy))) {
      throw createConflictError(unavailableMessage);
    }
    await applyRemedy(db, actor, discrepancy, input);
  };
}
