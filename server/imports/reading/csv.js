import { isUtf8 } from 'node:buffer';
import Papa from 'papaparse';
import { assertCellCount, createFileError } from './fileErrors.js';
import { compareHeaders, findHeader, HEADER_SEARCH_ROWS } from './header.js';
import { createTableBuilder, isBlank } from './table.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 200_000;

function decodeText(bytes) {
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw createFileError(
      'The file is not UTF-8 text, so its letters cannot be read reliably. Save it as “CSV UTF-8” or as an Excel workbook (.xlsx).',
    );
  }
  return new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
}

/** Picks the delimiter that yields the best header. Papa's own guess is misled by title rows. */
function findDialect(text, columns) {
  const start = text.slice(0, HEADER_SEARCH_LENGTH);
  return DELIMITERS.map(delimiter => {
    const { data } = Papa.parse(start, { delimiter, preview: HEADER_SEARCH_ROWS });
    return { delimiter, header: findHeader(data, columns) };
  }).sort((left, right) => compareHeaders(left.header, right.header))[0];
}

function countCells(text, delimiter) {
  let cellCount = 0;
  for (let index = 0; index < text.length; index += 1) {
    if (text[index] === delimiter || text[index] === '\n') {
      cellCount += 1;
    }
  }
  return cellCount;
}

export function readCsv(bytes, { columns }) {
  const text = decodeText(bytes);
  if (isBlank(text)) {
    throw createFileError('The file is empty.');
  }
  const { delimiter, header } = findDialect(text, columns);
  const builder = createTableBuilder(header, columns);
  assertCellCount(countCells(text, delimiter));

  const columnCount = header.headings.findLastIndex(Boolean) + 1;
  const overflowFault = `This row has more cells than there are headings. Put quotes round a value that holds “${delimiter}”.`;
  let rowIndex = 0;
  Papa.parse(text, {
    delimiter,
    // Fast mode splits the whole text into lines before the row limit can stop it.
    fastMode: false,
    step({ data: cells, errors }) {
      if (errors.length > 0) {
        throw createFileError(
          `Row ${rowIndex + 1} has a quotation mark (") that is not closed where its cell ends.`,
        );
      }
      const hasOverflow = !cells.slice(columnCount).every(isBlank);
      builder.addRow(cells, rowIndex, hasOverflow ? overflowFault : undefined);
      rowIndex += 1;
    },
  });
  return { ...builder.buildTable(), delimiter };
}
