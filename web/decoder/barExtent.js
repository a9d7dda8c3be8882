import { normalizeLine } from './bars.js';

const MIN_CORRELATION = 0.6;

/** Correlates two normalized lines, whose mean is 1. It is NaN if either is flat. */
function correlateLines(first, second) {
  let [product, firstEnergy, secondEnergy] = [0, 0, 0];
  for (let index = 0; index < first.length; index += 1) {
    product += (first[index] - 1) * (second[index] - 1);
    firstEnergy += (first[index] - 1) ** 2;
    secondEnergy += (second[index] - 1) ** 2;
  }
  return product / Math.sqrt(firstEnergy * secondEnergy);
}

/**
 * ZXing's `box` covers only the `lines` that decoded, which on a glossy label may be just an edge.
 * Returns the box grown along the bars for as long as each line resembles the one before.
 */
export function growAlongBars(lines, box) {
  const getSection = index => normalizeLine(lines[index].subarray(box.left, box.right), 0);

  function findLastLine(startIndex, direction) {
    let index = startIndex;
    while (
      lines[index + direction] &&
      correlateLines(getSection(index), getSection(index + direction)) > MIN_CORRELATION
    ) {
      index += direction;
    }
    return index;
  }

  return { ...box, top: findLastLine(box.top, -1), bottom: findLastLine(box.bottom, 1) };
}
