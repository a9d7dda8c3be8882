import { isReusableToteKey } from '../codeEntries.js';
import { getScanKeys } from './codeKeys.js';

/** Returns the code entry of `rawScan`, given `findCode(key)`. An unregistered `TOTE-` is empty. */
export function resolveCode(rawScan, findCode) {
  const keys = getScanKeys(rawScan);
  for (const key of keys) {
    const entry = findCode(key);
    if (entry) {
      return entry;
    }
  }
  const emptyToteKey = keys.find(isReusableToteKey);
  return emptyToteKey && { kind: 'tote', id: null, code: emptyToteKey, orderRef: null };
}
