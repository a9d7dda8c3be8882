import { hash } from 'node:crypto';

function sortObjectKeys(_key, value) {
  if (value === null || typeof value !== 'object' || Array.isArray(value)) {
    return value;
  }
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** A digest that is equal for two requests with the same content, whatever their key order. */
export function createFingerprint(warehouseId, method, path, body) {
  const content = JSON.stringify([warehouseId, method.toUpperCase(), path, body], sortObjectKeys);
  return hash('sha256', content, 'base64url');
}
