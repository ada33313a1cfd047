import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withGradleProperties,
  withInfoPlist,
} from 'expo/config-plugins';

import { description, version } from './package.json';

const APP_ID = 'app.aksak.metronome';
const BACKGROUND = { light: '#F7F4EE', dark: '#111318' };

/** AsyncStorage stops at 6 MB on Android, and one import may bring 20. */
const ANDROID_DATABASE_MB = 512;

/** A development build loads its code from Metro, so it alone may use the network. */
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

/** Expo's template and libraries would add these. */
const BLOCKED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  ...(isDevelopmentBuild ? [] : ['INTERNET']),
];

const config: ExpoConfig = {
  name: 'Aksak',
  slug: 'aksak',
  scheme: 'aksak',
  description,
  version,
  icon: './assets/images/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/images/icon-adaptive.png',
      monochromeImage: './assets/images/icon-monochrome.png',
      backgroundColor: BACKGROUND.dark,
    },
  },
  web: { output: 'single', lang: 'en-GB', description, favicon: './assets/images/favicon.png' },
  experiments: { reactCompiler: true },
  plugins: [
    'expo-router',
    ['expo-dev-client', { addGeneratedScheme: isDevelopmentBuild }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 288,
        backgroundColor: BACKGROUND.light,
        dark: { image: './assets/images/splash-dark.png', backgroundColor: BACKGROUND.dark },
      },
    ],
    [
      'react-native-audio-api',
      {
        iosBackgroundMode: true,
        // The library links Apple's request for the microphone, and Apple wants a text for that.
        iosMicrophonePermission: 'Aksak never records and does not need the microphone.',
        androidForegroundService: true,
        androidFSTypes: ['mediaPlayback'],
        // These codecs would be downloaded during the build, and WAV needs none of them.
        disableFFmpeg: true,
        disableStaticExternalLibs: true,
      },
    ],
  ],
};

function withLargeDatabase(app: ExpoConfig): ExpoConfig {
  return withGradleProperties(app, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ANDROID_DATABASE_MB),
    );
    return gradle;
  });
}

/** Android would mirror the layout for Arabic or Urdu, but not transforms, drawings or touches. */
function withLeftToRightLayout(app: ExpoConfig): ExpoConfig {
  return withAndroidManifest(app, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:supportsRtl'] = 'false';
    // Otherwise a library that says "true" would fail the merging of manifests.
    application.$['tools:replace'] = 'android:supportsRtl';
    return manifest;
  });
}

/** expo-dev-client adds these keys to every build, to look for Metro. */
function withoutLocalNetwork(app: ExpoConfig): ExpoConfig {
  return withInfoPlist(app, (plist) => {
    delete plist.modResults.NSLocalNetworkUsageDescription;
    delete plist.modResults.NSBonjourServices;
    return plist;
  });
}

export default withLeftToRightLayout(
  withLargeDatabase(isDevelopmentBuild ? config : withoutLocalNetwork(config)),
);
