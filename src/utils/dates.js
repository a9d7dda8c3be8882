// Time zone libraries read offsets through Intl options that Hermes lacks, so this module uses
// only DateTimeFormat#format. A "wall time" is a Date whose UTC fields hold a zone's local time.
export const DAY_MS = 86_400_000;

const WALL_TIME_OPTIONS = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hour12: false,
};

const formatters = new Map();
const formatsByTimeZone = new Map();

function formatDateParts(date, options) {
  const key = JSON.stringify(options);
  if (!formatters.has(key)) {
    formatters.set(key, new Intl.DateTimeFormat('en-GB', options));
  }
  return formatters.get(key).format(new Date(date));
}

/** Converts the instant `date` to its wall time in `timeZone`, truncated to the minute. */
export function toWallTime(date, timeZone) {
  const text = formatDateParts(date, { ...WALL_TIME_OPTIONS, timeZone });
  const [day, month, year, hour, minute] = text.match(/\d+/g).map(Number);
  // Some engines write midnight as hour 24.
  return new Date(Date.UTC(year, month - 1, day, hour % 24, minute));
}

/** Converts `wallTime` in `timeZone` to an instant. */
export function fromWallTime(wallTime, timeZone) {
  const getOffset = instant => toWallTime(instant, timeZone) - instant;
  // The second pass corrects an estimate that fell on the other side of a clock change.
  const estimate = wallTime - getOffset(wallTime);
  return new Date(wallTime - getOffset(estimate));
}

/** Returns the calendar day of `date` in `timeZone`, counted from 1 January 1970. */
export function getEpochDay(date, timeZone) {
  return Math.floor(toWallTime(date, timeZone) / DAY_MS);
}

function createDateFormats(timeZone) {
  const format = (date, options) => formatDateParts(date, { ...options, timeZone });
  const getDayOffset = date => getEpochDay(date, timeZone) - getEpochDay(Date.now(), timeZone);
  const getYear = date => toWallTime(date, timeZone).getUTCFullYear();

  const formatTime = date => toWallTime(date, timeZone).toISOString().slice(11, 16);
  const formatDate = date => format(date, { day: 'numeric', month: 'short', year: 'numeric' });
  const formatDay = date =>
    `${format(date, { weekday: 'long' })} ${format(date, { day: 'numeric', month: 'long' })}`;
  const formatShortDate = date =>
    getYear(date) === getYear(Date.now())
      ? format(date, { day: 'numeric', month: 'short' })
      : formatDate(date);
  const formatShortDay = date => `${format(date, { weekday: 'short' })} ${formatShortDate(date)}`;

  function formatDateTime(date) {
    const dayName = ['Yesterday', 'Today', 'Tomorrow'][getDayOffset(date) + 1];
    return `${dayName ?? formatShortDate(date)} ${formatTime(date)}`;
  }

  function formatDue(date) {
    if (!date) {
      return 'no due time';
    }
    const prefix = ['due yesterday', 'due', 'due tomorrow'][getDayOffset(date) + 1];
    return `${prefix ?? `due ${formatShortDate(date)}`} ${formatTime(date)}`;
  }

  return { timeZone, formatTime, formatDate, formatDay, formatShortDay, formatDateTime, formatDue };
}

export function getDateFormats(timeZone) {
  if (!formatsByTimeZone.has(timeZone)) {
    formatsByTimeZone.set(timeZone, createDateFormats(timeZone));
  }
  return formatsByTimeZone.get(timeZone);
}

/** Parses "9", "930", "09:30" or "9.30" to minutes after midnight, or null if `text` is invalid. */
export function parseTimeOfDay(text) {
  const match = /^(\d{1,2})(?:[:.,]?([0-5]\d))?$/.exec(text.trim());
  if (!match || Number(match[1]) > 23) {
    return null;
  }
  return Number(match[1]) * 60 + Number(match[2] ?? 0);
}
