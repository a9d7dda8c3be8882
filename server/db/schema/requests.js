import { json, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { defineCreatedAt } from './columns.js';

/** The first answer to each write, replayed when the same user repeats its uuid. */
export const requests = pgTable(
  'requests',
  {
    userId: uuid().notNull(),
    uuid: uuid().notNull(),
    fingerprint: text().notNull(),
    status: smallint().notNull(),
    body: json(),
    createdAt: defineCreatedAt(),
  },
  table => [primaryKey({ name: 'requests_pkey', columns: [table.userId, table.uuid] })],
);
