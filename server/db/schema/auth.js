import { sql } from 'drizzle-orm';
import { bigint, index, integer, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { defineCreatedAt, defineId, defineTimestamp } from './columns.js';
import { defineUserId } from './people.js';

/** The latest code mailed to each address, whether or not the address has an account. */
export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  salt: text().notNull(),
  codeHash: text().notNull(),
  attemptCount: smallint().notNull(),
  expiresAt: defineTimestamp().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: defineId(),
    userId: defineUserId().notNull(),
    tokenHash: text().notNull().unique('sessions_token_hash'),
    method: text({ enum: ['code', 'passkey'] }).notNull(),
    deviceName: text().notNull(),
    // A supervisor revokes a session for their own warehouse only.
    revokedWarehouseIds: uuid()
      .array()
      .notNull()
      .default(sql`'{}'`),
    createdAt: defineCreatedAt(),
    lastSeenAt: defineTimestamp().notNull().defaultNow(),
    expiresAt: defineTimestamp().notNull(),
  },
  table => [index('sessions_user').on(table.userId, table.createdAt)],
);

export const passkeys = pgTable(
  'passkeys',
  {
    id: defineId(),
    userId: defineUserId().notNull(),
    // Both in base64url.
    credentialId: text().notNull().unique('passkeys_credential_id'),
    publicKey: text().notNull(),
    counter: bigint({ mode: 'number' }).notNull(),
    name: text().notNull(),
    createdAt: defineCreatedAt(),
    lastUsedAt: defineTimestamp(),
  },
  table => [index('passkeys_user').on(table.userId)],
);

export const passkeyChallenges = pgTable('passkey_challenges', {
  challenge: text().primaryKey(),
  // The session that is registering a passkey; null for a sign-in.
  sessionId: uuid(),
  expiresAt: defineTimestamp().notNull(),
});

/** The columns and their order are those that rate-limiter-flexible requires. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
