import { getCalendars } from 'expo-localization';
import type { Clock } from '~/app/lib/services/clock';
import { appLockModule } from './appLockModule';

export const clock: Clock = {
  now: () => Date.now(),
  uptime: () => performance.now(),
  getTimeSinceBootMs: () => appLockModule.getTimeSinceBootMs(),
  // `Date` and `Intl` keep the zone that the app started in.
  timeZone: () => getCalendars()[0].timeZone ?? 'UTC'
};
