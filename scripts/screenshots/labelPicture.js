import { getLabelLayout } from '@shelfhand/domain/labels.js';
import sharp from 'sharp';
import { renderPdfPages } from '../../test/support/pdf.js';

const LABEL_WIDTH = 490;
const BACKGROUND_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="1280" height="720">
    <radialGradient id="light" r="0.75">
      <stop offset="0" stop-color="#666" />
      <stop offset="1" stop-color="#1c1c1c" />
    </radialGradient>
    <rect width="1280" height="720" fill="url(#light)" />
  </svg>`;

/** Prints the label of the item with `sku`, and returns a camera frame of it. */
export async function createLabelPicture(supervisor, sku) {
  const { data: items } = await supervisor.get(`/items?q=${sku}`);
  const pdf = await supervisor.post('/labels/items', { ids: [items[0].id], paper: 'a4' });
  const [{ image }] = await renderPdfPages(pdf, { dpi: 300 });
  const { data, width, height } = image;
  const {
    page,
    boxes: [box],
  } = getLabelLayout('items', 'a4');
  const toPixels = millimetres => Math.round((millimetres * width) / page.width);
  const label = await sharp(data, { raw: { width, height, channels: 4 } })
    .extract({
      left: toPixels(box.x),
      top: toPixels(box.y),
      width: toPixels(box.width),
      height: toPixels(box.height),
    })
    .resize(LABEL_WIDTH)
    .png()
    .toBuffer();
  return sharp(Buffer.from(BACKGROUND_SVG))
    .composite([{ input: label }])
    .jpeg({ quality: 100 })
    .toBuffer();
}
