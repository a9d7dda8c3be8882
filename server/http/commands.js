/**
 * Defines a supervisor's write that changes tasks, reservations or freezes. It holds the
 * exclusive warehouse lock, so no operator action runs beside it and it needs no row locks.
 */
export function defineCommand(route) {
  return { method: 'post', access: 'supervisor', lock: 'exclusive', ...route };
}
