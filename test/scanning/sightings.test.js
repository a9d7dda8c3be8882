import { listSightings } from '../../src/scanning/aim.js';
import { ABSENCE_TIMEOUT_MS, createSightingTracker } from '../../src/scanning/sightingTracker.js';

// An upright phone: the viewfinder shows the middle 320 of the frame's 1280 rows.
const FRAME_SIZE = { width: 720, height: 1280 };
const VIEW_SIZE = { width: 360, height: 160 };
const FRAME_INTERVAL_MS = 33;
const ABSENT_FRAME_COUNT = Math.ceil(ABSENCE_TIMEOUT_MS / FRAME_INTERVAL_MS);

let tracker;
let time;
let scans;

beforeEach(() => {
  tracker = createSightingTracker();
  time = 0;
  scans = [];
});

function createSymbol(code, { offsetX = 0, offsetY = 0 } = {}) {
  const [x, y] = [FRAME_SIZE.width / 2 + offsetX, FRAME_SIZE.height / 2 + offsetY];
  return { code, left: x - 100, right: x + 100, top: y - 30, bottom: y + 30 };
}

function showFrames(frameCount, symbols) {
  for (let index = 0; index < frameCount; index += 1) {
    time += FRAME_INTERVAL_MS;
    const code = tracker.trackFrame(listSightings({ ...FRAME_SIZE, symbols }, VIEW_SIZE), time);
    if (code !== null) {
      scans.push(code);
    }
  }
}

describe('one label', () => {
  const mug = createSymbol('MUG');

  test('a single frame does not count', () => {
    showFrames(1, [mug]);
    showFrames(5, []);
    expect(scans).toEqual([]);
  });

  test('two agreeing frames count', () => {
    showFrames(2, [mug]);
    expect(scans).toEqual(['MUG']);
  });

  test('a misread between frames of the right value does not count', () => {
    const misread = createSymbol('MUD');
    [misread, mug, misread, mug, mug].forEach(symbol => showFrames(1, [symbol]));
    expect(scans).toEqual(['MUG']);
  });

  test('30 frames in view count once', () => {
    showFrames(30, [mug]);
    expect(scans).toEqual(['MUG']);
  });

  test.each([1, ABSENT_FRAME_COUNT - 1])('%i missed frames do not count it again', missedCount => {
    showFrames(2, [mug]);
    showFrames(missedCount, []);
    showFrames(5, [mug]);
    expect(scans).toEqual(['MUG']);
  });

  test('one missed frame after a long stall does not count it again', () => {
    showFrames(2, [mug]);
    time += 60_000;
    showFrames(1, []);
    showFrames(5, [mug]);
    expect(scans).toEqual(['MUG']);
  });

  test('it counts again after it has left the view', () => {
    showFrames(2, [mug]);
    showFrames(ABSENT_FRAME_COUNT, []);
    showFrames(2, [mug]);
    expect(scans).toEqual(['MUG', 'MUG']);
  });

  test('the part of the frame that the viewfinder crops is out of view', () => {
    showFrames(2, [mug]);
    showFrames(ABSENT_FRAME_COUNT, [createSymbol('MUG', { offsetY: 400 })]);
    showFrames(2, [mug]);
    expect(scans).toEqual(['MUG', 'MUG']);
  });

  test('drifting out of the aim and back does not count it again', () => {
    showFrames(2, [mug]);
    showFrames(60, [createSymbol('MUG', { offsetX: 250 })]);
    showFrames(5, [mug]);
    expect(scans).toEqual(['MUG']);
  });

  test('two forms of one GTIN are one label', () => {
    showFrames(3, [createSymbol('042521009810')]);
    showFrames(3, [createSymbol('https://example.com/01/00042521009810')]);
    expect(scans).toEqual(['042521009810']);
  });
});

describe('two labels', () => {
  const aimed = createSymbol('A-1');
  const beside = createSymbol('A-2', { offsetX: 250 });
  const insideAim = createSymbol('A-2', { offsetY: 90 });

  test.each([
    ['before', [beside, aimed]],
    ['after', [aimed, beside]],
  ])('a neighbour that is listed %s the aimed label does not count', (_, symbols) => {
    showFrames(30, symbols);
    expect(scans).toEqual(['A-1']);
  });

  test('a neighbour does not count when the aimed label is unreadable', () => {
    showFrames(30, [beside]);
    expect(scans).toEqual([]);
  });

  test('a neighbour inside the aim does not count when frames miss the nearer label', () => {
    showFrames(2, [insideAim, aimed]);
    showFrames(5, [insideAim]);
    expect(scans).toEqual(['A-1']);
  });

  test('the neighbour counts once the aim moves to it', () => {
    showFrames(2, [aimed, beside]);
    showFrames(2, [createSymbol('A-1', { offsetX: -250 }), createSymbol('A-2')]);
    expect(scans).toEqual(['A-1', 'A-2']);
  });

  test('a label that replaces another counts without waiting for the timeout', () => {
    showFrames(2, [aimed]);
    showFrames(2, [createSymbol('MUG')]);
    expect(scans).toEqual(['A-1', 'MUG']);
  });
});
