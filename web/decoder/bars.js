/**
 * Two ways to find the bars in the grey levels of one scan line. They fail differently, so their
 * agreement is evidence. Both return a list of `{start, end}` in fractional sample indexes.
 */

const { floor, max, min } = Math;

// Radii in samples, for a module of about five samples.
const SHARPEN_RADIUS = 3;
const BACKGROUND_RADIUS = 40;
// Slightly under the local mean, so that noise in a quiet zone stays white.
const THRESHOLD_RATIO = 0.95;
// Narrow elements are the most frequent in every symbology, so this quantile is a narrow one.
const NARROW_QUANTILE = 0.2;

function applyBoxFilter(levels, radius) {
  const lastIndex = levels.length - 1;
  const filtered = new Float32Array(levels.length);
  let sum = levels[0] * radius;
  for (let index = 0; index <= radius; index += 1) {
    sum += levels[min(index, lastIndex)];
  }
  for (let index = 0; index <= lastIndex; index += 1) {
    filtered[index] = sum / (2 * radius + 1);
    sum += levels[min(index + radius + 1, lastIndex)] - levels[max(index - radius, 0)];
  }
  return filtered;
}

function blurLine(levels, radius) {
  return applyBoxFilter(applyBoxFilter(levels, radius), radius);
}

/** Applies an unsharp mask, then divides by the local mean, which removes shadow and glare. */
export function normalizeLine(levels, sharpenAmount) {
  const smoothed = applyBoxFilter(levels, 1);
  const blurred = blurLine(smoothed, SHARPEN_RADIUS);
  const background = blurLine(levels, BACKGROUND_RADIUS);
  const normalized = new Float32Array(levels.length);
  for (let index = 0; index < levels.length; index += 1) {
    const sharpened = smoothed[index] + sharpenAmount * (smoothed[index] - blurred[index]);
    normalized[index] = (sharpened + 1) / (background[index] + 1);
  }
  return normalized;
}

/** Returns where `levels` crosses `threshold` between `index` and the next sample. */
function interpolateCrossing(levels, index, threshold) {
  return index + (threshold - levels[index]) / (levels[index + 1] - levels[index]);
}

/** Pairs alternating falling and rising `edges`. */
function pairEdges(edges) {
  return Array.from({ length: floor(edges.length / 2) }, (_, index) => ({
    start: edges[2 * index],
    end: edges[2 * index + 1],
  }));
}

/** A bar is whatever is darker than the local mean. */
export function findBarsByThreshold(levels) {
  const edges = [];
  for (let index = 0; index < levels.length - 1; index += 1) {
    const isDark = levels[index] < THRESHOLD_RATIO;
    const isNextDark = levels[index + 1] < THRESHOLD_RATIO;
    if (isDark !== isNextDark && (isNextDark || edges.length > 0)) {
      edges.push(interpolateCrossing(levels, index, THRESHOLD_RATIO));
    }
  }
  return pairEdges(edges);
}

function measureCentralRange(levels) {
  let [lowest, highest] = [Infinity, -Infinity];
  for (let index = floor(levels.length / 4); index < levels.length * 0.75; index += 1) {
    lowest = min(lowest, levels[index]);
    highest = max(highest, levels[index]);
  }
  return highest - lowest;
}

/** Returns the indexes of alternating peaks and valleys at least `minSwing` apart, a peak first. */
function findExtrema(levels, minSwing) {
  const extrema = [];
  let candidate = 0;
  let direction = 1;
  for (let index = 1; index < levels.length; index += 1) {
    const advance = (levels[index] - levels[candidate]) * direction;
    if (advance > 0) {
      candidate = index;
    } else if (-advance > minSwing) {
      extrema.push(candidate);
      candidate = index;
      direction = -direction;
    }
  }
  return [...extrema, candidate];
}

/** Blur shifts the midpoint of a narrow element's edge; the local mean, 1, pulls it back. */
function locateEdge(levels, fromIndex, toIndex) {
  const swing = levels[toIndex] - levels[fromIndex];
  const meanFraction = (1 - levels[fromIndex]) / swing;
  const fraction = min(max((0.5 + meanFraction) / 2, 0.1), 0.9);
  const threshold = levels[fromIndex] + swing * fraction;
  let index = fromIndex;
  while ((levels[index + 1] - threshold) * swing < 0) {
    index += 1;
  }
  return interpolateCrossing(levels, index, threshold);
}

function getNarrowWidth(widths) {
  return Float32Array.from(widths).sort()[floor(widths.length * NARROW_QUANTILE)] ?? 0;
}

/** Spread ink or overexposure changes every bar by the same amount, which turns an EAN 1 into a 7. */
function correctBarGrowth(bars) {
  const narrowBar = getNarrowWidth(bars.map(bar => bar.end - bar.start));
  const narrowSpace = getNarrowWidth(
    bars.slice(1).map((bar, index) => bar.start - bars[index].end),
  );
  const inset = (narrowBar - narrowSpace) / 4;
  return bars.map(({ start, end }) => ({ start: start + inset, end: end - inset }));
}

/** A bar is any valley that is `minSwingRatio` of the line's range deep, even above the mean. */
export function findBarsByExtrema(levels, minSwingRatio) {
  const extrema = findExtrema(levels, measureCentralRange(levels) * minSwingRatio);
  const edges = extrema
    .slice(1)
    .map((toIndex, index) => locateEdge(levels, extrema[index], toIndex));
  return correctBarGrowth(pairEdges(edges));
}
