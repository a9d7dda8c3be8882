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

/** Without this, "kg." would be a unit of whole pieces. */
function cleanKeyword(text) {
  return text.normalize('NFKC').replace(/\.$/, '');
}

function parseBoolean(text) {
  const value = BOOLEANS.get(text.toLowerCase());
  return value === undefined ? { message: 'Write yes or no.' } : { value };
}

const TEXT_PARSERS = {
  text: value => ({ value }),
  unit: text => ({ value: cleanKeyword(text) }),
  keyword: text => ({ value: cleanKeyword(text).toLowerCase() }),
  code: value => ({ value }),
  number: parseNumber,
  boolean: parseBoolean,
};

/** Says how a program damaged `text` on its way into the file, or returns null. */
function describeDamage(text, type) {
  if (FORMULA_ERROR_PATTERN.test(text)) {
    return `The spreadsheet shows the error ${text} here instead of a value.`;
  }
  if (type !== 'text' && SCIENTIFIC_PATTERN.test(text)) {
    return `A spreadsheet turned this into scientific notation (${text}), which drops digits. ${RETYPE_ADVICE}`;
  }
  if (text.includes('\ufffd')) {
    return 'A letter here was lost when the file was saved in another encoding.';
  }
  return /\p{Cc}/u.test(text) ? 'This holds a hidden control character. Type it again.' : null;
}

function parseText(rawText, type, numberOptions) {
  if (rawText.length > MAX_CELL_LENGTH) {
    return { message: 'This cell is far too long.' };
  }
  const text = cleanText(rawText);
  if (text === '') {
    return {};
  }
  const message = describeDamage(text, type);
  return message ? { message } : TEXT_PARSERS[type](text, numberOptions);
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
