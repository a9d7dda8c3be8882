export const MAX_RACK_LOCATIONS = 2000;

// A run of digits, or any other single character.
const SEGMENT_PATTERN = /\d+|\D/g;
const NUMBER_PATTERN = /^\d{1,9}$/;
const LETTER_PAIR_PATTERN = /^([A-Z]{2}|[a-z]{2})$/;

/** Returns the values from `first` to `last` as `{size, format(offset)}`, or null if unrelated. */
function createRange(first, last) {
  if (first === last) {
    return { size: 1, format: () => first };
  }
  if (NUMBER_PATTERN.test(first) && NUMBER_PATTERN.test(last)) {
    return {
      size: Number(last) - Number(first) + 1,
      format: offset => String(Number(first) + offset).padStart(first.length, '0'),
    };
  }
  if (LETTER_PAIR_PATTERN.test(first + last)) {
    return {
      size: last.charCodeAt(0) - first.charCodeAt(0) + 1,
      format: offset => String.fromCharCode(first.charCodeAt(0) + offset),
    };
  }
  return null;
}

/** Returns one range for each segment, or null if the codes do not have the same shape. */
function listRanges(firstCode, lastCode) {
  const firstSegments = firstCode.match(SEGMENT_PATTERN);
  const lastSegments = lastCode.match(SEGMENT_PATTERN);
  if (firstSegments.length !== lastSegments.length) {
    return null;
  }
  const ranges = firstSegments.map((segment, index) => createRange(segment, lastSegments[index]));
  return ranges.includes(null) ? null : ranges;
}

function findRangeFault(ranges) {
  if (!ranges) {
    return 'Write the last code in the same form as the first, such as A-01-1 and A-05-4.';
  }
  if (ranges.some(range => range.size < 1)) {
    return 'Each part of the last code must be the same as in the first, or come after it.';
  }
  const locationCount = ranges.reduce((product, range) => product * range.size, 1);
  return locationCount > MAX_RACK_LOCATIONS
    ? `That makes more than ${MAX_RACK_LOCATIONS} locations. Add the rack in parts.`
    : null;
}

/**
 * Lists a rack's location codes, given its non-empty first and last. Every number or letter that
 * differs between them counts up, the rightmost fastest: A-01-1 to A-02-3 gives A-01-1, A-01-2,
 * A-01-3, A-02-1 and so on. Returns `{codes, fault}`; `codes` is empty if `fault` is not null.
 */
export function expandRack(firstCode, lastCode) {
  const ranges = listRanges(firstCode, lastCode);
  const fault = findRangeFault(ranges);
  if (fault) {
    return { codes: [], fault };
  }
  let codes = [''];
  for (const range of ranges) {
    const values = Array.from({ length: range.size }, (_, offset) => range.format(offset));
    codes = codes.flatMap(prefix => values.map(value => prefix + value));
  }
  return { codes, fault: null };
}
