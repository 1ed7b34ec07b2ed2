import { reloadAppAsync } from 'expo';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import * as Capture from 'expo-screen-capture';
import { AppState, type AppStateStatus, Linking, Platform } from 'react-native';
import type { Unsubscribe } from '~/app/lib/services/clock';
import type { Presence, Region, System } from '~/app/lib/services/system';
import { appLockModule } from './appLockModule';
import { eventLoop } from './eventLoop';

const ANDROID_12 = 31;
const FULL_BLUR = 1;

const isAndroid = Platform.OS === 'android';

/** For calls that fail only when there is no window or motor to act on. */
const ignoreFailure = (call: Promise<void>): void => void call.catch(() => {});

/** Holds may overlap: each has its own tag, and `end` learns if it was last. */
function holds(
  begin: (tag: string) => Promise<void>,
  end: (tag: string, wasLast: boolean) => Promise<void>
): () => Unsubscribe {
  const held = new Set<string>();
  let count = 0;
  return () => {
    const tag = `hold-${count++}`;
    held.add(tag);
    ignoreFailure(begin(tag));
    return () => {
      if (held.delete(tag)) ignoreFailure(end(tag, held.size === 0));
    };
  };
}

const toPresence = (state: AppStateStatus): Presence =>
  state === 'background' || state === 'inactive' ? state : 'active';

export const system: System = {
  ...eventLoop,
  os: isAndroid ? 'android' : 'ios',

  region() {
    const { firstWeekday, uses24hourClock } = getCalendars()[0];
    const weekStartsOn = (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY;
    return {
      languages: getLocales().map(({ languageTag }) => languageTag),
      weekStartsOn: weekStartsOn as Region['weekStartsOn'],
      uses24HourClock: uses24hourClock ?? false
    };
  },

  presence: () => toPresence(AppState.currentState),

  onPresence(listener) {
    const changes = AppState.addEventListener('change', state =>
      listener(toPresence(state))
    );
    return () => changes.remove();
  },

  keepAwake: holds(activateKeepAwakeAsync, deactivateKeepAwake),

  shieldScreen: isAndroid
    ? holds(Capture.preventScreenCaptureAsync, Capture.allowScreenCaptureAsync)
    : holds(
        () => Capture.enableAppSwitcherProtectionAsync(FULL_BLUR),
        async (_, wasLast) => {
          if (wasLast) await Capture.disableAppSwitcherProtectionAsync();
        }
      ),

  hideNativeModals() {
    if (isAndroid) return () => {};
    ignoreFailure(appLockModule.setModalsHiddenAsync(true));
    return () => ignoreFailure(appLockModule.setModalsHiddenAsync(false));
  },

  dismissNativeModals() {
    if (!isAndroid) ignoreFailure(appLockModule.dismissModalsAsync());
  },

  haptic: kind =>
    ignoreFailure(
      kind === 'seal'
        ? Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy)
        : Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
    ),

  openSettings: page =>
    page === 'exactAlarms' &&
    isAndroid &&
    Number(Platform.Version) >= ANDROID_12
      ? Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : Linking.openSettings(),

  reload: () => reloadAppAsync()
};
