import { parseBarcode } from 'gs1-barcode-parser-mod';
import { listGtins } from './gtin.js';

/** ASCII 29, which ends a variable-length field of a GS1 element string. */
export const GROUP_SEPARATOR = '\u001d';

// The shortest element string that identifies anything is AI 01 with its 14 digits.
const ELEMENT_STRING_PATTERN = /^\(?\d\d.{14}/;
const DIGITAL_LINK_PATTERN = /^https?:\/\/[^?#]+?\/(?:01|gtin)\/(\d{8}|\d{12,14})(?:[/?#]|$)/i;
const GTIN_IDENTIFIER = '01';

/** Splits a plain or bracketed element string into `{ai, raw}` fields; `[]` if `text` is not one. */
export function parseElementString(text) {
  if (!ELEMENT_STRING_PATTERN.test(text)) {
    return [];
  }
  try {
    return parseBarcode(text).parsedCodeItems;
  } catch {
    // The parser throws for any text that is not a sequence of application identifiers.
    return [];
  }
}

/** Returns the 14-digit GTIN in a GS1 element string or Digital Link, or null if it has none. */
export function findEmbeddedGtin(text) {
  const digits =
    DIGITAL_LINK_PATTERN.exec(text)?.[1] ??
    parseElementString(text).find(field => field.ai === GTIN_IDENTIFIER)?.raw;
  return listGtins(digits ?? '')[0] ?? null;
}
