/** The verdict for a code that means nothing, outside any task. Each call gives a new object. */
export function createUnknownVerdict() {
  return { result: 'unknown', message: 'Code not recognised.' };
}
