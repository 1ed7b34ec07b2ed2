import { and, isNull, lte, sql } from 'drizzle-orm';
import { type Capsule, listUnopened } from '../capsules/capsules';
import type { Journal } from '../journal/journal';
import type { Db } from '../storage/database';
import { capsules, sealDays } from '../storage/schema';
import { dayOf } from '../time/days';
import { daysOfWeek, type Period, weeksOfMonth } from './periods';
import { countStreaks, type Streaks } from './streaks';

/** How many of the capsules were created in a period. */
export interface Tally extends Period {
  count: number;
}

interface Dashboard {
  streaks: Streaks;
  week: Tally[];
  month: Tally[];
  nextUnlocks: Capsule[];
}

const NEXT_UNLOCKS = 5;

/** Years of days come as one value: a row for each would be most of the wait. */
async function readSealDays(db: Db): Promise<string[]> {
  // The subquery walks the key, where ORDER BY in the aggregate would sort.
  const [row] = await db.values<[string | null]>(sql`
    SELECT group_concat(day) FROM (SELECT day FROM ${sealDays} ORDER BY day)`);
  return row?.[0]?.split(',') ?? [];
}

async function tally(db: Db, periods: Period[]): Promise<Tally[]> {
  const rows = await db.values<[number]>(sql`
    SELECT (
      SELECT count(*) FROM ${capsules}
      WHERE ${capsules.createdAt} BETWEEN value ->> 'first' AND value ->> 'last'
    ) FROM json_each(${JSON.stringify(periods)}) ORDER BY key`);
  return periods.map((period, index) => ({
    ...period,
    count: rows[index]?.[0] ?? 0
  }));
}

export async function readDashboard(
  journal: Journal,
  now: number
): Promise<Dashboard> {
  const region = journal.services.system.region();
  const { due, ...habit } = await journal.read(async db => ({
    streaks: countStreaks(await readSealDays(db), dayOf(now)),
    week: await tally(db, daysOfWeek(now, region)),
    month: await tally(db, weeksOfMonth(now, region)),
    due: await db.$count(
      capsules,
      and(isNull(capsules.openedAt), lte(capsules.unlockAt, now))
    )
  }));
  const page = { offset: due, limit: NEXT_UNLOCKS };
  return { ...habit, nextUnlocks: await listUnopened(journal, page) };
}
