import {
  getCodeKey,
  getProductCode,
  getScanKeys,
  getScanText,
  MAX_SCAN_LENGTH,
} from '@shelfhand/domain/barcodes/codeKeys.js';

const GS = '\u001d';
const ITEM_BARCODE = '9521234500124';

function matchesCode(rawScan, storedCode) {
  return getScanKeys(rawScan).includes(getCodeKey(storedCode));
}

describe('forms of a GTIN', () => {
  test.each(['042521009810', '0042521009810', '00042521009810', ']E00042521009810'])(
    'a scan of %s matches the stored UPC-A',
    rawScan => {
      expect(matchesCode(rawScan, '042521009810')).toBe(true);
    },
  );

  test.each(['0042521009810', '00042521009810'])('storing %s clashes with the UPC-A', code => {
    expect(getCodeKey(code)).toBe(getCodeKey('042521009810'));
  });

  test('a UPC-E scan matches the stored UPC-A', () => {
    expect(matchesCode('01234565', '012345000065')).toBe(true);
  });

  test('an expanded scan matches the stored UPC-E', () => {
    expect(matchesCode('0012345000065', '01234565')).toBe(true);
  });

  test('eight digits that are valid as both are read as UPC-E before EAN-8', () => {
    expect(getScanKeys('01234565')).toEqual(['00012345000065', '00000001234565']);
  });

  test('a case barcode does not match the single unit', () => {
    expect(matchesCode('19521234500121', ITEM_BARCODE)).toBe(false);
  });

  test('digits with a wrong check digit are not padded', () => {
    expect(matchesCode('0042521009811', '042521009811')).toBe(false);
  });

  test('an announced add-on is ignored', () => {
    expect(matchesCode(`]E3${ITEM_BARCODE}51299`, ITEM_BARCODE)).toBe(true);
  });
});

describe('GS1 labels', () => {
  test.each([
    ['with its symbology prefix', `]C1010952123450012410B52${GS}17281130`],
    ['without a prefix', `010952123450012410B52${GS}17281130`],
    ['with a leading separator', `${GS}010952123450012410B52${GS}17281130`],
    ['with prefix and leading separator', `]C1${GS}010952123450012410B52${GS}17281130`],
    ['with the separator lost', '010952123450012410B5217281130'],
    ['in brackets', '(01)09521234500124(10)B52(17)281130'],
    ['as a DataMatrix', `]d2010952123450012410B52${GS}17281130`],
    ['with the GTIN after the lot', `]C110B52${GS}0109521234500124`],
    ['as a Digital Link', 'https://id.example.com/01/09521234500124/10/B52?17=281130'],
    ['as an upper-case Digital Link', ']Q1HTTPS://EXAMPLE.COM/P/01/09521234500124'],
    ['as a Digital Link with 13 digits', 'https://example.com/01/9521234500124?17=281130'],
  ])('the item is found %s', (_, rawScan) => {
    expect(matchesCode(rawScan, ITEM_BARCODE)).toBe(true);
  });

  test.each([
    ['inside a lot whose separator was lost', ']C110B520109521234500124'],
    ['as the contents of a pallet', ']C102095212345001243748'],
    ['in the query of a URL', 'https://example.com/search?q=/01/09521234500124'],
    ['before text that is not GS1', '0109521234500124-SHELF'],
  ])('a GTIN %s is not guessed', (_, rawScan) => {
    expect(matchesCode(rawScan, ITEM_BARCODE)).toBe(false);
  });

  test('an embedded GTIN with a wrong check digit gives no GTIN key', () => {
    expect(getScanKeys('0109521234500125')).toEqual(['0109521234500125']);
  });

  test.each([']C100395212345000000018', '(00)395212345000000018'])(
    'the carrier label %s matches its plain form',
    rawScan => {
      expect(matchesCode(rawScan, '00395212345000000018')).toBe(true);
    },
  );
});

describe("the warehouse's own codes", () => {
  test('letter case is ignored', () => {
    expect(matchesCode('01-14-c', '01-14-C')).toBe(true);
  });

  test('a code that starts with 01 is not read as GS1', () => {
    expect(getScanKeys('01-14-C')).toEqual(['01-14-C']);
  });

  test('the stored text comes before a GS1 reading of it', () => {
    expect(getScanKeys('0109521234500124')[0]).toBe(getCodeKey('0109521234500124'));
  });

  test.each(['731', '0000731'])('%s does not match 000731', rawScan => {
    expect(matchesCode(rawScan, '000731')).toBe(false);
  });

  test.each([']C0B-04-2', ']A0B-04-2', ' B-04-2\r\n'])('the framing of %j is ignored', rawScan => {
    expect(matchesCode(rawScan, 'B-04-2')).toBe(true);
  });

  test('composed and decomposed accents match', () => {
    expect(matchesCode('cafe\u0301-1', 'CAF\u00c9-1')).toBe(true);
  });
});

describe('unreadable scans', () => {
  test.each([
    ['empty', ''],
    ['blank', ' \r\n'],
    ['separator-only', GS + GS],
    ['oversized', '9'.repeat(MAX_SCAN_LENGTH + 1)],
    ['binary', 'B-04\u0000\u0007'],
    ['undecodable', 'B-04\ufffd'],
    ['missing', undefined],
  ])('a %s scan has no keys', (_, rawScan) => {
    expect(getScanKeys(rawScan)).toEqual([]);
  });
});

describe('text to store', () => {
  test('a label loses its symbology prefix and separators', () => {
    expect(getScanText(`]C142012345${GS}9205590`)).toBe('420123459205590');
  });

  test('the product code of a GS1 label is its GTIN', () => {
    expect(getProductCode(`]C1010952123450012410B52${GS}17281130`)).toBe('09521234500124');
  });

  test('the product code of any other label is its text', () => {
    expect(getProductCode(']C0mug-350')).toBe('mug-350');
  });
});
