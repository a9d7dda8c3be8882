// Each parser returns `{value}`, `{message, code?}` for a fault, or `{}` for an empty cell.
import { parseNumber, removeRoundingNoise } from './numbers.js';

const MAX_CELL_LENGTH = 2000;
const LARGEST_EXACT_INTEGER = 999_999_999_999_999;
const FORMULA_ERROR_PATTERN =
  /^#(N\/A|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC|ERROR)!|NAME\?|#{3,})$/;
const SCIENTIFIC_PATTERN = /^\d([.,]\d+E\+?|E\+)\d+$/i;
const RETYPE_ADVICE = 'Format the column as Text and enter it again.';
const BOOLEANS = new Map([
  ...['yes', 'y', 'true', '1', 'active'].map(word => [word, true]),
  ...['no', 'n', 'false', '0', 'inactive'].map(word => [word, false]),
]);

/** Removes invisible characters, and the ="007" or '007 that makes a spreadsheet keep text. */
function cleanText(text) {
  return text
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/[^\S ]+/g, ' ')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=\d+$|[=+\-@])/, '')
    .normalize('NFC');
}

function parseCode(text) {
  if (SCIENTIFIC_PATTERN.test(text)) {
    return {
      message: `A spreadsheet turned this code into scientific notation (${text}) and lost its digits. ${RETYPE_ADVICE}`,
    };
  }
  return { value: text };
}

function parseBoolean(text) {
  const value = BOOLEANS.get(text.toLowerCase());
  return value === undefined ? { message: 'Write yes or no.' } : { value };
}

const TEXT_PARSERS = {
  text: value => ({ value }),
  keyword: text => ({ value: text.toLowerCase() }),
  code: parseCode,
  number: parseNumber,
  boolean: parseBoolean,
};

function parseText(rawText, type, numberOptions) {
  if (rawText.length > MAX_CELL_LENGTH) {
    return { message: 'This cell is far too long.' };
  }
  const text = cleanText(rawText);
  if (FORMULA_ERROR_PATTERN.test(text)) {
    return { message: `The spreadsheet shows the error ${text} here instead of a value.` };
  }
  if (text.includes('\ufffd')) {
    return { message: 'A letter here was lost when the file was saved in another encoding.' };
  }
  return text === '' ? {} : TEXT_PARSERS[type](text, numberOptions);
}

function parseNumericCell(number, type) {
  if (type === 'number') {
    return { value: removeRoundingNoise(number) };
  }
  if (Math.abs(number) > LARGEST_EXACT_INTEGER) {
    return { message: `A spreadsheet keeps only 15 digits of a number. ${RETYPE_ADVICE}` };
  }
  return parseText(String(removeRoundingNoise(number)), type);
}

/** Converts a CSV or XLSX `cell` to the column `type`. */
export function parseCell(cell, type, numberOptions) {
  if (cell instanceof Date) {
    return { message: `A spreadsheet turned this into a date. ${RETYPE_ADVICE}` };
  }
  return typeof cell === 'number'
    ? parseNumericCell(cell, type)
    : parseText(String(cell ?? ''), type, numberOptions);
}
