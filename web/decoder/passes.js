/**
 * A pass is one way to prepare a picture for ZXing. It resolves to symbols of the form
 * `{code, left, top, right, bottom, lineCount, hasErrorCorrection}`, where `lineCount` scan lines
 * agreed on `code`.
 */
import { readBarcodes } from 'zxing-wasm/reader';
import { growAlongBars } from './barExtent.js';
import { findBarsByExtrema, findBarsByThreshold, normalizeLine } from './bars.js';
import { averageLines, createLineGrid, estimateScanAngle, sampleLines } from './scanLines.js';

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

function getBoundingBox(points) {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  return {
    left: Math.min(...xs),
    top: Math.min(...ys),
    right: Math.max(...xs),
    bottom: Math.max(...ys),
  };
}

async function readSymbols(image, options) {
  const results = await readBarcodes(image, options);
  return results
    .filter(({ symbology, text }) => symbology !== 'ITF' || text.length >= MIN_ITF_LENGTH)
    .map(({ text, position, symbology, lineCount }) => ({
      code: text,
      ...getBoundingBox(Object.values(position)),
      lineCount,
      hasErrorCorrection: MATRIX_FORMATS.includes(symbology),
    }));
}

/** Takes a `symbol` of the redrawn picture back to the coordinates of the camera frame. */
function locateInFrame(symbol, lines, grid) {
  const [left, right] = [symbol.left, symbol.right].map(x => x / PIXELS_PER_SAMPLE);
  const { top, bottom } = growAlongBars(lines, { ...symbol, left, right });
  const corners = [left, right].flatMap(x => [grid.getPoint(x, top), grid.getPoint(x, bottom)]);
  return { ...symbol, ...getBoundingBox(corners) };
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
  return async image => {
    const angle = estimateScanAngle(image);
    if (angle === null) {
      return [];
    }
    const grid = createLineGrid(image, angle, step);
    const lines = sampleLines(image, grid);
    const rows = averageLines(lines).map(line => findBars(normalizeLine(line, sharpenAmount)));
    const symbols = await readSymbols(drawRows(rows, grid.sampleCount), REDRAWN_OPTIONS);
    return symbols.map(symbol => locateInFrame(symbol, lines, grid));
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
