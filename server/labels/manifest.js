import { createForbiddenError } from '../http/errors.js';
import { getHandover } from '../shipments/handoverQueries.js';

const TIME_FORMAT = {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  hour: '2-digit',
  minute: '2-digit',
  timeZoneName: 'short',
};

/** Loads what a manifest shows. An operator may read only a handover that they made. */
export async function loadManifest(db, actor, handoverId) {
  const handover = await getHandover(db, actor, handoverId);
  if (actor.role !== 'supervisor' && handover.operatorId !== actor.userId) {
    throw createForbiddenError('You can print the manifest only for your own handovers.');
  }
  const options = { ...TIME_FORMAT, timeZone: actor.timezone };
  return {
    ...handover,
    serverTime: handover.handedOverAt.toLocaleString('en-GB', options),
    deviceTime: handover.deviceTime?.toLocaleString('en-GB', options),
  };
}
