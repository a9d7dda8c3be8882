import { z } from 'zod';

export const requestUuidSchema = z.object({
  uuid: z.guid('uuid: every write needs a UUID, so that it is safe to repeat.'),
});

/** Whether `route` runs inside the idempotent write wrapper. */
export function isIdempotentWrite(route) {
  return route.method !== 'get' && route.transactional !== false;
}

export function listPathParameters(path) {
  return Array.from(path.matchAll(/:(\w+)/g), match => match[1]);
}

/** The schema of all path parameters. One that `route.params` does not declare is a UUID. */
export function buildParamsSchema(route) {
  const defaults = listPathParameters(route.path).map(name => [name, z.guid().toLowerCase()]);
  return z.object({ ...Object.fromEntries(defaults), ...route.params?.shape });
}
