import { MAX_IMPORT_ROWS } from '@shelfhand/domain/imports.js';
import { HttpError } from '../../http/errors.js';

// Counts empty cells too, because a parser allocates them.
const MAX_CELL_COUNT = 20_000_000;

export function createFileError(message) {
  return new HttpError(422, 'unreadable_file', message);
}

export function createSizeError(cause) {
  return new HttpError(413, 'too_large', `${cause} Split it into smaller files.`);
}

export function assertRowCount(rowCount) {
  if (rowCount > MAX_IMPORT_ROWS) {
    throw createSizeError(
      `The file has more than ${MAX_IMPORT_ROWS.toLocaleString('en-GB')} rows.`,
    );
  }
}

export function assertCellCount(cellCount) {
  if (cellCount > MAX_CELL_COUNT) {
    throw createSizeError(`The file spans more than ${MAX_CELL_COUNT / 1e6} million cells.`);
  }
}
