// A spreadsheet keeps 15 significant digits; what follows them is binary rounding noise.
const SIGNIFICANT_DIGITS = 15;

// Whole digits, plain or in groups (of two before the last in India), and then the fraction.
const NUMBER_PATTERNS = {
  point: /^([-+]?)(\d*|[1-9]\d{0,2}(?:[, '’]\d{2,3})*[, '’]\d{3})(?:\.(\d*))?$/,
  comma: /^([-+]?)(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?$/,
};

export function removeRoundingNoise(number) {
  return Number(number.toPrecision(SIGNIFICANT_DIGITS));
}

function parseWithMark(text, decimalMark) {
  const match = /\d/.test(text) && NUMBER_PATTERNS[decimalMark].exec(text);
  if (!match) {
    return null;
  }
  const [, sign, wholeDigits, fractionDigits = ''] = match;
  return Number(`${sign}0${wholeDigits.replace(/\D/g, '')}.${fractionDigits}`) + 0;
}

/**
 * Parses `text` with either decimal mark, to `{value}` or `{message, code?}`. Text that has two
 * readings needs `decimalMark`. With `prefersPoint`, "1.125" is a fraction, though "1.000" still
 * needs it: no later check could tell that it was misread.
 */
export function parseNumber(text, { decimalMark, prefersPoint } = {}) {
  const point = parseWithMark(text, 'point');
  const comma = parseWithMark(text, 'comma');
  if (point === null && comma === null) {
    return { message: 'This is not a number. Write digits only, without a unit.' };
  }
  if (point === null || comma === null || point === comma) {
    return { value: point ?? comma };
  }
  if (decimalMark) {
    return { value: { point, comma }[decimalMark] };
  }
  if (prefersPoint && !Number.isInteger(point)) {
    return { value: point };
  }
  return {
    code: 'ambiguous_number',
    message: `${text} is ambiguous: it could mean ${Math.max(point, comma)} or ${Math.min(point, comma)}. Write one of those, or choose the file’s decimal mark.`,
  };
}
