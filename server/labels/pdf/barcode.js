import { listGtins } from '@shelfhand/domain/barcodes/gtin.js';
import bwipjs from 'bwip-js';
import { toPoints } from './document.js';

// Modules are whole dots of a 203 dpi thermal printer, which would otherwise print uneven bars.
const DOT_WIDTH = toPoints(0.125);
const MIN_BAR_DOTS = 2;
const MAX_BAR_DOTS = 5;
const LINEAR_QUIET_MODULES = 11;
const RETAIL_SYMBOLOGIES = { 12: 'upca', 13: 'ean13' };
const PRINTABLE_ASCII_PATTERN = /^[ -~]+$/;

/** Returns the bar and space widths of `code` in points, or null if they cannot fit `maxWidth`. */
function encodeBars(code, maxWidth) {
  if (!PRINTABLE_ASCII_PATTERN.test(code)) {
    return null;
  }
  const isGtin = listGtins(code).length > 0;
  const bcid = (isGtin && RETAIL_SYMBOLOGIES[code.length]) || 'code128';
  const [{ sbs: moduleCounts }] = bwipjs.raw({ bcid, text: code });
  const moduleTotal = sumWidths(moduleCounts) + 2 * LINEAR_QUIET_MODULES;
  const dotCount = Math.min(MAX_BAR_DOTS, Math.floor(maxWidth / moduleTotal / DOT_WIDTH));
  return dotCount < MIN_BAR_DOTS ? null : moduleCounts.map(count => count * dotCount * DOT_WIDTH);
}

function sumWidths(widths) {
  return widths.reduce((total, width) => total + width, 0);
}

function traceBars(document, widths, box) {
  let x = box.x + (box.width - sumWidths(widths)) / 2;
  widths.forEach((width, index) => {
    if (index % 2 === 0) {
      document.rect(x, box.y, width, box.height);
    }
    x += width;
  });
}

function traceQrCode(document, code, box) {
  const [{ pixs: modules, pixx: sideLength }] = bwipjs.raw({ bcid: 'qrcode', text: code });
  // Two modules above and below; the gap to the neighbouring text completes the quiet zone.
  const moduleSize = box.height / (sideLength + 4);
  const left = box.x + (box.width - sideLength * moduleSize) / 2;
  const top = box.y + 2 * moduleSize;
  modules.forEach((isDark, index) => {
    if (isDark) {
      const x = left + (index % sideLength) * moduleSize;
      const y = top + Math.floor(index / sideLength) * moduleSize;
      document.rect(x, y, moduleSize, moduleSize);
    }
  });
}

/** Draws `code` centred in `box`: as bars, which every scanner reads, or else as a QR code. */
export function drawBarcode(document, code, box) {
  const widths = encodeBars(code, box.width);
  if (widths) {
    traceBars(document, widths, box);
  } else {
    traceQrCode(document, code, box);
  }
  document.fill('black');
}
