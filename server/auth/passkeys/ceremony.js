// What the two WebAuthn ceremonies, registration and authentication, have in common.
import { decodeClientDataJSON } from '@simplewebauthn/server/helpers';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import { passkeyChallenges } from '../../db/schema/index.js';

export const CEREMONY_TIMEOUT_MS = 5 * 60_000;

export function getRelyingPartyId(settings) {
  return new URL(settings.publicUrl).hostname;
}

/** An Android app's origin is the SHA-256 of its signing certificate. */
function toAndroidOrigin(fingerprint) {
  const digest = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${digest.toString('base64url')}`;
}

export function buildExpectations(settings, challenge) {
  return {
    expectedChallenge: challenge,
    expectedRPID: getRelyingPartyId(settings),
    expectedOrigin: [settings.publicUrl, ...settings.androidCertFingerprints.map(toAndroidOrigin)],
    requireUserVerification: true,
  };
}

/** `sessionId` binds a registration challenge to its session, and is null for a sign-in. */
export async function storeChallenge(db, challenge, sessionId) {
  const expiresAt = sql`now() + make_interval(secs => ${CEREMONY_TIMEOUT_MS / 1000})`;
  await db.insert(passkeyChallenges).values({ challenge, sessionId, expiresAt });
}

function readChallenge(credential) {
  try {
    return z.base64url().parse(decodeClientDataJSON(credential.response.clientDataJSON).challenge);
  } catch {
    return null;
  }
}

/** Deletes and returns the challenge that `credential` answers; null if it is not outstanding. */
export async function consumeChallenge(db, credential, sessionId) {
  const challenge = readChallenge(credential);
  if (!challenge) {
    return null;
  }
  const { rowCount } = await db
    .delete(passkeyChallenges)
    .where(
      and(
        eq(passkeyChallenges.challenge, challenge),
        sessionId
          ? eq(passkeyChallenges.sessionId, sessionId)
          : isNull(passkeyChallenges.sessionId),
        gt(passkeyChallenges.expiresAt, sql`now()`),
      ),
    );
  return rowCount === 1 ? challenge : null;
}
