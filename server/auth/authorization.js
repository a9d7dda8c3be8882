import { createForbiddenError, createUnauthenticatedError, HttpError } from '../http/errors.js';
import { findSessionActor, isInWarehouse } from './sessions.js';

/**
 * - public: anyone.
 * - session: a signed-in user, about their own account.
 * - member: an operator or supervisor of the requested warehouse.
 * - supervisor: a supervisor of the requested warehouse.
 */
export const ACCESS_LEVELS = ['public', 'session', 'member', 'supervisor'];

const BEARER_TOKEN = /^Bearer (\S+)$/i;

export function createNoWarehouseError() {
  return new HttpError(403, 'no_warehouse_access', 'No warehouse access; ask your supervisor.');
}

/** Returns the request's actor (null on a public route), or throws unless it has `access`. */
export async function authorizeRequest(db, request, access) {
  if (access === 'public') {
    return null;
  }
  const token = request.headers.authorization?.match(BEARER_TOKEN)?.[1];
  const warehouseId = request.headers['x-warehouse-id'];
  const actor = token && (await findSessionActor(db, token, warehouseId));
  if (!actor) {
    throw createUnauthenticatedError();
  }
  if (access === 'session') {
    return actor;
  }
  if (!isInWarehouse(actor, warehouseId)) {
    throw createNoWarehouseError();
  }
  if (access === 'member' || actor.role === 'supervisor') {
    return actor;
  }
  throw createForbiddenError('Only a supervisor can do that.');
}
