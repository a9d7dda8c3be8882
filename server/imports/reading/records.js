import { parseCell } from './cells.js';
import { readCsv } from './csv.js';
import { createFileError } from './fileErrors.js';
import { readWorkbook } from './workbook.js';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

function hasSignature(bytes, signature) {
  return signature.every((byte, index) => bytes[index] === byte);
}

/** Reads a CSV or XLSX file to `{columns, rows, ignoredHeadings, sheetName?, delimiter?}`. */
export async function readTable(bytes, kind) {
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    throw createFileError(
      'This is an old .xls workbook, or one with a password. Save it as .xlsx without a password.',
    );
  }
  return hasSignature(bytes, ZIP_SIGNATURE) ? readWorkbook(bytes, kind) : readCsv(bytes, kind);
}

/** Programs that separate cells with commas write decimal points, unless a number shows otherwise. */
function isPointLikely({ delimiter, columns, rows }) {
  const hasComma = (column, index) =>
    column.type === 'number' && rows.some(row => row.cells[index]?.includes(','));
  return delimiter === ',' && !columns.some(hasComma);
}

/** Converts each row to `{rowNumber, values}`. A row with a faulty cell goes to `faults` instead. */
export function parseRecords(table, faults, decimalMark) {
  const numberOptions = { decimalMark, prefersPoint: isPointLikely(table) };
  return table.rows.flatMap(({ rowNumber, cells, structureFault }) => {
    const record = { rowNumber, values: {} };
    if (structureFault) {
      faults.add(record, null, structureFault);
      return [];
    }
    table.columns.forEach(({ field, type }, index) => {
      const { value, message, code } = parseCell(cells[index], type, numberOptions);
      if (message) {
        faults.add({ rowNumber, values: { [field]: cells[index] } }, field, message, code);
      } else if (value !== undefined) {
        record.values[field] = value;
      }
    });
    return faults.has(record) ? [] : [record];
  });
}
