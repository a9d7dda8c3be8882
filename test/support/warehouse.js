import { randomBytes } from 'node:crypto';
import { createWarehouse, findOrCreateUser } from '../../server/auth/accounts.js';
import { createSession, findActor } from '../../server/auth/sessions.js';
import { memberships } from '../../server/db/schema/index.js';
import { createApiClient } from './client.js';

export function createUniqueEmail(prefix) {
  return `${prefix}-${randomBytes(4).toString('hex')}@example.com`;
}

/** Starts a session for `userId` without the mail exchange, and returns a client that uses it. */
export async function createTestSession(
  server,
  { userId, warehouseId, deviceName = 'Zebra TC52' },
) {
  const session = { userId, deviceName, method: 'code', durationHours: 12 };
  const { token } = await createSession(server.db, session);
  const actor = await findActor(server.db, token, warehouseId);
  return {
    id: userId,
    email: actor.email,
    displayName: actor.displayName,
    warehouseId,
    token,
    actor,
    ...createApiClient(server.url, { token, warehouseId }),
  };
}

/** Creates an empty warehouse with one supervisor and one operator, both signed in. */
export async function createTestWarehouse(
  server,
  { name = 'Northgate DC', timezone = 'Europe/London' } = {},
) {
  const { warehouseId, userId: supervisorId } = await createWarehouse(server.db, {
    name,
    timezone,
    supervisorEmail: createUniqueEmail('supervisor'),
    supervisorName: 'Sara Lindqvist',
  });
  let userCount = 1;

  async function addUser(role, { email = createUniqueEmail(role), displayName } = {}) {
    userCount += 1;
    const membership = { warehouseId, role, displayName: displayName ?? `Colleague ${userCount}` };
    const userId = await findOrCreateUser(server.db, email);
    await server.db.insert(memberships).values({ ...membership, userId });
    return createTestSession(server, { userId, warehouseId });
  }

  return {
    id: warehouseId,
    name,
    timezone,
    supervisor: await createTestSession(server, { userId: supervisorId, warehouseId }),
    operator: await addUser('operator', { displayName: 'Omar Haddad' }),
    addUser,
  };
}
