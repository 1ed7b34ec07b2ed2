import * as Alerts from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifier, ScheduleResult } from '~/app/lib/services/notifier';
import type { Permission } from '~/app/lib/services/system';
import { currentPermission, promptAnswer } from './permissions';
import { systemTexts } from './systemTexts';

const { DATE, DAILY } = Alerts.SchedulableTriggerInputTypes;
const CHANNEL_ID = 'reminders';

/** Setting it again only renames it, so it follows the phone's language. */
async function setChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Alerts.setNotificationChannelAsync(CHANNEL_ID, {
    name: systemTexts().alertChannel,
    importance: Alerts.AndroidImportance.HIGH
  });
}

const permission = async (): Promise<Permission> =>
  currentPermission(await Alerts.getPermissionsAsync());

export function createNotifier(): Notifier {
  // Without a handler, an alert stays hidden while the app is open.
  Alerts.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false
    })
  });

  /** Shared by the dozens of alerts that are scheduled together. */
  let preparing: Promise<Permission> | null = null;
  let lastTap: string | null = null;

  const add = async (
    identifier: string,
    body: string,
    trigger: Alerts.DateTriggerInput | Alerts.DailyTriggerInput
  ): Promise<ScheduleResult> => {
    preparing ??= setChannel()
      .then(permission)
      .finally(() => (preparing = null));
    if ((await preparing) !== 'granted') return 'denied';
    await Alerts.scheduleNotificationAsync({
      identifier,
      content: { body, sound: true },
      trigger: { ...trigger, channelId: CHANNEL_ID }
    });
    return 'scheduled';
  };

  return {
    permission,
    // iOS rounds down to the second, which would announce a locked capsule.
    schedule: (id, fireAt, text) =>
      add(id, text, { type: DATE, date: Math.ceil(fireAt / 1000) * 1000 }),
    scheduleDaily: (id, { hour, minute }, text) =>
      add(id, text, { type: DAILY, hour, minute }),
    cancel: Alerts.cancelScheduledNotificationAsync,
    cancelAll: Alerts.cancelAllScheduledNotificationsAsync,

    async pendingIds() {
      const requests = await Alerts.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },

    async requestPermission() {
      await setChannel();
      return promptAnswer(await Alerts.requestPermissionsAsync());
    },

    onTap(listener) {
      const report = (response: Alerts.NotificationResponse | null): void => {
        if (!response) return;
        Alerts.clearLastNotificationResponse();
        // The tap that starts the app can arrive both ways.
        const { date, request } = response.notification;
        const tap = `${request.identifier} ${date}`;
        if (tap === lastTap) return;
        lastTap = tap;
        listener(request.identifier);
      };
      const taps = Alerts.addNotificationResponseReceivedListener(report);
      report(Alerts.getLastNotificationResponse());
      return () => taps.remove();
    }
  };
}
