import Bowser from 'bowser';
import { recordAccountAudit } from '../audit/record.js';
import { runTransaction } from '../db/transaction.js';
import { findUserId, getAccount } from './accounts.js';
import { createNoWarehouseError } from './authorization.js';
import { redeemCode } from './codes.js';
import { verifyAssertion } from './passkeys/authentication.js';
import { createSession } from './sessions.js';

export const MAX_DEVICE_NAME_LENGTH = 80;
const MAX_USER_AGENT_LENGTH = 400;
const METHOD_LABELS = { code: 'an e-mail code', passkey: 'a passkey' };

/** Returns a name such as "Chrome on Android". */
export function describeUserAgent(userAgent) {
  const { browser, os } = Bowser.parse(userAgent?.slice(0, MAX_USER_AGENT_LENGTH) || 'unknown');
  const name = [browser.name, os.name].filter(Boolean).join(' on ');
  return name.slice(0, MAX_DEVICE_NAME_LENGTH) || 'Unknown device';
}

async function authenticateUser(db, services, { email, code, passkey, ip }) {
  if (passkey) {
    return { method: 'passkey', userId: await verifyAssertion(db, services, passkey) };
  }
  await redeemCode(db, services, { email, code, ip });
  return { method: 'code', userId: await findUserId(db, email) };
}

/** Verifies `credentials`, either `{email, code, ip}` or `{passkey}`, and starts a session. */
export async function signIn(db, services, credentials, deviceName) {
  const { method, userId } = await authenticateUser(db, services, credentials);
  const account = userId && (await getAccount(db, userId));
  if (!account) {
    throw createNoWarehouseError();
  }
  return runTransaction(db, async tx => {
    const durationHours = services.settings.sessionHours;
    const session = await createSession(tx, { userId, method, deviceName, durationHours });
    await recordAccountAudit(tx, userId, {
      action: 'session.started',
      subjectId: session.id,
      summary: `Signed in with ${METHOD_LABELS[method]} (${deviceName})`,
    });
    return { token: session.token, expiresAt: session.expiresAt, ...account };
  });
}
