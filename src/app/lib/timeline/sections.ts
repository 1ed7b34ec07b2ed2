export type Bucket = 'missed' | 'today' | 'thisWeek' | 'later';

/** `ready` is a strip of tiles. The others head the rows that follow them. */
export type Section = Bucket | 'ready';

const DAYS_AFTER_TODAY = 7;

/** By the calendar: a day can be 23 hours long, and can start at 01:00. */
function dayStartAfter(now: number, days: number): number {
  const date = new Date(now);
  return new Date(
    date.getFullYear(),
    date.getMonth(),
    date.getDate() + days
  ).getTime();
}

/** Sorts unopened capsules by their unlock time, as things stand at `now`. */
export function bucketsAt(now: number): (unlockAt: number) => Bucket {
  const tomorrow = dayStartAfter(now, 1);
  const afterWeek = dayStartAfter(now, 1 + DAYS_AFTER_TODAY);
  return unlockAt => {
    if (unlockAt <= now) return 'missed';
    if (unlockAt < tomorrow) return 'today';
    return unlockAt < afterWeek ? 'thisWeek' : 'later';
  };
}

/** How many of the ascending `instants` have come. It runs on every tick. */
export function countDue(instants: number[], now: number): number {
  let low = 0;
  for (let high = instants.length; low < high;) {
    const middle = (low + high) >>> 1;
    if ((instants[middle] ?? Infinity) <= now) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * When a row last changed section. The Timeline is the same then as at `now`,
 * so it is arranged again only when this moves.
 */
export const lastMove = (unlockTimes: number[], now: number): number =>
  Math.max(
    dayStartAfter(now, 0),
    unlockTimes[countDue(unlockTimes, now) - 1] ?? -Infinity
  );

/** Puts the sections among unopened capsules, which come soonest first. */
export function arrange<Row extends { unlockAt: number }>(
  rows: Row[],
  now: number,
  { complete, othersReady }: { complete: boolean; othersReady: boolean }
): (Row | Section)[] {
  const bucketOf = bucketsAt(now);
  const entries: (Row | Section)[] = [];
  let current: Bucket | undefined;
  let stripToCome = othersReady;
  for (const row of rows) {
    const bucket = bucketOf(row.unlockAt);
    if (bucket !== current) {
      if (stripToCome && bucket !== 'missed') entries.push('ready');
      stripToCome = bucket === 'missed';
      entries.push((current = bucket));
    }
    entries.push(row);
  }
  // While pages remain, more missed rows may have to go above the strip.
  if (stripToCome && complete) entries.push('ready');
  return entries;
}
