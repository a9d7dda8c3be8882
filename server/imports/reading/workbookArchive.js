// Prepares an XLSX archive for read-excel-file, which has no size limit, reads an error such as
// #N/A as an empty cell, and ignores number formats, so it would read 00123 as 123.
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { assertCellCount, createSizeError } from './fileErrors.js';

const MAX_UNPACKED_MEGABYTES = 150;
const ZERO_FORMAT_PATTERN = /^0{2,30}$/;
// A cell's attributes, then its formula if it has one, then its value.
const VALUE_CELL_PATTERN = /<c( [^<>]*)>(?:<f[^<>]*>(?:[^<]*<\/f>)?)?<v>([^<]*)<\/v>/g;
// The address of a row or a cell that has content.
const ADDRESS_PATTERN = / r="([A-Z]*)(\d+)"[^<>/]{0,500}>/g;

/** fflate allocates each entry at its declared size, so a false size cannot exceed the limit. */
function unpackXmlEntries(bytes) {
  let unpackedSize = 0;
  const isXml = entry => /\.(xml|rels)$/.test(entry.name);
  unzipSync(bytes, {
    filter(entry) {
      unpackedSize += isXml(entry) ? Math.max(entry.size, entry.originalSize) : 0;
      return false;
    },
  });
  if (unpackedSize > MAX_UNPACKED_MEGABYTES * 1024 * 1024) {
    throw createSizeError(`The workbook unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB.`);
  }
  return unzipSync(bytes, { filter: isXml });
}

function getAttribute(tag, name) {
  return tag.split(` ${name}="`)[1]?.split('"')[0];
}

/** Lists, by style index, the digit count of a format such as "00000"; 0 for any other format. */
function listPaddedLengths(stylesXml) {
  const formatCodes = new Map(
    (stylesXml.match(/<numFmt [^<>]*>/g) ?? []).map(tag => [
      getAttribute(tag, 'numFmtId'),
      getAttribute(tag, 'formatCode'),
    ]),
  );
  const styleTags = stylesXml.split(/<\/?cellXfs/)[1]?.match(/<xf\b[^<>]*>/g) ?? [];
  return styleTags.map(tag => {
    const formatCode = formatCodes.get(getAttribute(tag, 'numFmtId'));
    return ZERO_FORMAT_PATTERN.test(formatCode) ? formatCode.length : 0;
  });
}

/** Turns error cells and zero-padded numbers into text cells that hold what the sheet displays. */
function preserveDisplayedText(sheetXml, paddedLengths) {
  if (!paddedLengths.some(Boolean) && !sheetXml.includes(' t="e"')) {
    return sheetXml;
  }
  return sheetXml.replace(VALUE_CELL_PATTERN, (cellXml, attributes, value) => {
    const type = getAttribute(attributes, 't') ?? 'n';
    const isInteger = type === 'n' && /^\d+$/.test(value);
    const length = isInteger ? paddedLengths[getAttribute(attributes, 's')] : 0;
    return length || type === 'e'
      ? `<c r="${getAttribute(attributes, 'r')}" t="str"><v>${value.padStart(length, '0')}</v>`
      : cellXml;
  });
}

/** Counts the cells of the rectangle from A1 to the last row and column that have content. */
function countSpannedCells(sheetXml) {
  let rowCount = 0;
  let columnCount = 1;
  for (const [, letters, rowNumber] of sheetXml.matchAll(ADDRESS_PATTERN)) {
    const columnNumber = [...letters].reduce(
      (sum, letter) => sum * 26 + parseInt(letter, 36) - 9,
      0,
    );
    rowCount = Math.max(rowCount, Number(rowNumber));
    columnCount = Math.max(columnCount, columnNumber);
  }
  return rowCount * columnCount;
}

export function prepareArchive(bytes) {
  const entries = unpackXmlEntries(bytes);
  const paddedLengths = listPaddedLengths(strFromU8(entries['xl/styles.xml'] ?? new Uint8Array()));
  let cellCount = 0;
  for (const name of Object.keys(entries).filter(path => path.startsWith('xl/worksheets/'))) {
    const sheetXml = strFromU8(entries[name]);
    cellCount += countSpannedCells(sheetXml);
    assertCellCount(cellCount);
    const preservedXml = preserveDisplayedText(sheetXml, paddedLengths);
    if (preservedXml !== sheetXml) {
      entries[name] = strToU8(preservedXml);
    }
  }
  return zipSync(entries, { level: 0 });
}
