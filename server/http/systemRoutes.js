import { sql } from 'drizzle-orm';

export const systemRoutes = [
  {
    method: 'get',
    path: '/health',
    summary: 'Check that the server and its database answer',
    access: 'public',
    async handle({ db }) {
      await db.execute(sql`select 1`);
      return { status: 'ok', service: 'shelfhand' };
    },
  },
  {
    method: 'get',
    path: '/openapi.json',
    summary: 'Get this OpenAPI document',
    access: 'public',
    handle: ({ services }) => services.getOpenApiDocument(),
  },
];
