import Papa from 'papaparse';

// Excel reads a CSV file as UTF-8 only if it starts with one.
const BYTE_ORDER_MARK = '\ufeff';
// Papa's default pattern misses leading spaces, full-width signs and cells of several lines.
const FORMULA_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

/** Text that a spreadsheet would run as a formula gets a leading apostrophe. Numbers do not. */
export function formatCsvRows(rows) {
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

export function formatCsvHeader(headings) {
  return BYTE_ORDER_MARK + formatCsvRows([headings]);
}
