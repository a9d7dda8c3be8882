// Quantities travel as JSON numbers with at most three decimals. All arithmetic is decimal.
import Big from 'big.js';
import { MAX_QUANTITY } from './limits.js';

const DECIMAL_PLACES = 3;
const MEASURED_UNITS = new Set(['kg', 'g', 'l', 'ml', 'm', 'cm', 'lb', 'oz', 'ft']);

export const SMALLEST_QUANTITY = 0.001;

/** Converts to a number. Adding 0 turns a negative zero into 0. */
function toNumber(decimal) {
  return decimal.toNumber() + 0;
}

export function addQuantities(left, right) {
  return toNumber(new Big(left).plus(right));
}

export function subtractQuantities(left, right) {
  return toNumber(new Big(left).minus(right));
}

export function multiplyQuantities(left, right) {
  return toNumber(new Big(left).times(right));
}

export function sumQuantities(quantities) {
  return quantities.reduce((total, qty) => addQuantities(total, qty), 0);
}

export function isMeasuredUnit(unit) {
  return MEASURED_UNITS.has(unit.toLowerCase());
}

/** Rounds down to the precision of `unit`: three decimals if measured, else a whole number. */
export function floorQuantity(qty, unit) {
  const decimalPlaces = isMeasuredUnit(unit) ? DECIMAL_PLACES : 0;
  return toNumber(new Big(qty).round(decimalPlaces, Big.roundDown));
}

/** Returns why `qty` is not a valid amount of `unit`, or null. Zero is valid. */
export function findQuantityFault(qty, unit) {
  if (!Number.isFinite(qty) || qty < 0) {
    return 'Enter a quantity of 0 or more.';
  }
  if (qty > MAX_QUANTITY) {
    return `Enter a quantity of at most ${formatQuantity(MAX_QUANTITY)}.`;
  }
  if (floorQuantity(qty, unit) !== qty) {
    return isMeasuredUnit(unit) ? 'Use at most three decimal places.' : 'Enter a whole number.';
  }
  return null;
}

/** Parses keypad text, with a comma or a point as the decimal mark. Returns null if invalid. */
export function parseQuantity(text) {
  const normalised = text.trim().replace(',', '.');
  return /^(\d+\.?\d{0,3}|\.\d{1,3})$/.test(normalised) ? Number(normalised) : null;
}

/** Formats without thousands separators, since a comma is a decimal mark on the keypad. */
export function formatQuantity(qty, unit) {
  const digits = String(qty).replace('-', '−');
  return unit ? `${digits} ${unit}` : digits;
}

/** Formats as "4 × Tea towel" or "2.5 kg Coffee beans". */
export function formatItemQuantity(qty, item) {
  return `${formatQuantity(qty, isMeasuredUnit(item.unit) ? item.unit : '×')} ${item.name}`;
}
