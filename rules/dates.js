// A date is a YYYY-MM-DD string, so dates compare with < and never shift with a time zone.
import { tzOffset } from '@date-fns/tz/tzOffset';
import { addMonths as addCalendarMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const TIME_ZONE = 'Asia/Riyadh';

// Riyadh keeps UTC+3 all year, which is also the answer where an engine lacks zone data.
const RIYADH_OFFSET = (tzOffset(TIME_ZONE, new Date()) || 180) * MINUTE;

/** What Riyadh's clocks show at a moment (a Date, milliseconds or ISO text). */
export function riyadhClock(moment) {
  const shifted = new Date(new Date(moment).getTime() + RIYADH_OFFSET).toISOString();
  return { date: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}

export const todayInRiyadh = (moment = Date.now()) => riyadhClock(moment).date;

/** The moment at which Riyadh's clocks show this date and hour. */
export const riyadhMoment = (date, hour) =>
  new Date(Date.parse(date) + hour * HOUR - RIYADH_OFFSET);

/** For pickers and date-fns, which work in local time. Noon is clear of daylight saving jumps. */
export function toLocalDate(date) {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

export const fromLocalDate = (local) => formatISO(local, { representation: 'date' });

export const addDays = (date, days) =>
  new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

/** Falls back to the month's last day: Jan 31 plus one month is Feb 28. */
export const addMonths = (date, months) =>
  fromLocalDate(addCalendarMonths(toLocalDate(date), months));

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;

export const isRealDate = (text) =>
  /^\d{4}-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text)) && addDays(text, 0) === text;

export const earlierOf = (first, second) => (first < second ? first : second);
export const laterOf = (first, second) => (first > second ? first : second);
