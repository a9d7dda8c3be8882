export const MAX_LABELS = 5000;
export const MAX_LABEL_COPIES = 500;
export const MAX_TOTE_NUMBER = 99_999;

export const PAPER_LABELS = { a4: 'A4 sheet', letter: 'Letter sheet', thermal: 'Thermal roll' };

/** Label stock by paper and label size. Lengths are in millimetres; each grid is centred. */
const LABEL_STOCKS = {
  a4: {
    small: { columnCount: 2, rowCount: 7, width: 99.1, height: 38.1, gap: 2.5, product: 'L7163' },
    large: { columnCount: 2, rowCount: 2, width: 99.1, height: 139, gap: 2.5, product: 'L7169' },
  },
  letter: {
    small: { columnCount: 2, rowCount: 5, width: 101.6, height: 50.8, gap: 4.76, product: '5163' },
    large: { columnCount: 2, rowCount: 2, width: 88.9, height: 127, gap: 12.7, product: '5168' },
  },
};
const THERMAL_STOCK = { columnCount: 1, rowCount: 1, width: 100, height: 150, gap: 0 };

const PAGE_SIZES = {
  a4: { width: 210, height: 297 },
  letter: { width: 215.9, height: 279.4 },
  thermal: { width: 100, height: 150 },
};

/** Returns the page size and each label's box on it, in millimetres and in printing order. */
export function getLabelLayout(kind, paper) {
  const size = kind === 'items' || kind === 'locations' ? 'small' : 'large';
  const stock = paper === 'thermal' ? THERMAL_STOCK : LABEL_STOCKS[paper][size];
  const { columnCount, rowCount, width, height, gap, product } = stock;
  const page = PAGE_SIZES[paper];
  const left = (page.width - columnCount * width - (columnCount - 1) * gap) / 2;
  const top = (page.height - rowCount * height) / 2;
  const boxes = Array.from({ length: columnCount * rowCount }, (_, index) => ({
    x: left + (index % columnCount) * (width + gap),
    y: top + Math.floor(index / columnCount) * height,
    width,
    height,
  }));
  return { page, boxes, product };
}
