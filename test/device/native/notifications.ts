// After expo-notifications' TriggerRecords.swift, ExpoSchedulingDelegate.kt,
// NotificationPermissionsModule.kt and its emitter modules.
import { askPermission, isIos, phone, readPermission } from './phone';

const emitter = members =>
  Object.assign(new globalThis.expo.NativeModule(), members, {
    __expo_module_name__: 'double'
  });

const now = () => Date.now() + phone.elapsed;

function nextFire({ type, timestamp, hour, minute }) {
  if (type === 'date')
    return isIos ? timestamp - (timestamp % 1000) : timestamp;
  const next = new Date(now());
  next.setHours(hour, minute, 0, 0);
  return next > now() ? +next : next.setDate(next.getDate() + 1);
}

export const ExpoNotificationScheduler = {
  async scheduleNotificationAsync(identifier, content, trigger) {
    const { alerts } = phone;
    const fireAt = nextFire(trigger);
    if (isIos && fireAt <= now()) throw new Error('The interval must be > 0');
    alerts.delete(identifier);
    if (fireAt > now()) {
      alerts.set(identifier, { identifier, content, trigger, fireAt });
    }
    if (isIos && alerts.size > 64) alerts.delete([...alerts.keys()][0]);
    return identifier;
  },
  cancelScheduledNotificationAsync: async id => void phone.alerts.delete(id),
  cancelAllScheduledNotificationsAsync: async () => phone.alerts.clear(),
  getAllScheduledNotificationsAsync: async () => [...phone.alerts.values()]
};

/** Android says `denied` until they are on, even before it has asked. */
const forAlerts = response =>
  isIos || response.granted ? response : { ...response, status: 'denied' };

export const ExpoNotificationPermissionsModule = {
  getPermissionsAsync: async () => forAlerts(readPermission('notifications')),
  requestPermissionsAsync: async () => forAlerts(askPermission('notifications'))
};

export const ExpoNotificationChannelManager = {
  setNotificationChannelAsync: async (id, channel) =>
    void phone.channels.set(id, channel)
};

export const ExpoNotificationChannelGroupManager = {};

export const ExpoNotificationsEmitter = emitter({
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse: () => void (phone.lastResponse = null)
});

export const ExpoNotificationsHandlerModule = emitter({
  handleNotificationAsync: jest.fn()
});

export function passTime(milliseconds) {
  phone.elapsed += milliseconds;
  for (const request of phone.alerts.values()) {
    if (request.fireAt > now()) continue;
    phone.shownAlerts.push({ request, date: request.fireAt });
    if (request.trigger.type === 'daily')
      request.fireAt = nextFire(request.trigger);
    else phone.alerts.delete(request.identifier);
  }
}

/** The response is stored at once, and its event follows. */
export async function tapAlert(id) {
  const response = {
    notification: phone.shownAlerts.findLast(
      ({ request }) => request.identifier === id
    )
  };
  phone.lastResponse = response;
  await Promise.resolve();
  ExpoNotificationsEmitter.emit('onDidReceiveNotificationResponse', response);
}
