import { HttpError } from '../http/errors.js';

const MAX_LISTED_FAULTS = 200;
const MAX_VALUE_LENGTH = 60;

/** Returns a spreadsheet's name for the column at the zero-based `index`: A, B, … Z, AA. */
function getColumnLetter(index) {
  const prefix = index < 26 ? '' : getColumnLetter(Math.floor(index / 26) - 1);
  return prefix + String.fromCharCode(65 + (index % 26));
}

function formatValue(value) {
  const text =
    value instanceof Date
      ? value.toLocaleDateString('en-GB', { timeZone: 'UTC' })
      : String(value ?? '');
  return text.slice(0, MAX_VALUE_LENGTH);
}

/** Collects what is wrong with a file whose found columns are `columns`. */
export function createFaultList(columns) {
  const faults = [];
  const rowNumbers = new Set();
  let faultCount = 0;

  return {
    /** `field` is null for a fault of the whole row. */
    add({ rowNumber, values }, field, message, code = 'invalid_value') {
      faultCount += 1;
      rowNumbers.add(rowNumber);
      if (faults.length < MAX_LISTED_FAULTS) {
        const column = columns.find(candidate => candidate.field === field);
        faults.push({
          row: rowNumber,
          column: column?.fileHeading ?? null,
          cell: column ? getColumnLetter(column.index) + rowNumber : null,
          value: formatValue(values[field]),
          code,
          message,
        });
      }
    },

    has: record => rowNumbers.has(record.rowNumber),

    assertEmpty() {
      if (faultCount === 0) {
        return;
      }
      faults.sort((left, right) => left.row - right.row);
      const [{ row, column, message }] = faults;
      const position = column ? `Row ${row}, ${column}` : `Row ${row}`;
      const others = faultCount > 1 ? ` This is the first of ${faultCount} faults.` : '';
      const summary = `Nothing was imported. ${position}: ${message}${others}`;
      throw new HttpError(422, 'invalid_rows', summary, { faultCount, faults });
    },
  };
}
