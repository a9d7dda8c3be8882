const LOCATION_FIELDS = {
  putaway: 'toLocationId',
  pick: 'fromLocationId',
  count: 'fromLocationId',
};

/** Returns the shelf that the operator walks to for `line`, or undefined if the flow has none. */
export function getLineLocation(task, line) {
  const field = LOCATION_FIELDS[task.type];
  return field && task.locations[line[field]];
}
