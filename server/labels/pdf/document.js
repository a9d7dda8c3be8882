import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import PDFDocument from 'pdfkit';

const POINTS_PER_MILLIMETRE = 72 / 25.4;

// PDF's built-in fonts cover Western European text only. Inter adds Greek, Cyrillic and more Latin.
const FONT_FILES = { regular: 'Inter-Regular.ttf', bold: 'Inter-Bold.ttf' };

export function toPoints(millimetres) {
  return millimetres * POINTS_PER_MILLIMETRE;
}

/** Calls `draw` with a PDFKit document that has no page yet, and resolves to the PDF's bytes. */
export function renderDocument({ title, ...options }, draw) {
  const document = new PDFDocument({
    ...options,
    autoFirstPage: false,
    info: { Title: title, Creator: 'Shelfhand' },
  });
  for (const [name, fileName] of Object.entries(FONT_FILES)) {
    document.registerFont(name, fileURLToPath(new URL(`../fonts/${fileName}`, import.meta.url)));
  }
  draw(document);
  document.end();
  return buffer(document);
}
