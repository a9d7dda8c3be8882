import { formatQuantity, sumQuantities } from '@shelfhand/domain/quantities.js';
import { renderDocument } from './document.js';
import { drawText } from './text.js';

const MARGIN = 48;
const ROW_HEIGHT = 26;
const FACT_HEIGHT = 46;
const SIGNATURE_HEIGHT = 100;
const COLUMNS = [
  { key: 'number', heading: 'No.', share: 0.07 },
  { key: 'label', heading: 'Parcel', share: 0.29 },
  { key: 'orderRef', heading: 'Order', share: 0.19 },
  { key: 'customerName', heading: 'Customer', share: 0.31 },
  { key: 'weight', heading: 'Weight', share: 0.14, align: 'right' },
];
const HEADING_ROW = Object.fromEntries(COLUMNS.map(column => [column.key, column.heading]));

const getContentWidth = document => document.page.width - 2 * MARGIN;

/** Draws `facts` three to a row from `top`, and returns the y below them. */
function drawFacts(document, facts, top) {
  const columnWidth = getContentWidth(document) / 3;
  facts.forEach(([name, value], index) => {
    const x = MARGIN + (index % 3) * columnWidth;
    const y = top + Math.floor(index / 3) * FACT_HEIGHT;
    const width = columnWidth - 12;
    drawText(document, name, { x, y, width, height: 12 }, { size: 9 });
    const style = { font: 'bold', size: 12, minSize: 7 };
    drawText(document, value, { x, y: y + 13, width, height: 27 }, style);
  });
  return top + Math.ceil(facts.length / 3) * FACT_HEIGHT;
}

/** Draws one table row at `y`, and returns the y below it. */
function drawRow(document, row, y, font) {
  let x = MARGIN;
  for (const { key, share, align } of COLUMNS) {
    const width = share * getContentWidth(document);
    const box = { x, y: y + 6, width: align ? width : width - 8, height: ROW_HEIGHT - 8 };
    drawText(document, row[key], box, { font, size: 10, minSize: 7, align });
    x += width;
  }
  const thickness = font === 'bold' ? 1 : 0.25;
  document.rect(MARGIN, y + ROW_HEIGHT, getContentWidth(document), thickness).fill('black');
  return y + ROW_HEIGHT;
}

/** Draws the parcels from `top`, and returns the y below the total. */
function drawTable(document, parcels, top) {
  let y = drawRow(document, HEADING_ROW, top, 'bold');
  parcels.forEach((parcel, index) => {
    // The last parcel stays on the page that has the total and the signatures.
    const trailerHeight = index === parcels.length - 1 ? ROW_HEIGHT + SIGNATURE_HEIGHT : 0;
    if (y + ROW_HEIGHT + trailerHeight > document.page.height - MARGIN - ROW_HEIGHT) {
      document.addPage();
      y = drawRow(document, HEADING_ROW, MARGIN, 'bold');
    }
    const weight = formatQuantity(parcel.weightKg, 'kg');
    y = drawRow(document, { ...parcel, number: String(index + 1), weight }, y, 'regular');
  });
  const weight = formatQuantity(sumQuantities(parcels.map(parcel => parcel.weightKg)), 'kg');
  return drawRow(document, { label: 'Total', weight }, y, 'bold');
}

function drawSignatures(document, captions, top) {
  const columnWidth = (getContentWidth(document) + MARGIN) / 2;
  const width = columnWidth - MARGIN;
  const y = top + SIGNATURE_HEIGHT - 30;
  captions.forEach((caption, index) => {
    const x = MARGIN + index * columnWidth;
    document.rect(x, y, width, 0.5).fill('black');
    drawText(document, caption, { x, y: y + 5, width, height: 24 }, { size: 9 });
  });
}

function drawFooters(document, text) {
  const { count } = document.bufferedPageRange();
  for (let index = 0; index < count; index += 1) {
    document.switchToPage(index);
    const width = getContentWidth(document);
    const box = { x: MARGIN, y: document.page.height - MARGIN, width, height: 11 };
    drawText(document, text, { ...box, width: width - 80 }, { size: 8 });
    drawText(document, `Page ${index + 1} of ${count}`, box, { size: 8, align: 'right' });
  }
}

export function renderManifest({ manifest, paper, warehouseName }) {
  const { courierName, receiverName, operatorName, parcels } = manifest;
  const title = 'Handover manifest';
  const facts = [
    ['Courier', courierName],
    ['Received by', receiverName],
    ['Parcels', String(parcels.length)],
    ['Handed over by', operatorName],
    ['Recorded', manifest.serverTime],
    ['Time on the phone', manifest.deviceTime],
  ].filter(([, value]) => value);
  const options = { title, size: paper.toUpperCase(), margin: 0, bufferPages: true };
  return renderDocument(options, document => {
    document.addPage();
    const box = { x: MARGIN, y: MARGIN, width: getContentWidth(document), height: 32 };
    drawText(document, title, box, { font: 'bold', size: 24 });
    drawText(document, warehouseName, { ...box, y: MARGIN + 32, height: 17 }, { size: 13 });
    const tableTop = drawFacts(document, facts, MARGIN + 72);
    const tableBottom = drawTable(document, parcels, tableTop);
    const captions = [`For the warehouse: ${operatorName}`, `For the courier: ${receiverName}`];
    drawSignatures(document, captions, tableBottom);
    drawFooters(document, `${manifest.serverTime} · ${courierName}`);
  });
}
