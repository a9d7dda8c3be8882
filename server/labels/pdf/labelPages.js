/**
 * Draws labels, each `{code, category, title, hasCodeTitle, subtitle, facts: [{name, value}]}`.
 * Every part has a box of its own, so no text can reach the barcode.
 */
import { getLabelLayout } from '@shelfhand/domain/labels.js';
import { drawBarcode } from './barcode.js';
import { renderDocument, toPoints } from './document.js';
import { drawText } from './text.js';

const GAP = 3;

function getContentBox(labelBox, padding) {
  return {
    x: toPoints(labelBox.x + padding),
    y: toPoints(labelBox.y + padding),
    width: toPoints(labelBox.width - 2 * padding),
    height: toPoints(labelBox.height - 2 * padding),
  };
}

/** Splits `box` into rows of the given heights. The one null height takes what is left. */
function splitRows(box, heights) {
  const usedHeight = heights.reduce((total, height) => total + (height ?? 0) + GAP, -GAP);
  let y = box.y;
  return heights.map(height => {
    const row = { ...box, y, height: height ?? box.height - usedHeight };
    y += row.height + GAP;
    return row;
  });
}

function splitColumns(box, count) {
  const width = (box.width - (count - 1) * 2 * GAP) / count;
  return Array.from({ length: count }, (_, index) => ({
    ...box,
    x: box.x + index * (width + 2 * GAP),
    width,
  }));
}

function drawRule(document, box) {
  document.rect(box.x, box.y + box.height / 2, box.width, 1.2).fill('black');
}

function drawLandscapeLabel(document, label, labelBox) {
  const box = getContentBox(labelBox, 3);
  const [title, barcode, footer] = splitRows(box, [box.height * 0.34, null, 11.5]);
  const size = title.height / 1.25 / (label.hasCodeTitle ? 1 : 1.8);
  drawText(document, label.title, title, { font: 'bold', size, minSize: 8, align: 'center' });
  drawBarcode(document, label.code, barcode);
  const captions = new Set([label.code, label.subtitle]);
  drawText(document, [...captions].join(' · '), footer, { size: 9, minSize: 6, align: 'center' });
}

function drawFacts(document, facts, box) {
  splitColumns(box, facts.length).forEach((column, index) => {
    const [name, value] = splitRows(column, [11, null]);
    drawText(document, facts[index].name, name, { size: 9 });
    drawText(document, facts[index].value, value, { font: 'bold', size: 20, minSize: 9 });
  });
}

function drawPortraitLabel(document, label, labelBox, warehouseName) {
  const box = getContentBox(labelBox, 5);
  const heights = [15, 6, null, 44, 40, 14, box.height * 0.27, 24];
  const [header, topRule, title, subtitle, facts, rule, barcode, caption] = splitRows(box, heights);
  const [category, sender] = splitColumns(header, 2);
  drawText(document, label.category.toUpperCase(), category, { font: 'bold', size: 11 });
  drawText(document, warehouseName, sender, { size: 11, minSize: 8, align: 'right' });
  drawRule(document, topRule);
  const size = label.hasCodeTitle ? 64 : 32;
  drawText(document, label.title, title, { font: 'bold', size, minSize: 14 });
  const subtitleTop = Math.min(subtitle.y, document.y + GAP);
  drawText(document, label.subtitle, { ...subtitle, y: subtitleTop }, { size: 20, minSize: 11 });
  drawFacts(document, label.facts, facts);
  drawRule(document, rule);
  drawBarcode(document, label.code, barcode);
  drawText(document, label.code, caption, { font: 'bold', size: 17, minSize: 6, align: 'center' });
}

export function renderLabels({ labels, kind, paper, startPosition, warehouseName }) {
  const { page, boxes } = getLabelLayout(kind, paper);
  const size = [toPoints(page.width), toPoints(page.height)];
  return renderDocument({ title: 'Labels', size, margin: 0 }, document => {
    labels.forEach((label, index) => {
      const boxIndex = (startPosition - 1 + index) % boxes.length;
      if (index === 0 || boxIndex === 0) {
        document.addPage();
      }
      const box = boxes[boxIndex];
      const drawLabel = box.width > box.height ? drawLandscapeLabel : drawPortraitLabel;
      drawLabel(document, label, box, warehouseName);
    });
  });
}
