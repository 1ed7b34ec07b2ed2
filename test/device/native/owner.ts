import fs from 'node:fs';
import { basename } from 'node:path';
import { interruptAudio, resumeAudio } from './audio';
import { passTime, tapAlert } from './notifications';
import { filesBelow, folders, phone, setPresence } from './phone';

const LEVELS = { none: 0, passcode: 1, biometric: 2 };
const RESULTS = {
  success: { success: true },
  cancelled: { success: false, error: 'user_cancel' },
  failed: { success: false, error: 'lockout' }
};

const change = changes => void Object.assign(phone, changes);

/** The owner of the phone whose native modules are doubled. */
export const owner = {
  leave() {
    interruptAudio();
    setPresence('background');
  },
  comeBack() {
    resumeAudio();
    setPresence('active');
  },
  wait: passTime,
  tapAlert,
  refusePrompts: () => change({ promptAnswer: 'denied' }),
  cancelSheets: () => change({ cancelsSheets: true }),
  leaveFree: freeBytes => change({ freeBytes }),
  lockKeystore: () => change({ keychainLocked: true }),
  enrol: enrollment => change({ securityLevel: LEVELS[enrollment] }),
  answerBiometrics: verdict => change({ biometricResult: RESULTS[verdict] }),
  choose: picks => change({ picks }),
  received: () => [
    ...phone.shared,
    ...filesBelow(folders.outside).map(path => ({
      name: basename(path),
      content: fs.readFileSync(path, 'utf8')
    }))
  ],
  alerts: () => phone.shownAlerts.map(({ request }) => request.content.body),
  isAwake: () => phone.awakeTags.size > 0,
  isShielded: () => phone.shielded,
  settingsPage: () => phone.settingsPage
};
