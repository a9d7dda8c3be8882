/**
 * A pass is one way to prepare a picture for ZXing. It resolves to symbols of the form
 * `{code, left, top, right, bottom, lineCount}`, where `lineCount` scan lines agreed on `code`.
 */
import { readBarcodes } from 'zxing-wasm/reader';
import { findBarsByExtrema, findBarsByThreshold, normalizeLine } from './bars.js';
import { createLineGrid, estimateScanAngle, sampleLines } from './scanLines.js';

const LINEAR_FORMATS = ['EAN13', 'EAN8', 'UPCA', 'UPCE', 'ITF', 'Code128', 'Code39'];
const MATRIX_FORMATS = ['QRCode', 'DataMatrix'];
const THOROUGH_OPTIONS = { formats: [...LINEAR_FORMATS, ...MATRIX_FORMATS], textMode: 'Plain' };
const QUICK_OPTIONS = {
  ...THOROUGH_OPTIONS,
  tryHarder: false,
  tryRotate: false,
  tryInvert: false,
  tryDownscale: false,
};
const REDRAWN_OPTIONS = {
  ...QUICK_OPTIONS,
  formats: LINEAR_FORMATS,
  tryHarder: true,
  binarizer: 'FixedThreshold',
};

// ITF has no check digit, and four of its digits turn up by chance inside other barcodes.
const MIN_ITF_LENGTH = 6;
const PIXELS_PER_SAMPLE = 2;
const BYTES_PER_PIXEL = 4;

/** `mapPoint` takes a point of `image` to the coordinates of the camera frame. */
async function readSymbols(image, options, mapPoint = point => point) {
  const results = await readBarcodes(image, options);
  return results
    .filter(({ symbology, text }) => symbology !== 'ITF' || text.length >= MIN_ITF_LENGTH)
    .map(({ text, position, symbology, lineCount }) => {
      const corners = Object.values(position).map(mapPoint);
      const [xs, ys] = [corners.map(({ x }) => x), corners.map(({ y }) => y)];
      return {
        code: text,
        left: Math.min(...xs),
        top: Math.min(...ys),
        right: Math.max(...xs),
        bottom: Math.max(...ys),
        lineCount,
        hasErrorCorrection: MATRIX_FORMATS.includes(symbology),
      };
    });
}

/** Draws each list of bars as one row of black on white. */
function drawRows(rows, sampleCount) {
  const width = sampleCount * PIXELS_PER_SAMPLE;
  const rowLength = width * BYTES_PER_PIXEL;
  const data = new Uint8ClampedArray(rowLength * rows.length).fill(255);
  const toOffset = index => Math.max(0, Math.round(index * PIXELS_PER_SAMPLE)) * BYTES_PER_PIXEL;
  rows.forEach((bars, rowIndex) => {
    const row = data.subarray(rowIndex * rowLength, (rowIndex + 1) * rowLength);
    bars.forEach(({ start, end }) => row.fill(0, toOffset(start), toOffset(end)));
  });
  return { data, width, height: rows.length };
}

/** Straightens, sharpens and redraws the barcode. `step` suits a module of about `5 * step` pixels. */
function createRedrawPass({ step, sharpenAmount, minSwingRatio }) {
  const findBars = minSwingRatio
    ? levels => findBarsByExtrema(levels, minSwingRatio)
    : findBarsByThreshold;
  return image => {
    const grid = createLineGrid(image, estimateScanAngle(image), step);
    const rows = sampleLines(image, grid).map(line => findBars(normalizeLine(line, sharpenAmount)));
    const mapPoint = ({ x, y }) => grid.getPoint(x / PIXELS_PER_SAMPLE, y);
    return readSymbols(drawRows(rows, grid.sampleCount), REDRAWN_OPTIONS, mapPoint);
  };
}

/** Reads a sharp, upright label near the middle of `image`. */
export function runQuickPass(image) {
  return readSymbols(image, QUICK_OPTIONS);
}

/** Neighbours in this list differ in scale, so any label meets a suitable pass within a few frames. */
export const FALLBACK_PASSES = [
  ...[
    { step: 0.56, sharpenAmount: 4 },
    { step: 0.4, sharpenAmount: 2, minSwingRatio: 0.2 },
    { step: 1.1, sharpenAmount: 5 },
    { step: 0.28, sharpenAmount: 5 },
    { step: 0.8, sharpenAmount: 4, minSwingRatio: 0.15 },
    { step: 0.4, sharpenAmount: 6 },
    { step: 0.28, sharpenAmount: 4, minSwingRatio: 0.15 },
    { step: 0.8, sharpenAmount: 8 },
    { step: 0.56, sharpenAmount: 6, minSwingRatio: 0.1 },
    { step: 0.2, sharpenAmount: 10 },
    { step: 1.6, sharpenAmount: 5 },
    { step: 0.4, sharpenAmount: 6, minSwingRatio: 0.1 },
  ].map(createRedrawPass),
  image => readSymbols(image, THOROUGH_OPTIONS),
];
