/** Samples a picture along lines that cross a linear barcode at a right angle, whatever its tilt. */

const { floor, max, min } = Math;

const BYTES_PER_PIXEL = 4;
// Green carries most of the luminance and, on a Bayer sensor, most of the detail.
const GREEN_OFFSET = 1;
const LINE_COUNT = 64;
const SUB_LINE_OFFSETS = [-0.25, 0.25];
// About 500 modules at the scale that a pass is meant for, which is more than any label has.
const MAX_SAMPLE_COUNT = 2560;
// About three modules, so that a small label in a large frame is crossed by enough lines.
const MAX_SPACING_IN_SAMPLES = 15;
const ORIENTATION_SAMPLE_COUNT = 8000;
const MIN_COHERENCE = 0.1;

/**
 * Returns the dominant gradient direction (radians) in the middle of `image`, from its structure
 * tensor. Returns null if no direction dominates, which means that there are no bars.
 */
export function estimateScanAngle({ data, width, height }) {
  const getLevel = (x, y) => data[(y * width + x) * BYTES_PER_PIXEL + GREEN_OFFSET];
  const [marginX, marginY] = [Math.ceil(width / 4), Math.ceil(height / 4)];
  const stride = Math.ceil(Math.sqrt((width * height) / 4 / ORIENTATION_SAMPLE_COUNT));
  let cosineSum = 0;
  let sineSum = 0;
  let energy = 0;
  for (let y = marginY; y < height - marginY; y += stride) {
    for (let x = marginX; x < width - marginX; x += stride) {
      // The Scharr operator, which stays isotropic for bars only a pixel or two wide.
      const falling = getLevel(x + 1, y + 1) - getLevel(x - 1, y - 1);
      const rising = getLevel(x + 1, y - 1) - getLevel(x - 1, y + 1);
      const gradientX = 10 * (getLevel(x + 1, y) - getLevel(x - 1, y)) + 3 * (falling + rising);
      const gradientY = 10 * (getLevel(x, y + 1) - getLevel(x, y - 1)) + 3 * (falling - rising);
      cosineSum += gradientX * gradientX - gradientY * gradientY;
      sineSum += 2 * gradientX * gradientY;
      energy += gradientX * gradientX + gradientY * gradientY;
    }
  }
  const coherence = Math.hypot(sineSum, cosineSum) / energy;
  return coherence > MIN_COHERENCE ? Math.atan2(sineSum, cosineSum) / 2 : null;
}

/** Lays parallel lines at `angle` over `image`, with a sample every `step` pixels along each. */
export function createLineGrid({ width, height }, angle, step) {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const length = min(width / Math.abs(cosine), height / Math.abs(sine));
  const spacing = min(min(width, height) / LINE_COUNT, step * MAX_SPACING_IN_SAMPLES);
  const sampleCount = min(floor(length / step), MAX_SAMPLE_COUNT);
  return {
    sampleCount,
    stepX: step * cosine,
    stepY: step * sine,
    /** Returns the picture coordinates of a sample; either index may be fractional. */
    getPoint(sampleIndex, lineIndex) {
      const along = (sampleIndex - sampleCount / 2) * step;
      const across = (lineIndex + 0.5 - LINE_COUNT / 2) * spacing;
      return {
        x: width / 2 + along * cosine - across * sine,
        y: height / 2 + along * sine + across * cosine,
      };
    },
  };
}

/** Bilinear interpolation. A point outside `image` takes the level of the nearest edge. */
function interpolateLevel({ data, width, height }, pointX, pointY) {
  const x = min(max(pointX, 0), width - 1.001);
  const y = min(max(pointY, 0), height - 1.001);
  const column = floor(x);
  const row = floor(y);
  const above = (row * width + column) * BYTES_PER_PIXEL + GREEN_OFFSET;
  const below = above + width * BYTES_PER_PIXEL;
  const upper = data[above] + (data[above + BYTES_PER_PIXEL] - data[above]) * (x - column);
  const lower = data[below] + (data[below + BYTES_PER_PIXEL] - data[below]) * (x - column);
  return upper + (lower - upper) * (y - row);
}

function sampleLine(image, grid, lineIndex) {
  const levels = new Float32Array(grid.sampleCount);
  for (const offset of SUB_LINE_OFFSETS) {
    const { x, y } = grid.getPoint(0, lineIndex + offset);
    for (let index = 0; index < levels.length; index += 1) {
      const level = interpolateLevel(image, x + index * grid.stepX, y + index * grid.stepY);
      levels[index] += level / SUB_LINE_OFFSETS.length;
    }
  }
  return levels;
}

/** Returns the grey levels along each line of `grid`. */
export function sampleLines(image, grid) {
  return Array.from({ length: LINE_COUNT }, (_, index) => sampleLine(image, grid, index));
}

/** Averages each line with its two neighbours, which suppresses noise and leaves the bars. */
export function averageLines(lines) {
  return lines.map((line, lineIndex) => {
    const [above, below] = [lines[lineIndex - 1] ?? line, lines[lineIndex + 1] ?? line];
    const averaged = new Float32Array(line.length);
    for (let index = 0; index < line.length; index += 1) {
      averaged[index] = (above[index] + line[index] + below[index]) / 3;
    }
    return averaged;
  });
}
