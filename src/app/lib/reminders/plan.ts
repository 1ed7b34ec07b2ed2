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

export interface AwaitedProject {
  id: string;
  targetDate: string;
  /** The instant last scheduled for `targetDate`, or null if none was. */
  scheduledFireAt: number | null;
}

/** The records that still wait for their owner. */
export interface Awaited {
  capsules: { id: string; unlockAt: number }[];
  predictions: { id: string; revealAt: number }[];
  projects: AwaitedProject[];
  settings: Pick<Settings, 'dailyReminder' | 'reminderTime'>;
}

export interface DatedAlert {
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

export const getAlertId = (kind: DatedKind, recordId: string): string =>
  `${kind}:${recordId}`;

const createAlert = (
  kind: DatedKind,
  id: string,
  fireAt: number
): DatedAlert => ({
  id: getAlertId(kind, id),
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

/**
 * Returns 09:00 local time on the target date. An alert that has already fired
 * keeps its instant, so that a time zone change cannot move it into the future.
 */
function getProjectFireAt(
  { targetDate, scheduledFireAt }: AwaitedProject,
  now: number
): number {
  const hasFired = scheduledFireAt !== null && scheduledFireAt <= now;
  return hasFired ? scheduledFireAt : projectReminderAt(targetDate);
}

export function planReminders(
  { capsules, predictions, projects, settings }: Awaited,
  now: number
): ReminderPlan {
  const alerts = [
    ...capsules.map(({ id, unlockAt }) => createAlert('capsule', id, unlockAt)),
    ...predictions.map(({ id, revealAt }) =>
      createAlert('prediction', id, revealAt)
    ),
    ...projects.map(project =>
      createAlert('project', project.id, getProjectFireAt(project, now))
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
