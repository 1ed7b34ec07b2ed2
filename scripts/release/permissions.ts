import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { ROOT, runExpo } from './expo';

type Manifest = AndroidConfig.Manifest.AndroidManifest;

interface NativeConfig {
  android: { manifest: Manifest; releaseManifest?: Manifest };
  ios: Record<'infoPlist' | 'entitlements', Record<string, unknown>>;
}

/** All that the Android release may ask for. */
const ANDROID_PERMISSIONS = [
  'CAMERA',
  'RECORD_AUDIO',
  'MODIFY_AUDIO_SETTINGS', // Voice notes.
  'POST_NOTIFICATIONS',
  'SCHEDULE_EXACT_ALARM',
  'RECEIVE_BOOT_COMPLETED', // Alerts are set again after a restart.
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'DETECT_SCREEN_CAPTURE', // expo-screen-capture cannot start without it.
  'VIBRATE'
].map(name => `android.permission.${name}`);

/** All that the iOS app may ask for. It has no entitlement. */
const IOS_PERMISSIONS = [
  'Camera',
  'Microphone',
  'PhotoLibrary',
  'PhotoLibraryAdd', // Save Image, in the share sheet.
  'FaceID'
].map(name => `NS${name}UsageDescription`);

/** Info.plist keys that ask for something, or open the app's files to others. */
const IOS_POWERS =
  /UsageDescription$|^(UIBackgroundModes|NSBonjourServices|UIFileSharingEnabled|LSSupportsOpeningDocumentsInPlace)$/;

const compare = (
  what: string,
  found: string[],
  allowed: string[]
): string[] => [
  ...found
    .filter(name => !allowed.includes(name))
    .map(name => `${what} has ${name}`),
  ...allowed
    .filter(name => !found.includes(name))
    .map(name => `${what} lacks ${name}`)
];

/** The manifests of every installed package, which Android merges in. */
function libraryManifests(): Promise<Manifest[]> {
  const { packages } = JSON.parse(
    readFileSync(join(ROOT, 'package-lock.json'), 'utf8')
  );
  return Promise.all(
    Object.keys(packages)
      .filter(folder => folder.startsWith('node_modules/'))
      .map(folder => join(ROOT, folder, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map(AndroidConfig.Manifest.readAndroidManifestAsync)
  );
}

async function androidFaults({
  manifest,
  releaseManifest
}: NativeConfig['android']): Promise<string[]> {
  const declared = (from?: Manifest): Record<string, string | undefined>[] =>
    [
      ...(from?.manifest['uses-permission'] ?? []),
      ...(from?.manifest['uses-permission-sdk-23'] ?? [])
    ].map(({ $ }) => $);
  const own = [manifest, releaseManifest].flatMap(declared);
  const merged = new Set(
    [...own, ...(await libraryManifests()).flatMap(declared)].map(entry =>
      String(entry['android:name'])
    )
  );
  for (const entry of own) {
    if (entry['tools:node'] === 'remove')
      merged.delete(String(entry['android:name']));
  }
  const { $: application } =
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  return [
    ...compare('The Android release', [...merged], ANDROID_PERMISSIONS),
    ...(application['android:allowBackup'] === 'false' &&
    application['android:dataExtractionRules']
      ? []
      : ['The Android release lets the system copy its files'])
  ];
}

/** Says where the native configuration differs from the lists above. */
export async function permissionFaults(): Promise<string[]> {
  const config = JSON.parse(
    runExpo('config', '--type', 'introspect', '--json')
  );
  const { android, ios }: NativeConfig = config._internal.modResults;
  const locales: Record<string, { ios: object }> = config.locales;
  const powers = Object.keys(ios.infoPlist).filter(key => IOS_POWERS.test(key));
  return [
    ...(await androidFaults(android)),
    ...compare('Info.plist', powers, IOS_PERMISSIONS),
    ...compare('The entitlements file', Object.keys(ios.entitlements), []),
    ...Object.entries(locales).flatMap(([language, texts]) =>
      compare(
        `The "${language}" locale`,
        Object.keys(texts.ios),
        IOS_PERMISSIONS
      )
    )
  ];
}
