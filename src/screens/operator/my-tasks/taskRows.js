function createHeadingRow(title, hasRefresh = false) {
  return { kind: 'heading', id: title, title, hasRefresh };
}

function createRows(kind, records) {
  return records.map(record => ({ kind, id: `${kind}/${record.id}`, record }));
}

function listSection(heading, rows) {
  return rows.length > 0 ? [heading, ...rows] : [];
}

/** Flattens the `tasks` of the tile `filter` into heading and task rows for one list. */
export function listTaskRows(filter, tasks) {
  if (filter === 'doneToday') {
    return listSection(createHeadingRow('Finished today', true), createRows('done', tasks));
  }
  const rows = createRows('task', tasks);
  if (filter === 'dueSoon') {
    return listSection(createHeadingRow('Due within the hour', true), rows);
  }
  return [
    ...listSection(createHeadingRow('Up next', true), rows.slice(0, 1)),
    ...listSection(createHeadingRow('Then'), rows.slice(1)),
  ];
}
