import { AUDIT_CATEGORIES } from '@shelfhand/domain/audit.js';
import { idSchema } from '@shelfhand/domain/schemas/fields.js';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { z } from 'zod';
import { auditEvents } from '../db/schema/index.js';
import { matchSearch } from '../db/search.js';
import { fetchPage, pageQuerySchema } from '../http/paging.js';

function listAuditEvents(db, actor, query) {
  return fetchPage(query, [[auditEvents.id, 'desc']], page =>
    db
      .select({ ...getTableColumns(auditEvents), cursor: page.cursor })
      .from(auditEvents)
      .where(
        and(
          eq(auditEvents.warehouseId, actor.warehouseId),
          query.category && eq(auditEvents.category, query.category),
          query.userId && eq(auditEvents.userId, query.userId),
          matchSearch(query.q, [auditEvents.summary, auditEvents.actorName]),
          page.condition,
        ),
      ),
  );
}

export const auditRoutes = [
  {
    method: 'get',
    path: '/audit-events',
    summary: 'List the audit trail, newest first',
    access: 'supervisor',
    query: pageQuerySchema.extend({
      category: z.enum(Object.keys(AUDIT_CATEGORIES)).optional(),
      userId: idSchema.optional(),
    }),
    handle: ({ db, actor, query }) => listAuditEvents(db, actor, query),
  },
];
