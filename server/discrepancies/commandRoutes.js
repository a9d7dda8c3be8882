import { resolutionSchema, writeOffSchema } from '@shelfhand/domain/schemas/discrepancies.js';
import { taskOptionsSchema } from '@shelfhand/domain/schemas/tasks.js';
import { defineCommand } from '../http/commands.js';
import { getDiscrepancy } from './queries.js';
import { getRemedyService } from './remedies.js';
import { resolveDiscrepancy } from './resolution.js';

function defineDiscrepancyCommand({ name, service = getRemedyService(name), ...route }) {
  return defineCommand({
    ...route,
    path: `/discrepancies/:id/${name}`,
    async handle({ db, actor, params, body }) {
      await service(db, actor, await getDiscrepancy(db, actor, params.id), body);
      return getDiscrepancy(db, actor, params.id);
    },
  });
}

export const discrepancyCommandRoutes = [
  {
    name: 'resolve',
    summary: 'Resolve a discrepancy with a note',
    body: resolutionSchema,
    service: resolveDiscrepancy,
  },
  { name: 'count', summary: "Open a count of a discrepancy's location", body: taskOptionsSchema },
  { name: 'pick-rest', summary: 'Pick what was short from another shelf', body: taskOptionsSchema },
  { name: 'write-off', summary: 'Write off goods broken at packing', body: writeOffSchema },
  { name: 'accept-handover', summary: 'Accept a handover that was refused' },
].map(defineDiscrepancyCommand);
