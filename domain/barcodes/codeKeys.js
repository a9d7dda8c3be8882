/**
 * A code is compared by its key. Every form of one GTIN has the same key, its 14 digits; any other
 * code's key is its text in upper case, so a warehouse's own leading zeros count.
 */
import { findEmbeddedGtin, GROUP_SEPARATOR, parseElementString } from './gs1.js';
import { listGtins } from './gtin.js';

/** The longest scan that is read. A Digital Link with every common attribute is under 300. */
export const MAX_SCAN_LENGTH = 512;

// An ISO/IEC 15424 symbology identifier, such as `]C1` or `]E0`.
const SYMBOLOGY_PREFIX_PATTERN = /^\][A-Za-z][0-9A-Za-z](?=.)/;
// EAN-13 or UPC followed by the 2- or 5-digit add-on of a magazine or book.
const ADD_ON_PATTERN = /^\]E3(\d{13})(?:\d{2}|\d{5})$/;
// Control characters other than the group separator, unpaired surrogates, and U+FFFD.
// eslint-disable-next-line no-control-regex
const BINARY_PATTERN = /[\u0000-\u001c\u001e\u001f\u007f-\u009f\ud800-\udfff\ufffd]/u;
const NON_ASCII_PATTERN = /[^ -~]/;

/** Removes what a scanner puts around the data: white space, symbology identifier, leading FNC1. */
function stripFraming(rawScan) {
  const text = rawScan.trim().replace(SYMBOLOGY_PREFIX_PATTERN, '');
  return (text.startsWith(GROUP_SEPARATOR) ? text.slice(1) : text).trim();
}

function removeSeparators(text) {
  return text.split(GROUP_SEPARATOR).join('');
}

function foldText(text) {
  const upperCase = text.toUpperCase();
  return NON_ASCII_PATTERN.test(text) ? removeSeparators(upperCase).normalize('NFC') : upperCase;
}

function isReadable(rawScan) {
  return (
    typeof rawScan === 'string' &&
    rawScan.length <= MAX_SCAN_LENGTH &&
    !BINARY_PATTERN.test(rawScan.trim())
  );
}

/** Returns the unbracketed form of a typed element string such as `(00)3952…`, or ''. */
function removeBrackets(text) {
  const fields = text.startsWith('(') ? parseElementString(text) : [];
  return fields.map(field => field.ai + field.raw).join('');
}

/** Returns the key under which `storedCode` is registered. Two codes clash if their keys are equal. */
export function getCodeKey(storedCode) {
  const text = stripFraming(storedCode);
  return listGtins(text)[0] ?? foldText(text);
}

/**
 * Lists the keys that `rawScan` can stand for; the first one that is registered wins. The code as
 * stored comes first, so a warehouse's own code is never read as GS1. The list is empty for an
 * empty, oversized or binary scan.
 */
export function getScanKeys(rawScan) {
  if (!isReadable(rawScan)) {
    return [];
  }
  const text = ADD_ON_PATTERN.exec(rawScan)?.[1] ?? stripFraming(rawScan);
  const gtins = listGtins(text);
  if (gtins.length > 0) {
    return gtins;
  }
  return [foldText(text), foldText(removeBrackets(text)), findEmbeddedGtin(text)].filter(Boolean);
}

/** Returns the printable data of `rawScan`, to show or to store as a label; '' if it has none. */
export function getScanText(rawScan) {
  return isReadable(rawScan) ? removeSeparators(stripFraming(rawScan)) : '';
}

/** Returns the code to store as an item's barcode: of a GS1 label, the GTIN without lot or date. */
export function getProductCode(rawScan) {
  if (!isReadable(rawScan)) {
    return '';
  }
  return findEmbeddedGtin(stripFraming(rawScan)) ?? getScanText(rawScan);
}
