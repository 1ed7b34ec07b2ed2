// Awkward moments and zones, and a calendar that shares no code with the app's.
import fc from 'fast-check';
import { DAY } from './phone';

export const zones = fc.constantFrom(
  'Pacific/Pago_Pago', // UTC-11
  'America/New_York',
  'America/Santiago', // summer time skips midnight
  'UTC',
  'Europe/Madrid',
  'Asia/Kathmandu', // UTC+5:45
  'Australia/Lord_Howe', // half an hour of summer time
  'Pacific/Kiritimati' // UTC+14
);

const QUARTER_HOUR = DAY / 96;

/** Close to 29 February, New Year, or a change of summer time in `zones`. */
export const awkwardMoments = fc
  .tuple(
    fc.constantFrom(
      ...['2028-02-29', '2029-01-01', '2028-03-12', '2028-11-05'],
      ...['2028-03-26', '2028-10-29', '2028-04-02', '2028-09-03', '2028-10-01']
    ),
    fc.integer({ min: -96, max: 3 * 96 }),
    fc.constantFrom(-1, 0)
  )
  .map(([day, quarters, ms]) => Date.parse(day) + quarters * QUARTER_HOUR + ms);

const formatters = {};

/** YYYY-MM-DD HH:mm on a wall clock in `timeZone`. */
export const wallTime = (instant, timeZone) =>
  (formatters[timeZone] ??= new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short'
  })).format(instant);

export const wallDay = (instant, zone) => wallTime(instant, zone).slice(0, 10);

export const daysAfter = (day, count) =>
  new Date(Date.parse(day) + count * DAY).toISOString().slice(0, 10);
