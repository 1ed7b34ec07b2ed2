import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import en from './src/i18n-locales/app.en.json';
import es from './src/i18n-locales/app.es.json';

const APP_ID = 'app.amberpost.journal';
/** Raise it for every upload to either store. */
const BUILD_NUMBER = 1;

// As in src/common/palette.ts, which Expo's config loader cannot import.
const AMBER = { light: '#A84D08', dark: '#F5A524' };
const PAGE = { light: '#F2F2F2', dark: '#121110' };
const PAPER = '#FFFBF2';

/** Apple's codes for why the app and its libraries use each kind of API. */
const API_REASONS = {
  DiskSpace: ['E174.1'], // To check for room before writing.
  FileTimestamp: ['C617.1'], // Of the app's own files.
  SystemBootTime: ['35F9.1'], // To measure time inside the app.
  UserDefaults: ['CA92.1'] // The app's own.
};

export default {
  name: 'Amberpost',
  slug: 'amberpost',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: AMBER.light,
  icon: './assets/icons/icon.png',
  locales: {
    en: { ios: en.permissions },
    es: { ios: es.permissions }
  },

  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    icon: {
      light: './assets/icons/icon.png',
      dark: './assets/icons/icon-dark.png'
    },
    infoPlist: en.permissions,
    // The app brings its own AES-256, through OpenSSL.
    config: { usesNonExemptEncryption: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(
        ([kind, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${kind}`,
          NSPrivacyAccessedAPITypeReasons: reasons
        })
      )
    }
  },

  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    // The key never leaves the phone, so a copy of the files is of no use.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive.png',
      monochromeImage: './assets/icons/monochrome.png',
      backgroundColor: PAPER
    },
    // Without it, an alert can come an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM']
  },

  plugins: [
    './plugins/withoutPush',
    './plugins/withoutUnusedPermissions',
    './plugins/withOfflineRelease',
    ['./plugins/withAccent', AMBER],
    ['expo-audio', { enableBackgroundPlayback: false }],
    ['expo-camera', { barcodeScannerEnabled: false }],
    [
      'expo-localization',
      { supportedLocales: ['en', 'es'], supportsRTL: false }
    ],
    [
      'expo-notifications',
      { icon: './assets/icons/notification.png', color: AMBER.light }
    ],
    // Its rules also keep the files out of a phone-to-phone transfer.
    'expo-secure-store',
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 128,
        backgroundColor: PAGE.light,
        dark: {
          image: './assets/icons/splash.png',
          backgroundColor: PAGE.dark
        }
      }
    ],
    'react-native-quick-crypto'
  ]
} satisfies ExpoConfig;
