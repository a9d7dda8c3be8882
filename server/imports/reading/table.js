import { assertRowCount, createFileError } from './fileErrors.js';
import { assertHeaderUsable } from './header.js';

const TOTAL_PATTERN = /^(grand |sub-?)?totals?:?$/i;

export function isBlank(cell) {
  return cell === null || cell === undefined || (typeof cell === 'string' && cell.trim() === '');
}

/** Collects the rows below `header` as `{rowNumber, cells}`, with one cell for each found column. */
export function createTableBuilder(header, kindColumns) {
  assertHeaderUsable(header);
  const { headings, indexesByField } = header;
  const columns = kindColumns
    .filter(column => indexesByField.has(column.field))
    .map(column => {
      const [index] = indexesByField.get(column.field);
      return { ...column, index, fileHeading: headings[index] };
    });
  const rows = [];

  const isRepeatedHeader = cells =>
    columns.every((column, index) => String(cells[index]).trim() === column.fileHeading);

  // A row with any text besides the word is data: Total is also a company's name.
  function isTotalRow(fileCells) {
    const [label, ...figures] = fileCells.filter(cell => !isBlank(cell)).map(String);
    return TOTAL_PATTERN.test(label.trim()) && figures.every(cell => !/\p{L}/u.test(cell));
  }

  function addRow(fileCells, rowIndex, structureFault) {
    const cells = columns.map(column => fileCells[column.index]);
    if (rowIndex <= header.rowIndex || cells.every(isBlank) || isRepeatedHeader(cells)) {
      return;
    }
    const isIncomplete = columns.some((column, index) => column.required && isBlank(cells[index]));
    if (!(isIncomplete && isTotalRow(fileCells))) {
      assertRowCount(rows.push({ rowNumber: rowIndex + 1, cells, structureFault }));
    }
  }

  function buildTable() {
    if (rows.length === 0) {
      throw createFileError('The file has headings but no rows under them.');
    }
    const ignoredHeadings = headings.filter(
      (heading, index) => heading && !columns.some(column => column.index === index),
    );
    return { columns, rows, ignoredHeadings };
  }

  return { addRow, buildTable };
}
