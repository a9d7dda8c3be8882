import { expandRack, MAX_RACK_LOCATIONS } from '@shelfhand/domain/racks.js';

describe('expandRack', () => {
  test.each([
    ['the rightmost part fastest', 'A-01-1', 'A-02-2', ['A-01-1', 'A-01-2', 'A-02-1', 'A-02-2']],
    ['letters', 'A1', 'B2', ['A1', 'A2', 'B1', 'B2']],
    ['with the leading zeros of the first code', 'R009', 'R011', ['R009', 'R010', 'R011']],
    ['past the width of the first code', 'BIN 9', 'BIN 10', ['BIN 9', 'BIN 10']],
    ['nothing when both codes are equal', 'DOCK', 'DOCK', ['DOCK']],
  ])('counts up %s', (_, firstCode, lastCode, expectedCodes) => {
    expect(expandRack(firstCode, lastCode)).toEqual({ codes: expectedCodes, fault: null });
  });

  test.each([
    ['differ in their number of parts', 'A-01-1', 'A-05', /same form/],
    ['differ in a separator', 'A-01', 'A.05', /same form/],
    ['differ in letter case', 'A-01', 'b-05', /same form/],
    ['run backwards', 'A-05-1', 'A-01-4', /come after/],
    ['span too many locations', 'A-1-1', 'Z-999999999-999999999', /more than 2000/],
  ])('refuses codes that %s', (_, firstCode, lastCode, expectedFault) => {
    expect(expandRack(firstCode, lastCode)).toEqual({
      codes: [],
      fault: expect.stringMatching(expectedFault),
    });
  });

  test('accepts a rack of exactly the limit', () => {
    expect(expandRack('S1', `S${MAX_RACK_LOCATIONS}`).codes).toHaveLength(MAX_RACK_LOCATIONS);
  });
});
