import { Mutex } from 'async-mutex';
import type { Journal } from '../journal/journal';
import type { Notifier } from '../services/notifier';
import { readAwaited } from './awaited';
import {
  type AlertTarget,
  type Awaited,
  DAILY_ALERT_ID,
  planReminders,
  type ReminderPlan
} from './plan';
import { saveProjectAlerts } from './projectAlertLog';

/** One fixed line for each kind. None holds the owner's words. */
export type AlertTexts = Record<AlertTarget['kind'], string>;

/** The time for which each alert was last scheduled, by its id. */
type Armed = Map<string, number>;

/**
 * Stable ids keep any alert from doubling, and a wanted alert is never
 * cancelled first, so dying halfway drops none.
 */
async function applyPlan(
  notifier: Notifier,
  { upcoming, inFlight, daily }: ReminderPlan,
  texts: AlertTexts,
  armed: Armed
): Promise<void> {
  // One whose date has moved into the past still waits for its old time.
  const arriving = inFlight.filter(
    ({ id, fireAt }) => (armed.get(id) ?? fireAt) === fireAt
  );
  const wanted = new Set([...upcoming, ...arriving].map(alert => alert.id));
  if (daily) wanted.add(DAILY_ALERT_ID);
  const pending = await notifier.pendingIds().catch((): string[] => []);
  // One refused call must not keep the others from being made.
  await Promise.allSettled(
    pending.filter(id => !wanted.has(id)).map(id => notifier.cancel(id))
  );
  await Promise.allSettled([
    ...upcoming
      .filter(
        ({ id, fireAt }) => armed.get(id) !== fireAt || !pending.includes(id)
      )
      .map(async ({ id, fireAt, kind }) => {
        const result = await notifier.schedule(id, fireAt, texts[kind]);
        if (result === 'scheduled') armed.set(id, fireAt);
      }),
    daily && notifier.scheduleDaily(DAILY_ALERT_ID, daily, texts.daily)
  ]);
}

/**
 * `all` schedules every alert again, because Android lists alerts that it
 * disarmed while the app was away. `changes` spares those that stand.
 */
export type Scope = 'all' | 'changes';

/**
 * Gives the function that brings the phone's alerts in line with the journal.
 * Runs never overlap, and calls made during one share the next.
 */
export function createRescheduler(
  journal: Journal,
  texts: AlertTexts
): (scope?: Scope) => Promise<ReminderPlan> {
  const { clock, notifier } = journal.services;
  const runs = new Mutex();
  let armed: Armed = new Map();
  let next: Promise<ReminderPlan> | null = null;

  const applyCurrentPlan = async (): Promise<{
    awaited: Awaited;
    plan: ReminderPlan;
  }> => {
    next = null;
    // The queue can be long, so the clock is read at its end.
    const { awaited, now } = await journal.read(async db => {
      const now = clock.now();
      return { awaited: await readAwaited(db, now), now };
    });
    const plan = planReminders(awaited, now);
    await applyPlan(notifier, plan, texts, armed);
    return { awaited, plan };
  };

  const rescheduleAlerts = async (): Promise<ReminderPlan> => {
    const { awaited, plan } = await runs.runExclusive(applyCurrentPlan);
    const scheduledAlerts = plan.upcoming.filter(
      ({ id, fireAt }) => armed.get(id) === fireAt
    );
    // This write is outside the mutex, because a running backup blocks it. If
    // it fails, the next run repeats it.
    await saveProjectAlerts(journal, awaited.projects, scheduledAlerts).catch(
      () => {}
    );
    return plan;
  };

  return (scope = 'all') => {
    if (scope === 'all') armed = new Map();
    return (next ??= rescheduleAlerts());
  };
}
