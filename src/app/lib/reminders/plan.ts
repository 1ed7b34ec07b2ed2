import { setHours } from 'date-fns/setHours';
import { millisecondsInHour } from 'date-fns/constants';
import type { Settings } from '../settings/settings';
import { dayStart } from '../time/days';
import { parseTime, type TimeOfDay } from './timeOfDay';

/** iOS keeps 64 requests and drops the rest. */
export const MAX_DATED_ALERTS = 60;

/** Without exact alarms, Android may deliver this late. */
export const DELIVERY_GRACE_MS = millisecondsInHour;

const PROJECT_REMINDER_HOUR = 9;

/** After a flight east, a project's alert still waits for the old zone's hour. */
const PROJECT_GRACE_MS = DELIVERY_GRACE_MS + 25 * millisecondsInHour;

export const DAILY_ALERT_ID = 'daily';

const DATED_KINDS = ['capsule', 'prediction', 'project'] as const;

type DatedKind = (typeof DATED_KINDS)[number];

export type AlertTarget = { kind: DatedKind; id: string } | { kind: 'daily' };

/** The records that still wait for their owner. */
export interface Awaited {
  capsules: { id: string; unlockAt: number }[];
  predictions: { id: string; revealAt: number }[];
  projects: { id: string; targetDate: string }[];
  settings: Pick<Settings, 'dailyReminder' | 'reminderTime'>;
}

interface DatedAlert {
  id: string;
  kind: DatedKind;
  fireAt: number;
}

export interface ReminderPlan {
  upcoming: DatedAlert[];
  /** Due, but perhaps not delivered yet: neither scheduled nor cancelled. */
  inFlight: DatedAlert[];
  daily: TimeOfDay | null;
}

const alertFor = (kind: DatedKind, id: string, fireAt: number): DatedAlert => ({
  id: `${kind}:${id}`,
  kind,
  fireAt
});

/** What a tapped alert was about, or null for an id that is not ours. */
export function alertTarget(alertId: string): AlertTarget | null {
  if (alertId === DAILY_ALERT_ID) return { kind: 'daily' };
  const kind = DATED_KINDS.find(kind => alertId.startsWith(`${kind}:`));
  return kind ? { kind, id: alertId.slice(kind.length + 1) } : null;
}

export const projectReminderAt = (targetDate: string): number =>
  setHours(dayStart(targetDate), PROJECT_REMINDER_HOUR).getTime();

export function planReminders(
  { capsules, predictions, projects, settings }: Awaited,
  now: number
): ReminderPlan {
  const alerts = [
    ...capsules.map(({ id, unlockAt }) => alertFor('capsule', id, unlockAt)),
    ...predictions.map(({ id, revealAt }) =>
      alertFor('prediction', id, revealAt)
    ),
    ...projects.map(({ id, targetDate }) =>
      alertFor('project', id, projectReminderAt(targetDate))
    )
  ].sort((a, b) => a.fireAt - b.fireAt || (a.id < b.id ? -1 : 1));
  return {
    upcoming: alerts
      .filter(({ fireAt }) => fireAt > now)
      .slice(0, MAX_DATED_ALERTS),
    inFlight: alerts.filter(
      ({ kind, fireAt }) =>
        fireAt <= now &&
        now - fireAt <
          (kind === 'project' ? PROJECT_GRACE_MS : DELIVERY_GRACE_MS)
    ),
    daily: settings.dailyReminder ? parseTime(settings.reminderTime) : null
  };
}
