// The small modules, after their Kotlin and Swift.
import { Linking, NativeModules, Share } from 'react-native';
import { isIos, phone } from './phone';

export const ExpoLocalization = {
  getLocales: () =>
    phone.languages.map(languageTag => ({
      languageTag,
      languageCode: languageTag.split('-')[0]
    })),
  getCalendars: () => [phone.calendar]
};

export const ExpoLocalAuthentication = {
  getEnrolledLevelAsync: async () => phone.securityLevel,
  authenticateAsync: jest.fn(async () =>
    phone.securityLevel === 0
      ? { success: false, error: isIos ? 'passcode_not_set' : 'not_enrolled' }
      : phone.biometricResult
  )
};

export const ExpoKeepAwake = {
  activate: async tag => void phone.awakeTags.add(tag),
  deactivate: async tag => void phone.awakeTags.delete(tag)
};

const shield = async () => void (phone.shielded = true);
const unshield = async () => void (phone.shielded = false);

export const ExpoScreenCapture = isIos
  ? {
      enableAppSwitcherProtection: shield,
      disableAppSwitcherProtection: unshield
    }
  : { preventScreenCapture: shield, allowScreenCapture: unshield };

export const AppLock = {
  getTimeSinceBootMs: () => performance.now() + phone.elapsed,
  ...(isIos && {
    async setModalsHiddenAsync(isHidden) {
      if (phone.modal) phone.modal.isHidden = isHidden;
    },
    async dismissModalsAsync() {
      phone.modal?.cancel();
      phone.modal = null;
    }
  })
};

export const ExpoHaptics = {
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {})
};

export const ExpoVideo = {
  VideoPlayer: class extends globalThis.expo.EventEmitter {
    play = jest.fn();
    release = jest.fn();
    constructor(source) {
      super();
      phone.videoPlayer = Object.assign(this, { source });
    }
  }
};

const dialog = mode => ({
  open: options =>
    new Promise(resolve => {
      const close = result => {
        phone.dialog = null;
        resolve(result);
      };
      const pick = date =>
        close({ action: `${mode}SetAction`, timestamp: +date });
      phone.dialog = { mode, options, close, pick };
    }),
  async dismiss() {
    if (phone.dialog?.mode === mode)
      phone.dialog.close({ action: 'dismissedAction' });
  }
});

Object.assign(NativeModules, {
  RNCDatePicker: dialog('date'),
  RNCTimePicker: dialog('time'),
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  QuickBase64: {}
});

Object.defineProperty(NativeModules, 'RNViewShot', {
  value: { captureRef: jest.fn(async () => '/9j/4AAQ') }
});

Linking.openSettings.mockImplementation(async () => {
  phone.settingsPage = 'app';
});

Linking.sendIntent.mockImplementation(async action => {
  if (isIos || action !== 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM') {
    throw new Error('Unsupported');
  }
  phone.settingsPage = 'exactAlarms';
});

jest.spyOn(Share, 'share').mockImplementation(async ({ message }) => {
  if (phone.keepsShareSheetOpen) {
    return new Promise(cancel => (phone.modal = { cancel, isHidden: false }));
  }
  phone.shared.push({ content: message });
});
