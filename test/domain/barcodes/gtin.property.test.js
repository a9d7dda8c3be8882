import fc from 'fast-check';
import { getCodeKey, getScanKeys } from '@shelfhand/domain/barcodes/codeKeys.js';

const RUN_OPTIONS = { seed: 20270109, numRuns: 1000 };

// Written from the GS1 General Specifications, independently of the code under test.
function appendCheckDigit(data) {
  const sum = [...data]
    .reverse()
    .reduce((total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return `${data}${Math.ceil(sum / 10) * 10 - sum}`;
}

function suppressZeros(gtin) {
  const rules = [
    [/^000(\d\d)([0-2])0000(\d{3})(\d)$/, '0$1$3$2$4'],
    [/^000(\d{3})00000(\d\d)(\d)$/, (_, head, tail, check) => `0${head}${tail}3${check}`],
    [/^000(\d{4})00000(\d)(\d)$/, (_, head, tail, check) => `0${head}${tail}4${check}`],
    [/^000(\d{5})0000([5-9])(\d)$/, '0$1$2$3'],
  ];
  const rule = rules.find(([pattern]) => pattern.test(gtin));
  return rule ? [gtin.replace(...rule)] : [];
}

function listPrintedForms(gtin) {
  const shortForms = [8, 12, 13]
    .map(length => gtin.slice(-length))
    .filter(form => Number(form) === Number(gtin));
  return [gtin, ...shortForms, ...suppressZeros(gtin)];
}

function listScannedForms(gtin) {
  return [
    ...listPrintedForms(gtin),
    `]I1${gtin}`,
    `]C101${gtin}10LOT7\u001d17281130`,
    `(01)${gtin}(21)42`,
    `https://example.com/01/${gtin}/10/LOT7`,
  ];
}

function listMatchResults(storedGtin, scannedGtin) {
  return listPrintedForms(storedGtin).flatMap(storedCode =>
    listScannedForms(scannedGtin).map(scan => getScanKeys(scan).includes(getCodeKey(storedCode))),
  );
}

// GTIN-14, GTIN-13, GTIN-12, GTIN-8 (GS1 issues none that starts with 0), and GTIN-12s with a UPC-E.
const gtinArbitrary = fc
  .oneof(
    ...[
      /^[1-9]\d{12}$/,
      /^[1-9]\d{11}$/,
      /^\d[1-9]\d{9}$/,
      /^[1-9]\d{6}$/,
      /^0[1-9]\d[0-2]0000\d{3}$/,
      /^0[1-9]\d\d00000\d\d$/,
      /^0[1-9]\d{3}00000\d$/,
      /^0[1-9]\d{4}0000[5-9]$/,
    ].map(pattern => fc.stringMatching(pattern)),
  )
  .map(data => appendCheckDigit(data).padStart(14, '0'));

test('every scanned form of a GTIN matches every stored form', () => {
  fc.assert(
    fc.property(gtinArbitrary, gtin => {
      expect(listMatchResults(gtin, gtin)).not.toContain(false);
    }),
    RUN_OPTIONS,
  );
});

test('no form of a GTIN matches a different GTIN', () => {
  fc.assert(
    fc.property(gtinArbitrary, gtinArbitrary, (storedGtin, scannedGtin) => {
      fc.pre(storedGtin !== scannedGtin);
      expect(listMatchResults(storedGtin, scannedGtin)).not.toContain(true);
    }),
    RUN_OPTIONS,
  );
});

test('no form of a GTIN matches one that differs in a single data digit', () => {
  fc.assert(
    fc.property(gtinArbitrary, fc.nat(12), fc.nat(9), (gtin, index, digit) => {
      const neighbour = appendCheckDigit(gtin.slice(0, index) + digit + gtin.slice(index + 1, 13));
      fc.pre(neighbour !== gtin);
      expect(listMatchResults(gtin, neighbour)).not.toContain(true);
    }),
    RUN_OPTIONS,
  );
});

test('any text gives a list of non-empty keys', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('', ']C1', '(01)', '01'),
      fc.string({ unit: 'binary-ascii', maxLength: 40, size: 'max' }),
      (prefix, text) => {
        expect(getScanKeys(prefix + text)).not.toContain('');
      },
    ),
    RUN_OPTIONS,
  );
});
