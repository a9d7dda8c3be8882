import { UNKNOWN_CODE_MESSAGE } from '@shelfhand/domain/messages.js';

/** The verdict for a code that means nothing, outside any task. Each call gives a new object. */
export function createUnknownVerdict() {
  return { result: 'unknown', title: 'Unknown code', message: UNKNOWN_CODE_MESSAGE };
}
