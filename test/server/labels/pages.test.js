import { getCodeKey } from '@shelfhand/domain/barcodes/codeKeys.js';
import { renderPdf } from '../../../server/labels/pdf/renderer.js';
import { decodeBarcodes, renderPdfPages } from '../../support/pdf.js';

const PAPERS = ['a4', 'letter', 'thermal'];

async function printLabels(labelFields, options) {
  const labels = labelFields.map(fields => ({
    code: 'A-01',
    category: 'Item',
    title: 'Mug',
    subtitle: 'MUG',
    facts: [],
    ...fields,
  }));
  const input = {
    labels,
    kind: 'items',
    paper: 'a4',
    startPosition: 1,
    warehouseName: 'North Depot',
    ...options,
  };
  return renderPdfPages(await renderPdf('renderLabels', input));
}

async function decodePages(pages) {
  return (await Promise.all(pages.map(page => decodeBarcodes(page.image)))).flat();
}

test.each([
  ['a4', 595, 842],
  ['letter', 612, 792],
  ['thermal', 283, 425],
])('a page of %s is %d by %d points', async (paper, width, height) => {
  const [page] = await printLabels([{}], { paper });
  expect([page.widthPoints, page.heightPoints].map(Math.round)).toEqual([width, height]);
});

test.each(PAPERS)('every kind of code decodes from %s at 203 dpi', async paper => {
  const codes = [
    '4006381333931',
    '036000291452',
    '4006381333932',
    '007',
    'a^b (1)',
    'Стеллаж-1',
    'X'.repeat(200),
  ];
  const barcodes = await decodePages(
    await printLabels(
      codes.map(code => ({ code })),
      { paper },
    ),
  );
  expect(barcodes.map(({ text }) => getCodeKey(text)).sort()).toEqual(codes.map(getCodeKey).sort());
});

test('a short code is printed as bars, which a laser scanner reads', async () => {
  const barcodes = await decodePages(await printLabels([{ code: 'AISLE-12-BAY-04-3' }]));
  expect(barcodes).toMatchObject([{ format: 'Code128' }]);
});

test.each(['Crème brûlée, Łódź', 'Κούπα καφέ', 'Чашка кофейная'])(
  '"%s" is printed',
  async title => {
    const [page] = await printLabels([{ title }], { paper: 'thermal' });
    expect(page.text).toContain(title);
  },
);

test.each(PAPERS)('long text changes no pixel of the barcode on %s', async paper => {
  const [plain] = await printLabels([{}], { paper });
  const [{ position }] = await decodeBarcodes(plain.image);
  const getBarcodeRows = ({ image: { data, width } }) =>
    Buffer.from(data.subarray(position.topLeft.y * width * 4, position.bottomLeft.y * width * 4));

  for (const text of ['W'.repeat(200), 'Very long name '.repeat(13), `Z${'\u0316'.repeat(60)}`]) {
    const [page] = await printLabels([{ title: text, subtitle: text }], { paper });
    expect(getBarcodeRows(page).equals(getBarcodeRows(plain))).toBe(true);
  }
});

test('printing starts at the first free label of a used sheet', async () => {
  const pages = await printLabels([{ title: 'First' }, { title: 'Second' }], { startPosition: 14 });
  expect(pages.map(page => page.text.split(' ')[0])).toEqual(['First', 'Second']);
});

test('a long manifest lists every parcel and ends with the total and signatures', async () => {
  const parcels = Array.from({ length: 60 }, (_, index) => ({
    label: `P1-${index + 1}`,
    orderRef: 'SO-1',
    customerName: 'Café Nord',
    weightKg: 0.1,
  }));
  const manifest = {
    courierName: 'Swift',
    receiverName: 'Ana',
    operatorName: 'Omar',
    serverTime: '9 Jan 2027',
    parcels,
  };
  const pdf = await renderPdf('renderManifest', {
    manifest,
    paper: 'letter',
    warehouseName: 'North Depot',
  });
  const pages = await renderPdfPages(pdf, { dpi: 10 });
  expect(pages.flatMap(page => page.text.match(/P1-\d+/g))).toEqual(
    parcels.map(({ label }) => label),
  );
  expect(pages.at(-1).text).toMatch(/Total 6 kg.*For the courier: Ana.*Page 3 of 3/);
});
