/** The format of everything stored on the device. Raising it needs a migration of stored queues. */
export const STORAGE_VERSION = 1;

export function buildStorageKey(...segments) {
  return [`v${STORAGE_VERSION}`, ...segments].join('/');
}
