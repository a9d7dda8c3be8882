import { EXPORT_KINDS } from '@shelfhand/domain/exports.js';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { recordAudit } from '../audit/record.js';
import { EXPORT_DEFINITIONS } from './definitions.js';
import { streamQuery } from './streamQuery.js';

const dateSchema = z.iso
  .date('Must be a date such as 2027-01-31.')
  .refine(text => text >= '1900', 'The year is out of range.')
  .optional();

const periodSchema = z.object({
  from: dateSchema.describe("The first day, in the warehouse's time zone."),
  to: dateSchema.describe('The last day, which is included.'),
});

function matchPeriod(column, { from, to }, timezone) {
  return and(
    from && sql`${column} >= ${from}::date::timestamp at time zone ${timezone}`,
    to && sql`${column} < (${to}::date + 1)::timestamp at time zone ${timezone}`,
  );
}

function buildQuery(db, actor, definition, period) {
  const { table, columns, joins, condition, timeColumn, order } = definition;
  return joins
    .reduce((query, join) => query.leftJoin(...join), db.select(columns).from(table))
    .where(
      and(
        eq(table.warehouseId, actor.warehouseId),
        condition,
        matchPeriod(timeColumn, period, actor.timezone),
      ),
    )
    .orderBy(...order);
}

export const exportRoutes = Object.entries(EXPORT_KINDS).map(([kind, { label, isDated }]) => ({
  method: 'get',
  path: `/exports/${kind}`,
  summary: `Export ${label.toLowerCase()} as CSV`,
  access: 'supervisor',
  query: isDated ? periodSchema : undefined,
  produces: 'text/csv',
  async handle({ db, actor, query: period, response, services }) {
    const definition = EXPORT_DEFINITIONS[kind](actor);
    await recordAudit(db, actor, {
      action: 'export.requested',
      summary: `Exported ${label.toLowerCase()}`,
    });
    await streamQuery(services.settings.databaseUrl, response, {
      query: buildQuery(db, actor, definition, period),
      headings: Object.keys(definition.columns),
      fileName: `${kind}.csv`,
    });
  },
}));
