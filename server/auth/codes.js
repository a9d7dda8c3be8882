import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@shelfhand/domain/signIn.js';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { recordAccountAudit } from '../audit/record.js';
import { signInCodes } from '../db/schema/index.js';
import { HttpError } from '../http/errors.js';
import { buildSignInMail } from '../mail/signInMail.js';
import { findUserId } from './accounts.js';

const MAX_ATTEMPTS = 5;
const SALT_BYTES = 16;
const HASH_BYTES = 32;
// Trying every code against a leaked hash takes hours of CPU time; the code lasts minutes.
const SCRYPT_OPTIONS = { cost: 4096 };

async function hashCode(code, salt) {
  const digest = await promisify(scrypt)(code, salt, HASH_BYTES, SCRYPT_OPTIONS);
  return digest.toString('hex');
}

function createExpiredCodeError(message = 'That code is no longer valid. Ask for a new one.') {
  return new HttpError(401, 'code_expired', message);
}

async function storeCode(db, email, code) {
  const salt = randomBytes(SALT_BYTES).toString('hex');
  const values = {
    salt,
    codeHash: await hashCode(code, salt),
    attemptCount: 0,
    expiresAt: sql`now() + make_interval(mins => ${CODE_LIFETIME_MINUTES})`,
  };
  await db
    .insert(signInCodes)
    .values({ email, ...values })
    .onConflictDoUpdate({ target: signInCodes.email, set: values });
}

/**
 * Mails a code that replaces any earlier one for `email`. Accounts are never read here, so neither
 * the answer nor its timing reveals whether the address has one.
 */
export async function sendCode(db, { mailer, limiters, logger }, { email, ip }) {
  await limiters.consumeCodeRequest(email, ip);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await storeCode(db, email, code);
  try {
    await mailer.sendMail(buildSignInMail(email, code));
  } catch (error) {
    logger.error({ err: error }, 'sign-in mail not sent: check SMTP_URL');
    await limiters.refundCodeRequest(email);
    throw new HttpError(
      503,
      'mail_unavailable',
      'The e-mail could not be sent. Check the address and try again, or tell your supervisor.',
    );
  }
}

/** Counts the attempt before the comparison, so concurrent guesses cannot exceed MAX_ATTEMPTS. */
async function claimAttempt(db, email) {
  const [row] = await db
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.email, email),
        lt(signInCodes.attemptCount, MAX_ATTEMPTS),
        gt(signInCodes.expiresAt, sql`now()`),
      ),
    )
    .returning();
  return row;
}

async function recordExhaustedCode(db, email) {
  const userId = await findUserId(db, email);
  if (userId) {
    await recordAccountAudit(db, userId, {
      action: 'session.refused',
      summary: `Sign-in refused after ${MAX_ATTEMPTS} wrong codes`,
    });
  }
}

/** Uses up the code mailed to `email`, or throws a 401. */
export async function redeemCode(db, { limiters }, { email, code, ip }) {
  const stored = await claimAttempt(db, email);
  if (!stored) {
    throw createExpiredCodeError();
  }
  const codeHash = await hashCode(code, stored.salt);
  if (!timingSafeEqual(Buffer.from(codeHash), Buffer.from(stored.codeHash))) {
    if (stored.attemptCount < MAX_ATTEMPTS) {
      throw new HttpError(401, 'wrong_code', 'That code is not right. Check the latest e-mail.');
    }
    await recordExhaustedCode(db, email);
    throw createExpiredCodeError('Too many wrong codes. Ask for a new one.');
  }
  // Of concurrent requests with the right code, only one deletes the row.
  const { rowCount } = await db
    .delete(signInCodes)
    .where(and(eq(signInCodes.email, email), eq(signInCodes.salt, stored.salt)));
  if (rowCount === 0) {
    throw createExpiredCodeError();
  }
  await limiters.resetCodeRequests(email, ip);
}
