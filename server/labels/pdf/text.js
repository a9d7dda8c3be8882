const SHRINK_FACTOR = 0.88;
// Line breaking measures each word without kerning, which makes a line slightly wider.
const USABLE_WIDTH_RATIO = 0.97;
// Inter's contextual alternates would print the SKU "10x20" as "10×20", and "->" as an arrow.
const ALTERNATE_PATTERN = /\d ?x ?\d|[<>]/i;

/** Sets `features` only where needed, because doing so bypasses PDFKit's layout cache. */
function getFeatures(text) {
  return ALTERNATE_PATTERN.test(text) ? { calt: false } : undefined;
}

/** Returns the largest font size from `size` down to `minSize` at which `text` fits `box`. */
function findFontSize(document, text, box, { size, minSize }) {
  const options = { features: getFeatures(text), width: box.width };
  const fullWidth = document.fontSize(size).widthOfString(text, options);
  const singleLineSize = Math.min(size, (size * box.width * USABLE_WIDTH_RATIO) / fullWidth);
  if (singleLineSize === size || !text.includes(' ')) {
    return Math.max(minSize, singleLineSize);
  }
  const lowerBound = Math.max(minSize, singleLineSize);
  const wordWidths = text.split(' ').map(word => document.widthOfString(`${word} `, options));
  const upperBound = Math.min(
    size,
    (size * box.width * USABLE_WIDTH_RATIO) / Math.max(...wordWidths),
  );
  for (let candidate = upperBound; candidate > lowerBound; candidate *= SHRINK_FACTOR) {
    if (document.fontSize(candidate).heightOfString(text, options) <= box.height) {
      return candidate;
    }
  }
  return lowerBound;
}

/** Draws `text` inside `box`: it shrinks to `minSize`, then ends in an ellipsis. */
export function drawText(document, text, box, style) {
  if (!text) {
    return;
  }
  const { font = 'regular', size, minSize = size, align = 'left' } = style;
  const content = text.normalize('NFC').replace(/\s+/g, ' ');
  document.font(font);
  document.fontSize(
    size === minSize ? size : findFontSize(document, content, box, { size, minSize }),
  );
  // The clip also stops stacked combining marks, which take no line height.
  document
    .save()
    .rect(box.x - 1, box.y - 1, box.width + 2, box.height + 2)
    .clip();
  document.text(content, box.x, box.y, {
    features: getFeatures(content),
    width: box.width,
    height: box.height,
    ellipsis: true,
    align,
  });
  document.restore();
}
