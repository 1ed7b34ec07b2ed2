// Puts doubles in place of the native halves of the phone's libraries. Their
// JavaScript halves run for real. A test imports this file before any adapter.
import { Platform } from 'react-native';
import * as audio from './audio';
import * as fileSystem from './fileSystem';
import * as notifications from './notifications';
import { isIos } from './phone';
import * as pickers from './pickers';
import * as storage from './storage';
import * as system from './system';
import * as views from './views';

jest.mock('react-native-nitro-modules', () => jest.requireActual('./nitro'));
jest.unmock('expo-file-system/legacy');

/** Each double is exported under the name of its native module. */
const doubles = {
  ...audio,
  ...fileSystem,
  ...notifications,
  ...pickers,
  ...storage,
  ...system,
  ExpoGo: null
};

const core = jest.requireMock('expo-modules-core');
for (const lookUp of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const preset = core[lookUp];
  core[lookUp] = name => (name in doubles ? doubles[name] : preset(name));
}
const presetView = core.requireNativeViewManager;
core.requireNativeViewManager = name => views[name] ?? presetView(name);

jest.spyOn(Platform, 'Version', 'get').mockReturnValue(isIos ? '18.0' : 34);

globalThis.requestIdleCallback = callback => setImmediate(callback);
