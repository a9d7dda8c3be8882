import { jest } from '@jest/globals';
import { createKeystrokeReader } from '../../src/scanning/keystrokes.js';
import { getScannerCharacter } from '../../web/scannerKeys.js';

let reader;
let codes;

beforeEach(() => {
  jest.useFakeTimers();
  codes = [];
  reader = createKeystrokeReader({ onCode: code => codes.push(code) });
});

afterEach(() => jest.useRealTimers());

/** Returns, for each character of `text`, whether the reader consumed it. */
function typeText(text, { intervalMs = 2, isInField = false } = {}) {
  return [...text].map(character => {
    jest.advanceTimersByTime(intervalMs);
    return reader.readCharacter(character, Date.now(), isInField);
  });
}

describe.each([
  ['with no field in focus', false],
  ['in a field', true],
])('%s', (_, isInField) => {
  test.each(['\r', '\n', '\r\n', '\t'])('%j ends exactly one of two scans 20 ms apart', suffix => {
    typeText(`C7${suffix}`, { isInField });
    jest.advanceTimersByTime(20);
    typeText(`D9${suffix}`, { isInField });
    jest.runAllTimers();
    expect(codes).toEqual(['C7', 'D9']);
  });

  test('a group separator and a space are kept', () => {
    typeText('10B 52\u001d17281130\r', { isInField });
    expect(codes).toEqual(['10B 52\u001d17281130']);
  });

  test('both keys of CRLF are consumed', () => {
    expect(typeText('C7\r\n', { isInField }).slice(2)).toEqual([true, true]);
  });

  test.each(['\r', '\t', ' '])('%j on its own keeps its usual effect', key => {
    expect(typeText(key, { isInField })).toEqual([false]);
  });

  test("a person's typing is not a scan", () => {
    typeText('B-04-2\r', { intervalMs: 180, isInField });
    expect(codes).toEqual([]);
  });

  test('a key pressed earlier is not joined to a scan', () => {
    typeText('5', { isInField });
    jest.advanceTimersByTime(600);
    typeText('B-04-2\r', { isInField });
    expect(codes).toEqual(['B-04-2']);
  });
});

test('a quantity that is keyed quickly is not a scan', () => {
  typeText('12\r', { intervalMs: 50, isInField: true });
  expect(codes).toEqual([]);
});

test('a slow Bluetooth scanner is read', () => {
  typeText('B-04-2\r', { intervalMs: 100 });
  expect(codes).toEqual(['B-04-2']);
});

test('silence ends a scan that has no suffix', () => {
  typeText('B-04-2');
  jest.runAllTimers();
  expect(codes).toEqual(['B-04-2']);
});

test.each([
  [{ key: 'Enter' }, '\r'],
  [{ key: 'j', code: 'KeyJ', ctrlKey: true }, '\n'],
  [{ key: ']', code: 'BracketRight', ctrlKey: true }, '\u001d'],
  [{ key: '+', code: 'BracketRight', ctrlKey: true }, '\u001d'],
  [{ key: ']', code: 'Digit9', ctrlKey: true, altKey: true }, ']'],
  [{ key: 'Shift' }, null],
  [{ key: 'c', code: 'KeyC', ctrlKey: true }, null],
  [{ key: '1', repeat: true }, null],
  [{}, null],
])('the browser key event %j is the character %j', (event, expected) => {
  expect(getScannerCharacter(event)).toBe(expected);
});
