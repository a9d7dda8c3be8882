import { isStorableText } from '@shelfhand/domain/schemas/fields.js';
import { z } from 'zod';
import { HttpError } from './errors.js';

const MAX_REPORTED_FIELDS = 50;
const { localeError } = z.locales.en();

/** Names the field in Zod's default messages. A schema's own message takes precedence. */
function describeIssue(issue) {
  return issue.path?.length ? `${issue.path.join('.')}: ${localeError(issue)}` : undefined;
}

function createInputError(status, issues) {
  const fields = new Map();
  for (const { path, message } of issues.slice(0, MAX_REPORTED_FIELDS)) {
    const name = path.join('.');
    if (name && !fields.has(name)) {
      fields.set(name, message);
    }
  }
  return new HttpError(status, 'invalid_input', issues[0].message, {
    fields: Object.fromEntries(fields),
  });
}

/** Returns the path of the first string that PostgreSQL cannot store, or null. */
function findBinaryText(value) {
  if (typeof value === 'string') {
    return isStorableText(value) ? null : [];
  }
  if (value !== null && typeof value === 'object') {
    for (const [key, child] of Object.entries(value)) {
      const path = findBinaryText(child);
      if (path) {
        return [key, ...path];
      }
    }
  }
  return null;
}

/** Returns `input` as parsed by `schema`, or throws an HttpError that lists the invalid fields. */
export function parseInput(schema, input, { status = 422, acceptsBinaryText = false } = {}) {
  const result = schema.safeParse(input, { error: describeIssue });
  if (!result.success) {
    throw createInputError(status, result.error.issues);
  }
  const path = acceptsBinaryText ? null : findBinaryText(result.data);
  if (path) {
    const message = 'The text has a character that cannot be saved. Type it again.';
    throw createInputError(status, [{ path, message }]);
  }
  return result.data;
}
