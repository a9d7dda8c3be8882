import {
  addQuantities,
  findQuantityFault,
  parseQuantity,
  subtractQuantities,
} from '@shelfhand/domain/quantities.js';
import fc from 'fast-check';

test('addition and subtraction agree with arithmetic on whole thousandths', () => {
  const thousandths = fc.integer({ min: 0, max: 2_000_000_000 });
  fc.assert(
    fc.property(thousandths, thousandths, (left, right) => {
      expect(addQuantities(left / 1000, right / 1000)).toBe((left + right) / 1000);
      expect(subtractQuantities(left / 1000, right / 1000)).toBe((left - right) / 1000);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['2,5', 2.5],
  ['2.5', 2.5],
  [' 12 ', 12],
  [',5', 0.5],
  ['', null],
  ['1,2,3', null],
  ['1.2345', null],
  ['-1', null],
  ['1e3', null],
])('keypad text "%s" parses as %s', (text, expected) => {
  expect(parseQuantity(text)).toBe(expected);
});

test.each([
  [2.5, 'KG', null],
  [2.5, 'box', 'Enter a whole number.'],
  [0.0001, 'kg', 'Use at most three decimal places.'],
  [-1, 'each', 'Enter a quantity of 0 or more.'],
  [9521234500124, 'each', 'Enter a quantity of at most 9999999.'],
])('%d %s has the fault: %s', (qty, unit, expected) => {
  expect(findQuantityFault(qty, unit)).toBe(expected);
});
