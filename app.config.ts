import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

// The iCloud container and the Android backup are keyed by this identifier. Changing it after a
// release separates every user from their records.
const APPLICATION_ID = 'com.walktab.app';

// Both stores require a higher build number for each upload.
const BUILD_NUMBER = 1;

// The union of the PrivacyInfo.xcprivacy files of the installed libraries.
const REQUIRED_REASON_APIS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Walktab',
  slug: 'walktab',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    icon: {
      light: './assets/images/icon.png',
      dark: './assets/images/icon-dark.png',
      tinted: './assets/images/icon-tinted.png',
    },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The share sheet's "Save Image" action runs in the app's process and requires this key.
      NSPhotoLibraryAddUsageDescription: 'Walktab saves the summary image you chose to Photos.',
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASON_APIS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/images/icon-foreground.png',
      monochromeImage: './assets/images/icon-monochrome.png',
      backgroundColor: '#123D2B',
    },
    // With no backup rules, Auto Backup covers filesDir, which holds expo-sqlite's directory.
    allowBackup: true,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    // usePreventRemove intercepts Back through BackHandler, and React Navigation requires
    // predictive back to be off.
    predictiveBackGestureEnabled: false,
    // react-native-keyboard-controller expects adjustResize.
    softwareKeyboardLayoutMode: 'resize',
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 180,
        backgroundColor: '#F4F3EF',
        dark: { image: './assets/images/splash-dark.png', backgroundColor: '#0C0F0D' },
      },
    ],
    // The interface is in English, so a right-to-left system language must not mirror it.
    ['expo-localization', { supportsRTL: false }],
    // Mods run in reverse order: this plugin edits the output of the one listed after it.
    './plugins/with-private-icloud-container.ts',
    'react-native-cloud-storage',
    './plugins/with-ios-release-check.ts',
    './plugins/with-android-offline-release.ts',
    './plugins/with-android-release-signing.ts',
  ],
};

export default config;
