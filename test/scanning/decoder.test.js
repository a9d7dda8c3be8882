import { Buffer } from 'node:buffer';
import { getScanKeys } from '@shelfhand/domain/barcodes/codeKeys.js';
import { drawFrame, renderImage } from '../../bench/decode/pictures.js';
import {
  loadDecoder,
  readWithAppDecoder,
  readWithStockDecoder,
} from '../../bench/decode/readers.js';

const FRAME_COUNT = 8;
const MUG_LABEL = { bcid: 'ean13', text: '9521234500124', height: 12 };

beforeAll(loadDecoder);

async function scanLabels(labels) {
  return readWithAppDecoder(await renderImage((await drawFrame(labels)).resize(640)), FRAME_COUNT);
}

test.each([
  ['ean8', '95212340', '00000095212340'],
  ['ean13', '9521234500124', '09521234500124'],
  ['upca', '042521009810', '00042521009810'],
  ['upce', '01234565', '00012345000065'],
  ['itf14', '19521234500121', '19521234500121'],
  ['code128', 'B-04-2', 'B-04-2'],
  ['code39', '000731', '000731'],
  ['qrcode', 'https://example.com/01/09521234500124', '09521234500124'],
  ['datamatrix', 'MUG-BL-350', 'MUG-BL-350'],
  ['gs1-128', '(10)B52(01)09521234500124', '09521234500124'],
  ['gs1datamatrix', '(01)09521234500124(10)B52(17)281130', '09521234500124'],
])('a %s label is read once', async (bcid, text, expectedKey) => {
  const codes = await scanLabels([{ bcid, text }]);
  expect(codes.map(getScanKeys)).toEqual([expect.arrayContaining([expectedKey])]);
});

test.each([35, 90, 180])('a label turned by %i degrees is read', async degrees => {
  expect(await scanLabels([{ ...MUG_LABEL, degrees }])).toEqual([MUG_LABEL.text]);
});

/** Draws the label under a full-frame SVG that holds `shapes`. */
async function drawOverlaidLabel(label, shapes) {
  const input = Buffer.from(`<svg width="1280" height="720">${shapes}</svg>`);
  return renderImage((await drawFrame([label])).composite([{ input }]));
}

test('a label half in shadow, which the stock decoder misses, is read', async () => {
  const shadow = `<filter id="soft"><feGaussianBlur stdDeviation="60"/></filter>
    <rect x="640" y="-400" width="1280" height="1520" opacity="0.8" filter="url(#soft)"/>`;
  const image = await drawOverlaidLabel(MUG_LABEL, shadow);
  expect(await readWithStockDecoder(image)).toEqual([]);
  expect(await readWithAppDecoder(image, FRAME_COUNT)).toEqual([MUG_LABEL.text]);
});

test('an aimed label that is readable only outside the aim is read', async () => {
  const scratch = '<rect x="700" y="110" width="24" height="610" fill="white"/>';
  const image = await drawOverlaidLabel({ ...MUG_LABEL, height: 54 }, scratch);
  expect(await readWithAppDecoder(image, FRAME_COUNT)).toEqual([MUG_LABEL.text]);
});

test('a label just outside the aim is not read', async () => {
  expect(await scanLabels([{ ...MUG_LABEL, offsetY: 240 }])).toEqual([]);
});

test.each([-240, 240])('a neighbour %i pixels from the aimed label is left out', async offsetY => {
  const neighbour = { bcid: 'code128', text: 'B-04-2', height: 12, offsetY };
  expect(await scanLabels([neighbour, MUG_LABEL])).toEqual([MUG_LABEL.text]);
});

test('a frame without a label gives no scan', async () => {
  expect(await scanLabels([])).toEqual([]);
});

test('a frame of one pixel gives no scan', async () => {
  expect(await readWithAppDecoder({ data: new Uint8Array(4), width: 1, height: 1 })).toEqual([]);
});
