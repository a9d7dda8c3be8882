import { createFileError } from './fileErrors.js';

export const HEADER_SEARCH_ROWS = 50;
const MAX_COLUMNS = 1000;
const MAX_HEADING_LENGTH = 60;
const MAX_LISTED_HEADINGS = 12;

const listFormat = new Intl.ListFormat('en-GB');

/** Keeps letters and digits only, so "Qty. on-hand *" equals "qtyOnHand". */
export function normaliseHeading(heading) {
  return heading
    .normalize('NFKD')
    .toLowerCase()
    .replace('#', 'number')
    .replace(/\((required|optional)\)|[^\p{L}\p{N}]/gu, '');
}

/** Returns the indexes of the `keys` that equal the best name of `column` among them. */
function findColumnIndexes(column, keys) {
  const name = [column.field, ...column.aliases]
    .map(normaliseHeading)
    .find(key => keys.includes(key));
  return name ? keys.flatMap((key, index) => (key === name ? [index] : [])) : [];
}

function matchRow(cells, columns) {
  const headings = cells.map(cell =>
    String(cell ?? '')
      .trim()
      .slice(0, MAX_HEADING_LENGTH),
  );
  const keys = headings.map(normaliseHeading);
  const shortKeys = headings.map(heading => normaliseHeading(heading.replace(/[([].*/s, '')));
  const indexesByField = new Map();
  for (const column of columns) {
    let indexes = findColumnIndexes(column, keys);
    // "Barcode (EAN)" is the barcode, but "Quantity (cases)" is not the quantity.
    if (indexes.length === 0 && column.type !== 'number') {
      indexes = findColumnIndexes(column, shortKeys);
    }
    if (indexes.length > 0 && (!column.dependsOn || indexesByField.has(column.dependsOn))) {
      indexesByField.set(column.field, indexes);
      keys[indexes[0]] = shortKeys[indexes[0]] = null;
    }
  }
  const missingColumns = columns.filter(
    ({ field, required }) => required && !indexesByField.has(field),
  );
  return { headings, indexesByField, missingColumns };
}

/** Sorts headers from the best match to the worst. */
export function compareHeaders(left, right) {
  return (
    left.missingColumns.length - right.missingColumns.length ||
    right.indexesByField.size - left.indexesByField.size
  );
}

/** Finds the row near the top of `rows` that best matches `columns`; titles may precede it. */
export function findHeader(rows, columns) {
  const candidates = rows.length > 0 ? rows.slice(0, HEADER_SEARCH_ROWS) : [[]];
  return candidates
    .map((cells, rowIndex) => ({ ...matchRow(cells.slice(0, MAX_COLUMNS), columns), rowIndex }))
    .sort(compareHeaders)[0];
}

function quoteHeadings(headings) {
  return listFormat.format(headings.slice(0, MAX_LISTED_HEADINGS).map(heading => `“${heading}”`));
}

export function assertHeaderUsable({ headings, indexesByField, missingColumns, rowIndex }) {
  const missing = quoteHeadings(missingColumns.map(column => column.heading));
  if (indexesByField.size === 0) {
    throw createFileError(`The file has no row of headings. It needs the columns ${missing}.`);
  }
  if (missingColumns.length > 0) {
    const noun = missingColumns.length > 1 ? 'columns' : 'column';
    const found = quoteHeadings(headings.filter(Boolean));
    throw createFileError(
      `The file needs the ${noun} ${missing}. Row ${rowIndex + 1} has ${found}.`,
    );
  }
  const duplicate = [...indexesByField.values()].find(indexes => indexes.length > 1);
  if (duplicate) {
    throw createFileError(
      `Two columns are headed “${headings[duplicate[0]]}”. Rename or remove one.`,
    );
  }
}
