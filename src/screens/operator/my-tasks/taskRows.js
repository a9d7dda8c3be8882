const LATER_HEADING_ROW = { kind: 'heading', id: 'heading', title: 'Then' };

/** Returns the list rows for the `tasks` of the tile `filter`. */
export function listTaskRows(filter, tasks) {
  const kind = filter === 'doneToday' ? 'done' : 'task';
  const rows = tasks.map(task => ({ kind, id: task.id, task }));
  return filter === 'toDo' && rows.length > 1
    ? [rows[0], LATER_HEADING_ROW, ...rows.slice(1)]
    : rows;
}
