// The state that the doubles of the native modules share.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { AppState, Platform } from 'react-native';

export const isIos = Platform.OS === 'ios';

const root = fs.mkdtempSync(join(tmpdir(), 'amberpost-'));
afterAll(() => fs.rmSync(root, { recursive: true, force: true }));

export const folders = {
  app: `${root}/app`,
  documents: `${root}/app/${isIos ? 'Documents' : 'files'}`,
  cache: `${root}/app/${isIos ? 'Library/Caches' : 'cache'}`,
  tmp: `${root}/app/tmp`,
  /** The owner's own storage. */
  outside: `${root}/outside`
};

const newPhone = () => ({
  languages: ['en-US'],
  calendar: { firstWeekday: 1, uses24hourClock: false, timeZone: 'UTC' },
  freeBytes: 10e9,
  promptAnswer: 'granted',
  /** By access: the owner's last answer, and how often it was no. */
  answers: {},
  keychain: new Map(),
  keychainLocked: false,
  securityLevel: 3,
  biometricResult: { success: true },
  alerts: new Map(),
  shownAlerts: [],
  channels: new Map(),
  lastResponse: null,
  elapsed: 0,
  /** What the owner picks next. None cancels. */
  picks: [],
  pendingPicks: null,
  cancelsSheets: false,
  shared: [],
  audioMode: {},
  inCall: false,
  recorders: new Set(),
  players: new Set(),
  awakeTags: new Set(),
  shielded: false,
  /** When true, the share sheet stays presented as `modal`. */
  keepsShareSheetOpen: false,
  modal: null,
  settingsPage: null,
  dialog: null
});

export const phone = newPhone();

const presenceListeners = new Set();

export function setPresence(state) {
  AppState.currentState = state;
  for (const listener of [...presenceListeners]) listener(state);
}

beforeEach(() => {
  Object.assign(phone, newPhone());
  fs.rmSync(root, { recursive: true });
  for (const folder of Object.values(folders)) {
    fs.mkdirSync(folder, { recursive: true });
  }
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((type, listener) => {
    if (type === 'change') presenceListeners.add(listener);
    return { remove: () => presenceListeners.delete(listener) };
  });
});

export const uriOf = path => pathToFileURL(path).href;

/** Writes a file as native code would, and gives its URI. */
export function put(path, content) {
  fs.mkdirSync(dirname(path), { recursive: true });
  fs.writeFileSync(path, content);
  return uriOf(path);
}

export const filesBelow = folder =>
  [...fs.readdirSync(folder, { recursive: true })]
    .map(name => join(folder, name))
    .filter(path => fs.statSync(path).isFile());

export const codedError = code => Object.assign(new Error(code), { code });

/** TypedArray.cpp looks the constructor's name up in a fixed table. */
export function nativeBytes(bytes) {
  if (bytes.constructor.name !== 'Uint8Array') {
    throw new Error('unordered_map::at: key not found');
  }
  return bytes;
}

/** iOS asks once. Android asks again after one refusal. */
export function readPermission(access) {
  const { status = 'undetermined', refusals = 0 } = phone.answers[access] ?? {};
  const granted = status === 'granted';
  return { status, granted, canAskAgain: refusals < (isIos ? 1 : 2) };
}

export function askPermission(access) {
  const { granted, canAskAgain } = readPermission(access);
  if (!granted && canAskAgain) {
    const status = phone.promptAnswer;
    const refusals = phone.answers[access]?.refusals ?? 0;
    phone.answers[access] = {
      status,
      refusals: status === 'denied' ? refusals + 1 : 0
    };
  }
  return readPermission(access);
}
