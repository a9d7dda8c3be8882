const GTIN_LENGTH = 14;
const GTIN_PATTERN = /^(?:\d{8}|\d{12,14})$/;

/** Returns the GS1 modulo-10 check digit that follows `digits`. */
export function computeCheckDigit(digits) {
  let sum = 0;
  for (let index = 0; index < digits.length; index += 1) {
    const weight = (digits.length - index) % 2 === 1 ? 3 : 1;
    sum += weight * Number(digits[index]);
  }
  return String((10 - (sum % 10)) % 10);
}

function hasValidCheckDigit(digits) {
  return digits.endsWith(computeCheckDigit(digits.slice(0, -1)));
}

// The four zero-suppression rules of UPC-E. `head` and `tail` are the digits on either side of the
// suppressed zeros. The digit ranges exclude non-canonical encodings, so that two different
// 8-digit codes never expand to one GTIN.
const UPC_E_PATTERNS = [
  /^([01]\d\d)(\d{3})([0-2])\d$/,
  /^([01]\d\d[3-9])(\d\d)3\d$/,
  /^([01]\d{3}[1-9])(\d)4\d$/,
  /^([01]\d{4}[1-9])([5-9])\d$/,
];
const UPC_A_DATA_LENGTH = 11;

/** Returns the UPC-A form of the 8 `digits`, or null if they are not UPC-E. */
function expandUpcE(digits) {
  const match = UPC_E_PATTERNS.map(pattern => pattern.exec(digits)).find(Boolean);
  if (!match) {
    return null;
  }
  const [, head, tail, lastHeadDigit = ''] = match;
  return (head + lastHeadDigit).padEnd(UPC_A_DATA_LENGTH - tail.length, '0') + tail + digits[7];
}

/** Eight digits can be EAN-8 or UPC-E. No GTIN-8 starts with 0, so UPC-E comes first there. */
function listEightDigitReadings(digits) {
  const upcA = expandUpcE(digits);
  if (!upcA) {
    return [digits];
  }
  return digits.startsWith('0') ? [upcA, digits] : [digits, upcA];
}

/**
 * Lists the 14-digit GTINs that `text` can be a form of, most likely first. The list is empty unless
 * `text` is EAN-8, UPC-E, UPC-A, EAN-13 or ITF-14 with a valid check digit.
 */
export function listGtins(text) {
  if (!GTIN_PATTERN.test(text)) {
    return [];
  }
  const readings = text.length === 8 ? listEightDigitReadings(text) : [text];
  return readings.filter(hasValidCheckDigit).map(digits => digits.padStart(GTIN_LENGTH, '0'));
}
