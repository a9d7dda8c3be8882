import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
} from '@simplewebauthn/server';
import { isoBase64URL } from '@simplewebauthn/server/helpers';
import { eq, sql } from 'drizzle-orm';
import { passkeys } from '../../db/schema/index.js';
import { HttpError } from '../../http/errors.js';
import {
  buildExpectations,
  CEREMONY_TIMEOUT_MS,
  consumeChallenge,
  getRelyingPartyId,
  storeChallenge,
} from './ceremony.js';

function createRefusalError() {
  const message = 'That passkey was not accepted. Try again, or sign in with an e-mail code.';
  return new HttpError(401, 'passkey_refused', message);
}

/** The options name no credential, so they reveal nothing about any account. */
export async function createAuthenticationOptions(db, { settings }) {
  const options = await generateAuthenticationOptions({
    rpID: getRelyingPartyId(settings),
    userVerification: 'required',
    timeout: CEREMONY_TIMEOUT_MS,
  });
  await storeChallenge(db, options.challenge, null);
  return options;
}

/** Returns the id of the user whose passkey signed `assertion`, or throws a 401. */
export async function verifyAssertion(db, { settings, logger }, assertion) {
  const challenge = await consumeChallenge(db, assertion, null);
  const [passkey] = await db.select().from(passkeys).where(eq(passkeys.credentialId, assertion.id));
  if (!challenge || !passkey) {
    throw createRefusalError();
  }
  const result = await verifyAuthenticationResponse({
    ...buildExpectations(settings, challenge),
    response: assertion,
    credential: {
      id: passkey.credentialId,
      publicKey: isoBase64URL.toBuffer(passkey.publicKey),
      counter: passkey.counter,
    },
  }).catch(error => logger.warn({ reason: error.message }, 'passkey assertion refused'));
  if (!result?.verified) {
    throw createRefusalError();
  }
  await db
    .update(passkeys)
    .set({ counter: result.authenticationInfo.newCounter, lastUsedAt: sql`now()` })
    .where(eq(passkeys.id, passkey.id));
  return passkey.userId;
}
