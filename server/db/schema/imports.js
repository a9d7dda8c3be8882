import { integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

/** How far each running import has come, so that any server process can report it. */
export const importProgress = pgTable(
  'import_progress',
  {
    userId: uuid().notNull(),
    uuid: uuid().notNull(),
    // 'checking' or 'saving'.
    stage: text().notNull(),
    doneCount: integer().notNull(),
    totalCount: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.uuid] })],
);
