import { ilike, or } from 'drizzle-orm';

/** Escapes the characters that LIKE treats as wildcards. */
export function escapeLike(text) {
  return text.replace(/[\\%_]/g, '\\$&');
}

/** The condition that any of `columns` contains `text`; undefined if `text` is empty. */
export function matchSearch(text, columns) {
  if (!text) {
    return undefined;
  }
  const pattern = `%${escapeLike(text)}%`;
  return or(...columns.map(column => ilike(column, pattern)));
}
