// A sample request is `{method, path, ids, query, body, headers?}`.

/** Sends `request`. The `status` of a /sync answer is the highest among its results. */
export async function sendRequest(client, { method, path, ids, query, body, headers }) {
  const remainingIds = [...ids];
  const pathname = path.replace(/:\w+/g, () => encodeURIComponent(remainingIds.shift()));
  const url = `${pathname}?${new URLSearchParams(query)}`;
  const response = await client.request(method, url, body, headers);
  const resultStatuses = response.body.results?.map(result => result.status) ?? [];
  return { ...response, status: Math.max(response.status, ...resultStatuses) };
}

/** Lists `{keys, value}` for everything nested in `value`, containers included. */
export function listNestedValues(value, parentKeys = []) {
  if (value === null || typeof value !== 'object' || Buffer.isBuffer(value)) {
    return [];
  }
  return Object.entries(value).flatMap(([key, child]) => {
    const keys = [...parentKeys, key];
    return [{ keys, value: child }, ...listNestedValues(child, keys)];
  });
}

export function getNestedValue(container, keys) {
  return keys.reduce((value, key) => value[key], container);
}

/** Returns a copy of `container` with `value` at the path `keys`. */
export function replaceNestedValue(container, [key, ...remainingKeys], value) {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] =
    remainingKeys.length > 0 ? replaceNestedValue(copy[key], remainingKeys, value) : value;
  return copy;
}
