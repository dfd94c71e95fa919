import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.seedlet.family';
const IMAGES = './src/assets/images';
const NAVY = '#0F2952';
const FACE_ID_TEXT = {
  en: 'Seedlet uses Face ID to check that a parent is leaving child view or validating a mission.',
  fr: 'Seedlet utilise Face ID pour vérifier qu’un parent quitte la vue enfant ou valide une mission.',
};

// A debug build loads its code from Metro, so only the development scripts set this variable.
const isInternetAllowed = process.env.SEEDLET_ALLOW_INTERNET === '1';

const config: ExpoConfig = {
  name: 'Seedlet',
  slug: 'seedlet',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: NAVY,
  icon: `${IMAGES}/icon.png`,
  updates: { enabled: false },
  locales: {
    en: { ios: { NSFaceIDUsageDescription: FACE_ID_TEXT.en } },
    fr: { ios: { NSFaceIDUsageDescription: FACE_ID_TEXT.fr } },
  },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${IMAGES}/adaptive-icon.png`,
      monochromeImage: `${IMAGES}/monochrome-icon.png`,
      backgroundColor: NAVY,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      ...(isInternetAllowed ? [] : ['android.permission.INTERNET']),
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // Added by the push library that expo-notifications links.
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // Listed first: mods run in reverse order, so this one follows expo-notifications.
    './plugins/withoutPushEntitlement.js',
    './plugins/withAsyncStorageSize.js',
    './plugins/withIosSourceMap.js',
    ['expo-notifications', { icon: `${IMAGES}/notification-icon.png`, color: '#F5A623' }],
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_TEXT.en }],
    [
      'expo-splash-screen',
      {
        image: `${IMAGES}/splash.png`,
        imageWidth: 200,
        backgroundColor: NAVY,
        dark: { image: `${IMAGES}/splash.png`, backgroundColor: '#081730' },
      },
    ],
  ],
};

export default config;
