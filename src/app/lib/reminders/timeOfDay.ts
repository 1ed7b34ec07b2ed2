import { getYear } from 'date-fns/getYear';
import { lightFormat } from 'date-fns/lightFormat';

export interface TimeOfDay {
  hour: number;
  minute: number;
}

/** Reads the HH:mm that Settings holds. */
export function parseTime(time: string): TimeOfDay {
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  return { hour, minute };
}

export const timeOf = (date: Date): string => lightFormat(date, 'HH:mm');

/** For a picker. In January, since today may lack the hour to summer time. */
export function dateAtTime(time: string, now: number): Date {
  const { hour, minute } = parseTime(time);
  return new Date(getYear(now), 0, 2, hour, minute);
}
