import { and, eq, or } from 'drizzle-orm';
import { selectMemberName } from '../db/relatedRows.js';
import { counts, discrepancies, items, locations, tasks } from '../db/schema/index.js';
import { matchJoinedRow, matchSearch } from '../db/search.js';
import { createNotFoundError } from '../http/errors.js';
import { fetchPage, sortNewestFirst } from '../http/paging.js';
import { matchFilter } from '../http/records.js';
import { listRemedies } from './remedies.js';

const SEARCHED_JOINS = [
  { table: tasks, foreignKey: discrepancies.taskId, columns: [tasks.ref, tasks.partyName] },
  { table: items, foreignKey: discrepancies.itemId, columns: [items.sku, items.name] },
];

async function matchDiscrepancySearch(db, warehouseId, text) {
  const conditions = SEARCHED_JOINS.map(({ columns, ...join }) =>
    matchJoinedRow(db, warehouseId, { ...join, condition: matchSearch(text, columns) }),
  );
  return or(...(await Promise.all(conditions)));
}

function getDiscrepancyFields(warehouseId) {
  return {
    id: discrepancies.id,
    warehouseId: discrepancies.warehouseId,
    type: discrepancies.type,
    taskId: discrepancies.taskId,
    taskType: tasks.type,
    sourceId: tasks.sourceId,
    ref: tasks.ref,
    partyName: tasks.partyName,
    lineId: discrepancies.lineId,
    itemId: discrepancies.itemId,
    sku: items.sku,
    name: items.name,
    unit: items.unit,
    locationId: discrepancies.locationId,
    locationCode: locations.code,
    qty: discrepancies.qty,
    reason: discrepancies.reason,
    details: discrepancies.details,
    reportedBy: discrepancies.reportedBy,
    reportedByName: selectMemberName(warehouseId, discrepancies.reportedBy),
    createdAt: discrepancies.createdAt,
    resolved: discrepancies.resolved,
    note: discrepancies.note,
    resolvedByName: selectMemberName(warehouseId, discrepancies.resolvedBy),
    resolvedAt: discrepancies.resolvedAt,
  };
}

export async function listDiscrepancies(db, { warehouseId }, query) {
  const searchCondition = query.q
    ? await matchDiscrepancySearch(db, warehouseId, query.q)
    : undefined;
  return fetchPage(query, sortNewestFirst(discrepancies), page =>
    db
      .select({ ...getDiscrepancyFields(warehouseId), cursor: page.cursor })
      .from(discrepancies)
      .innerJoin(tasks, eq(tasks.id, discrepancies.taskId))
      .leftJoin(items, eq(items.id, discrepancies.itemId))
      .leftJoin(locations, eq(locations.id, discrepancies.locationId))
      .where(
        and(
          eq(discrepancies.warehouseId, warehouseId),
          query.id && eq(discrepancies.id, query.id),
          query.type && eq(discrepancies.type, query.type),
          query.taskId && eq(discrepancies.taskId, query.taskId),
          matchFilter(discrepancies.resolved, query.resolved),
          searchCondition,
          page.condition,
        ),
      ),
  );
}

export async function getDiscrepancy(db, actor, discrepancyId) {
  const { data } = await listDiscrepancies(db, actor, { id: discrepancyId });
  const [discrepancy] = data;
  if (!discrepancy) {
    throw createNotFoundError('discrepancy');
  }
  return { ...discrepancy, remedies: await listRemedies(db, discrepancy) };
}

/** Counts what waits for a supervisor's decision. */
export async function countPendingDecisions(db, { warehouseId }) {
  const [openCount, reviewCount] = await Promise.all([
    db.$count(
      discrepancies,
      and(eq(discrepancies.warehouseId, warehouseId), eq(discrepancies.resolved, false)),
    ),
    db.$count(counts, and(eq(counts.warehouseId, warehouseId), eq(counts.status, 'review'))),
  ]);
  return { openCount, reviewCount };
}
