import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { buildParamsSchema, isIdempotentWrite, requestUuidSchema } from './routeSchemas.js';

const ACCESS_DESCRIPTIONS = {
  public: 'Needs no session.',
  session: 'Needs a session.',
  member: 'Needs an operator or a supervisor of the warehouse.',
  supervisor: 'Needs a supervisor of the warehouse.',
};

const BINARY_CONTENT = { schema: { type: 'string', format: 'binary' } };

const warehouseHeaderSchema = z.object({
  'X-Warehouse-Id': z.guid().optional().describe("Defaults to the caller's first warehouse."),
});

const errorSchema = z
  .object({
    error: z.looseObject({
      code: z.string(),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
    }),
  })
  .meta({ id: 'Error' });

function getBodySchema(route) {
  if (!isIdempotentWrite(route)) {
    return route.body;
  }
  if (route.body instanceof z.ZodObject) {
    return route.body.safeExtend(requestUuidSchema.shape);
  }
  return route.body ? requestUuidSchema.and(route.body) : requestUuidSchema;
}

function describeBody(route) {
  if (route.rawBody) {
    const mediaTypes = route.consumes ?? ['application/octet-stream'];
    const content = Object.fromEntries(mediaTypes.map(type => [type, BINARY_CONTENT]));
    return { required: true, content };
  }
  const schema = getBodySchema(route);
  return schema && { required: true, content: { 'application/json': { schema } } };
}

function describeRoute(route) {
  const isPublic = route.access === 'public';
  const successContent = route.produces
    ? { [route.produces]: BINARY_CONTENT }
    : { 'application/json': { schema: {} } };
  return {
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    summary: route.summary,
    description: ACCESS_DESCRIPTIONS[route.access],
    tags: [route.path.split('/')[1]],
    security: isPublic ? [] : [{ session: [] }],
    request: {
      params: buildParamsSchema(route),
      query: route.query,
      headers: isPublic ? undefined : warehouseHeaderSchema,
      body: describeBody(route),
    },
    responses: {
      200: { description: 'Success', content: successContent },
      default: { description: 'Error', content: { 'application/json': { schema: errorSchema } } },
    },
  };
}

/** Generates the OpenAPI document from the schemas that validate the requests. */
export function createOpenApiDocument(routes, publicUrl) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });
  for (const route of routes) {
    registry.registerPath(describeRoute(route));
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Shelfhand API', version: '1.0.0' },
    servers: [{ url: publicUrl }],
  });
}
