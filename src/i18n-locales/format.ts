import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import type { i18n } from 'i18next';
import { toCountdown } from '~/app/lib/time/countdown';

type Instant = number | Date;

/** Values in the owner's language and region. */
export interface Format {
  /** For anything else that `Intl` formats. */
  locale: string;
  /** Mar 14, 2030 */
  date(instant: Instant): string;
  /** March 14, 2030 */
  longDate(instant: Instant): string;
  time(instant: Instant): string;
  dateTime(instant: Instant): string;
  /** 3 years */
  distance(from: Instant, to: Instant): string;
  /** 2d 4h 10m */
  countdown(minutes: number): string;
  /** 2 days, 4 hours, 10 minutes */
  spokenCountdown(minutes: number): string;
  /** 1:05 */
  duration(seconds: number): string;
  /** 12.5 MB */
  bytes(bytes: number): string;
}

const COUNTDOWN_UNITS = ['days', 'hours', 'minutes'] as const;
const BYTE_UNITS = ['B', 'kB', 'MB', 'GB', 'TB'];

/** Intl formatters are slow to make on a phone: make one set and share it. */
export function createFormat(i18n: i18n, uses24HourClock: boolean): Format {
  const { language: locale, resolvedLanguage } = i18n;
  const day = { year: 'numeric', month: 'short', day: 'numeric' } as const;
  const time = {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12'
  } as const;
  const dates = (options: Intl.DateTimeFormatOptions): Format['date'] => {
    const formatter = new Intl.DateTimeFormat(locale, options);
    return instant => formatter.format(instant);
  };
  const decimal = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });

  return {
    locale,
    date: dates(day),
    longDate: dates({ ...day, month: 'long' }),
    time: dates(time),
    dateTime: dates({ ...day, ...time }),
    distance: (from, to) =>
      formatDistanceStrict(from, to, {
        locale: resolvedLanguage === 'es' ? es : enUS
      }),
    countdown(minutes) {
      const parts = toCountdown(minutes);
      return COUNTDOWN_UNITS.slice(
        COUNTDOWN_UNITS.findIndex(unit => parts[unit] > 0)
      )
        .map(unit => i18n.t(`common.short.${unit}`, { count: parts[unit] }))
        .join(' ');
    },
    spokenCountdown(minutes) {
      const parts = toCountdown(minutes);
      return COUNTDOWN_UNITS.filter(unit => parts[unit] > 0)
        .map(unit => i18n.t(`common.${unit}`, { count: parts[unit] }))
        .join(', ');
    },
    duration: seconds =>
      `${Math.floor(seconds / 60)}:${`${Math.floor(seconds % 60)}`.padStart(2, '0')}`,
    bytes(bytes) {
      const power = Math.floor(Math.log10(Math.max(bytes, 1)) / 3);
      return `${decimal.format(bytes / 1000 ** power)}\u00A0${BYTE_UNITS[power]}`;
    }
  };
}
