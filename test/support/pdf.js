import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import jpeg from 'jpeg-js';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const POINTS_PER_INCH = 72;
const BYTES_PER_PIXEL = 4;
const DECODER_PATH = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');

let libraryPromise;
let decoderPromise;

/** Renders each page to `{text, widthPoints, heightPoints, image: {data (RGBA), width, height}}`. */
export async function renderPdfPages(pdfBytes, { dpi = 203 } = {}) {
  libraryPromise ??= PDFiumLibrary.init();
  const document = await (await libraryPromise).loadDocument(pdfBytes);
  const pages = [];
  for (const page of document.pages()) {
    const text = page.getText().replace(/\s+/g, ' ');
    const { originalWidth: widthPoints, originalHeight: heightPoints } = page.getOriginalSize();
    const { data, width, height } = await page.render({
      scale: dpi / POINTS_PER_INCH,
      render: 'bitmap',
    });
    pages.push({ text, widthPoints, heightPoints, image: { data, width, height } });
  }
  document.destroy();
  return pages;
}

/** Returns `{text, format, position}` for each barcode in `image`, top to bottom. */
export async function decodeBarcodes(image) {
  decoderPromise ??= readFile(DECODER_PATH).then(wasmBinary =>
    prepareZXingModule({ overrides: { wasmBinary }, fireImmediately: true }),
  );
  await decoderPromise;
  return readBarcodes(image, { textMode: 'Plain', tryDownscale: false });
}

/** Encodes the part of `image` around `centre` as a JPEG camera frame, white outside the page. */
function createCameraFrame(image, centre, { width = 1280, height = 720 } = {}) {
  const data = Buffer.alloc(width * height * BYTES_PER_PIXEL, 255);
  const left = Math.round(centre.x - width / 2);
  const top = Math.round(centre.y - height / 2);
  const startX = Math.max(0, left);
  const rowByteCount = (Math.min(image.width, left + width) - startX) * BYTES_PER_PIXEL;
  for (let y = Math.max(0, top); y < Math.min(image.height, top + height); y += 1) {
    const sourceOffset = (y * image.width + startX) * BYTES_PER_PIXEL;
    const targetOffset = ((y - top) * width + startX - left) * BYTES_PER_PIXEL;
    data.set(image.data.subarray(sourceOffset, sourceOffset + rowByteCount), targetOffset);
  }
  return jpeg.encode({ data, width, height }, 90).data;
}

/** Maps the text of each barcode in a PDF to a JPEG camera frame that is aimed at it. */
export async function photographLabels(pdfBytes, { dpi = 150 } = {}) {
  const frames = new Map();
  for (const { image } of await renderPdfPages(pdfBytes, { dpi })) {
    for (const { text, position } of await decodeBarcodes(image)) {
      const { topLeft, bottomRight } = position;
      const centre = { x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 };
      frames.set(text, createCameraFrame(image, centre));
    }
  }
  return frames;
}
