import { Mutex } from 'async-mutex';
import type { Journal } from '../journal/journal';
import type { Notifier } from '../services/notifier';
import { readAwaited } from './awaited';
import {
  type AlertTarget,
  DAILY_ALERT_ID,
  planReminders,
  type ReminderPlan
} from './plan';

/** One fixed line for each kind. None holds the owner's words. */
export type AlertTexts = Record<AlertTarget['kind'], string>;

/**
 * Schedules everything again, because Android lists alerts that it has
 * disarmed. Stable ids keep that from doubling any, and a wanted alert is never
 * cancelled first, so dying halfway drops none.
 */
async function applyPlan(
  notifier: Notifier,
  { upcoming, inFlight, daily }: ReminderPlan,
  texts: AlertTexts
): Promise<void> {
  const wanted = new Set([...upcoming, ...inFlight].map(alert => alert.id));
  if (daily) wanted.add(DAILY_ALERT_ID);
  const pending = await notifier.pendingIds().catch(() => []);
  // One refused call must not keep the others from being made.
  await Promise.allSettled(
    pending.filter(id => !wanted.has(id)).map(id => notifier.cancel(id))
  );
  await Promise.allSettled([
    ...upcoming.map(({ id, fireAt, kind }) =>
      notifier.schedule(id, fireAt, texts[kind])
    ),
    daily && notifier.scheduleDaily(DAILY_ALERT_ID, daily, texts.daily)
  ]);
}

/**
 * Gives the function that brings the phone's alerts in line with the journal.
 * Runs never overlap, and calls made during one share the next.
 */
export function createRescheduler(
  journal: Journal,
  texts: AlertTexts
): () => Promise<void> {
  const { clock, notifier } = journal.services;
  const runs = new Mutex();
  let next: Promise<void> | null = null;
  return () =>
    (next ??= runs.runExclusive(async () => {
      next = null;
      const now = clock.now();
      const awaited = await journal.read(db => readAwaited(db, now));
      await applyPlan(notifier, planReminders(awaited, now), texts);
    }));
}
