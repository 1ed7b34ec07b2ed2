import { addDays, set } from 'date-fns';
import type { Clock } from '~/app/lib/services/clock';
import type { Notifier, ScheduleResult } from '~/app/lib/services/notifier';
import type { Alert, Handset } from './handset';
import { createPermissions } from './permissions';

/** iOS keeps the last ones scheduled, not the soonest. Android throws. */
const LIMITS = { ios: 64, android: 500 };

const without = (alerts: Alert[], id: string): Alert[] =>
  alerts.filter(alert => alert.id !== id);

function nextDaily(
  { hour, minute }: NonNullable<Alert['daily']>,
  now: number
): number {
  const time = { hours: hour, minutes: minute, seconds: 0, milliseconds: 0 };
  const today = set(now, time).getTime();
  return today > now ? today : set(addDays(now, 1), time).getTime();
}

/** Shows each alert whose time has come, as the system would. */
function deliverDueAlerts(handset: Handset, now: number): void {
  const { pendingAlerts, shownAlerts, permissions } = handset.get();
  const due = pendingAlerts.filter(alert => alert.fireAt <= now);
  if (due.length === 0) return;
  handset.set({
    pendingAlerts: pendingAlerts.flatMap(alert => {
      if (alert.fireAt > now) return [alert];
      return alert.daily
        ? [{ ...alert, fireAt: nextDaily(alert.daily, now) }]
        : [];
    }),
    shownAlerts:
      permissions.notifications === 'granted'
        ? [...shownAlerts, ...due]
        : shownAlerts
  });
}

export function tapAlert(handset: Handset, id: string): void {
  handset.set({ presence: 'active' });
  handset.set({
    shownAlerts: without(handset.get().shownAlerts, id),
    unheardTap: id
  });
}

export function createNotifier(handset: Handset, clock: Clock): Notifier {
  const { permission, requestPermission } = createPermissions(handset);
  handset.subscribe(() => deliverDueAlerts(handset, clock.now()));

  const add = async (alert: Alert): Promise<ScheduleResult> => {
    const { os, pendingAlerts, permissions } = handset.get();
    if (permissions.notifications !== 'granted') return 'denied';
    if (alert.fireAt <= clock.now()) throw new Error('The date has passed');
    const alerts = [...without(pendingAlerts, alert.id), alert];
    if (os === 'android' && alerts.length > LIMITS.android) {
      throw new Error('Too many alarms');
    }
    handset.set({ pendingAlerts: alerts.slice(-LIMITS[os]) });
    return 'scheduled';
  };

  return {
    schedule: (id, fireAt, text) => add({ id, fireAt, text }),
    scheduleDaily: (id, daily, text) =>
      add({ id, daily, text, fireAt: nextDaily(daily, clock.now()) }),
    cancel: async id =>
      handset.set({ pendingAlerts: without(handset.get().pendingAlerts, id) }),
    cancelAll: async () => handset.set({ pendingAlerts: [] }),
    pendingIds: async () => handset.get().pendingAlerts.map(({ id }) => id),
    permission: () => permission('notifications'),
    requestPermission: () => requestPermission('notifications'),
    onTap(listener) {
      const report = (): void => {
        const { unheardTap } = handset.get();
        if (unheardTap === null) return;
        handset.set({ unheardTap: null });
        listener(unheardTap);
      };
      report();
      return handset.subscribe(report);
    }
  };
}
