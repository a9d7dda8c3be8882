import { fromWallTime, getDateFormats, parseTimeOfDay } from '../../../src/utils/dates.js';

// 10:00 on Friday 8 January in Auckland, while it is still Thursday in UTC.
const NOW = '2027-01-07T21:00:00Z';
const auckland = getDateFormats('Pacific/Auckland');

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));
afterEach(() => jest.useRealTimers());

test('formatDay uses the calendar day of the time zone', () => {
  expect(auckland.formatDay(NOW)).toBe('Friday 8 January');
});

test.each([
  [null, 'no due time'],
  ['2027-01-08T10:59:00Z', 'due 23:59'],
  ['2027-01-08T11:00:00Z', 'due tomorrow 00:00'],
  ['2027-01-07T03:00:00Z', 'due yesterday 16:00'],
  ['2027-01-11T20:00:00Z', 'due 12 Jan 09:00'],
])('formatDue(%s) is "%s"', (dueAt, expected) => {
  expect(auckland.formatDue(dueAt)).toBe(expected);
});

test('formatDateTime adds the year to a date outside the current one', () => {
  expect(auckland.formatDateTime('2026-12-20T00:00:00Z')).toBe('20 Dec 2026 13:00');
});

test.each([
  ['Asia/Kathmandu', '2027-01-08T09:00', '2027-01-08T03:15:00.000Z'],
  ['America/New_York', '2027-03-14T01:30', '2027-03-14T06:30:00.000Z'],
  ['America/New_York', '2027-03-14T03:30', '2027-03-14T07:30:00.000Z'],
])('fromWallTime applies the offset of %s at %s', (timeZone, wallTime, expected) => {
  expect(fromWallTime(new Date(`${wallTime}Z`), timeZone).toISOString()).toBe(expected);
});

test.each([
  ['9', 540],
  ['930', 570],
  ['1430', 870],
  [' 09:30 ', 570],
  ['24:00', null],
  ['1275', null],
  ['', null],
])('parseTimeOfDay("%s") is %s', (text, expected) => {
  expect(parseTimeOfDay(text)).toBe(expected);
});
