import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** The local calendar day of an instant, as YYYY-MM-DD. */
export const dayOf = (instant: number | Date): string =>
  formatISO(instant, { representation: 'date' });

/** The first local instant of a YYYY-MM-DD day. */
export const dayStart = (day: string): Date => parseISO(day);
