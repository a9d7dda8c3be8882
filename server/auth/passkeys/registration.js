import { generateRegistrationOptions, verifyRegistrationResponse } from '@simplewebauthn/server';
import {
  decodeAttestationObject,
  isoBase64URL,
  isoUint8Array,
} from '@simplewebauthn/server/helpers';
import { and, desc, eq, sql } from 'drizzle-orm';
import { recordAccountAudit } from '../../audit/record.js';
import { passkeys, sessions } from '../../db/schema/index.js';
import { runTransaction } from '../../db/transaction.js';
import {
  createNotFoundError,
  createRuleError,
  createUnauthenticatedError,
  HttpError,
} from '../../http/errors.js';
import { redeemCode } from '../codes.js';
import {
  buildExpectations,
  CEREMONY_TIMEOUT_MS,
  consumeChallenge,
  getRelyingPartyId,
  storeChallenge,
} from './ceremony.js';

const MAX_PASSKEYS = 20;
// COSE identifiers of EdDSA, ES256 and RS256.
const ALGORITHM_IDS = [-8, -7, -257];

const PUBLIC_COLUMNS = {
  id: passkeys.id,
  name: passkeys.name,
  createdAt: passkeys.createdAt,
  lastUsedAt: passkeys.lastUsedAt,
};

async function getCurrentSession(db, actor) {
  const [session] = await db
    .select({
      deviceName: sessions.deviceName,
      isFresh: sql`${sessions.createdAt} > now() - interval '15 minutes'
        and cardinality(${sessions.revokedWarehouseIds}) = 0`,
    })
    .from(sessions)
    .where(eq(sessions.id, actor.sessionId));
  if (!session) {
    throw createUnauthenticatedError();
  }
  return session;
}

/** A passkey outlives the session, so whoever finds an unlocked phone must not be able to add one. */
async function assertRecentlyAuthenticated(db, services, actor, { code, ip }) {
  if (code) {
    await redeemCode(db, services, { email: actor.email, code, ip }).catch(error => {
      // A 401 would tell the app that its session has ended.
      throw error.status === 401 ? new HttpError(422, error.code, error.message) : error;
    });
  } else if (!(await getCurrentSession(db, actor)).isFresh) {
    throw new HttpError(403, 'code_required', 'Confirm that it is you with an e-mail code.');
  }
}

export async function createRegistrationOptions(db, services, actor, confirmation) {
  const existing = await db
    .select({ id: passkeys.credentialId })
    .from(passkeys)
    .where(eq(passkeys.userId, actor.userId));
  if (existing.length >= MAX_PASSKEYS) {
    throw createRuleError(`You can have ${MAX_PASSKEYS} passkeys. Remove one first.`);
  }
  await assertRecentlyAuthenticated(db, services, actor, confirmation);
  const options = await generateRegistrationOptions({
    rpName: 'Shelfhand',
    rpID: getRelyingPartyId(services.settings),
    userID: isoUint8Array.fromUTF8String(actor.userId),
    userName: actor.email,
    userDisplayName: actor.displayName,
    excludeCredentials: existing,
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    supportedAlgorithmIDs: ALGORITHM_IDS,
    timeout: CEREMONY_TIMEOUT_MS,
  });
  await storeChallenge(db, options.challenge, actor.sessionId);
  return options;
}

async function verifyAttestation(settings, challenge, attestation) {
  const decoded = decodeAttestationObject(
    isoBase64URL.toBuffer(attestation.response.attestationObject),
  );
  // No attestation is requested. Verifying a certificate chain would fetch URLs that it names.
  if (!['none', 'packed'].includes(decoded.get('fmt')) || decoded.get('attStmt').get('x5c')) {
    throw new Error('attestationObject has an unrequested certificate chain');
  }
  return verifyRegistrationResponse({
    ...buildExpectations(settings, challenge),
    response: attestation,
    supportedAlgorithmIDs: ALGORITHM_IDS,
  });
}

export async function registerPasskey(db, { settings, logger }, actor, attestation) {
  const challenge = await consumeChallenge(db, attestation, actor.sessionId);
  if (!challenge) {
    throw createRuleError('That took too long. Try adding the passkey again.');
  }
  const result = await verifyAttestation(settings, challenge, attestation).catch(error =>
    logger.warn({ reason: error.message }, 'passkey registration refused'),
  );
  if (!result?.verified) {
    throw createRuleError('The passkey could not be checked. Try again.');
  }
  const { id: credentialId, publicKey, counter } = result.registrationInfo.credential;
  const { deviceName } = await getCurrentSession(db, actor);

  return runTransaction(db, async tx => {
    const [passkey] = await tx
      .insert(passkeys)
      .values({
        userId: actor.userId,
        name: deviceName,
        credentialId,
        publicKey: isoBase64URL.fromBuffer(publicKey),
        counter,
      })
      .returning(PUBLIC_COLUMNS);
    await recordAccountAudit(tx, actor.userId, {
      action: 'passkey.added',
      subjectId: passkey.id,
      summary: `Added a passkey (${passkey.name})`,
    });
    return passkey;
  });
}

export async function listPasskeys(db, actor) {
  const data = await db
    .select(PUBLIC_COLUMNS)
    .from(passkeys)
    .where(eq(passkeys.userId, actor.userId))
    .orderBy(desc(passkeys.createdAt));
  return { data, next: null };
}

export function removePasskey(db, actor, passkeyId) {
  return runTransaction(db, async tx => {
    const [passkey] = await tx
      .delete(passkeys)
      .where(and(eq(passkeys.id, passkeyId), eq(passkeys.userId, actor.userId)))
      .returning(PUBLIC_COLUMNS);
    if (!passkey) {
      throw createNotFoundError('passkey');
    }
    await recordAccountAudit(tx, actor.userId, {
      action: 'passkey.removed',
      subjectId: passkey.id,
      summary: `Removed a passkey (${passkey.name})`,
    });
  });
}
