import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { createRateLimitError } from '../http/errors.js';

const MINUTE = 60;
const QUARTER_HOUR = 15 * MINUTE;
const DAY = 24 * 60 * MINUTE;
const REQUEST_BATCH_SIZE = 100;

function describeWait(seconds) {
  const minutes = Math.ceil(seconds / MINUTE);
  if (minutes > 90) {
    return `${Math.ceil(minutes / 60)} hours`;
  }
  return minutes > 1 ? `${minutes} minutes` : 'a minute';
}

/** Takes one point from `key`, or throws a 429 that starts with `reason`. */
async function consumePoint(limiter, key, reason) {
  try {
    return await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
    const message = `${reason} Try again in ${describeWait(retryAfterSeconds)}.`;
    throw createRateLimitError(message, retryAfterSeconds);
  }
}

function refundPoints(counters) {
  return Promise.all(counters.map(({ limiter, key }) => limiter.reward(key)));
}

/** Takes a point from each counter. A refusal by one costs nothing on the others. */
async function consumeAllOrNone(counters, reason) {
  for (const [index, { limiter, key }] of counters.entries()) {
    try {
      await consumePoint(limiter, key, reason);
    } catch (error) {
      await refundPoints(counters.slice(0, index));
      throw error;
    }
  }
}

/** Returns the rate limits. Their counters are rows, so all servers share them. */
export function createRateLimiters(db, { requestsPerMinute }) {
  function defineLimit(keyPrefix, points, duration) {
    return new RateLimiterPostgres({
      storeClient: db.$client,
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix,
      points,
      duration,
    });
  }

  const codesByEmail = defineLimit('codes-by-email', 5, QUARTER_HOUR);
  const dailyCodesByEmail = defineLimit('daily-codes-by-email', 50, DAY);
  // Lower, so that one remote IP address cannot lock an operator out for a day.
  const dailyCodesByEmailAndIp = defineLimit('daily-codes-by-email-and-ip', 15, DAY);
  // A warehouse shares one IP address: these allow 200 operators five codes each.
  const codesByIp = defineLimit('codes-by-ip', 1000, QUARTER_HOUR);
  const attemptsByIp = defineLimit('attempts-by-ip', 3000, QUARTER_HOUR);
  const requestsByUser = defineLimit('requests-by-user', requestsPerMinute, MINUTE);
  const localRequestsByUser = new RateLimiterMemory({
    points: requestsPerMinute,
    duration: MINUTE,
  });

  function listCodeCounters(email, ip) {
    return [
      { limiter: dailyCodesByEmailAndIp, key: `${email} ${ip}` },
      { limiter: codesByEmail, key: email },
      { limiter: dailyCodesByEmail, key: email },
    ];
  }

  return {
    async consumeCodeRequest(email, ip) {
      await consumePoint(codesByIp, ip, 'Too many codes were requested from this network.');
      const reason = 'Too many codes were requested for this address.';
      await consumeAllOrNone(listCodeCounters(email, ip), reason);
    },

    refundCodeRequest: (email, ip) => refundPoints(listCodeCounters(email, ip)),

    async resetCodeRequests(email, ip) {
      await Promise.all(listCodeCounters(email, ip).map(({ limiter, key }) => limiter.delete(key)));
    },

    async consumeSignInAttempt(ip) {
      await consumePoint(attemptsByIp, ip, 'Too many sign-in attempts from this network.');
    },

    /** Counts in memory and adds to the shared row in batches, to keep a write off each scan. */
    async consumeRequest(userId) {
      const local = await consumePoint(localRequestsByUser, userId, 'Too many requests.');
      if (local.consumedPoints % REQUEST_BATCH_SIZE !== 0) {
        return;
      }
      const shared = await requestsByUser.penalty(userId, REQUEST_BATCH_SIZE);
      if (shared.remainingPoints === 0) {
        // A duration of 0 would block forever.
        await localRequestsByUser.block(userId, Math.max(1, shared.msBeforeNext / 1000));
      }
    },
  };
}
