import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { promisify } from 'node:util';

import { DARK, LIGHT } from '@/components/theme/tokens';
import eas from '@/eas.json';
import lock from '@/package-lock.json';

/** The native files as Expo would write them for one of the profiles in eas.json. */
async function introspect(profile) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, EXPO_OFFLINE: '1', APP_VARIANT: '', ...eas.build[profile].env } },
  );
  return JSON.parse(stdout)._internal.modResults;
}

/** Android merges in what each library's own manifest asks for. */
function librariesPermissions() {
  return Object.keys(lock.packages)
    .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);
}

function androidPermissions({ android }) {
  const entries = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const names = new Set([...librariesPermissions(), ...entries.map((e) => e['android:name'])]);
  for (const entry of entries) {
    if (entry['tools:node'] === 'remove') names.delete(entry['android:name']);
  }
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

let production, development, application, infoPlist;

beforeAll(async () => {
  [production, development] = await Promise.all(['production', 'development'].map(introspect));
  [application] = production.android.manifest.manifest.application;
  ({ infoPlist } = production.ios);
});

describe('a production build', () => {
  test('asks Android only for background playback and vibration', () => {
    expect(androidPermissions(production)).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'VIBRATE',
    ]);
  });

  test('has no entitlement, and only the purpose text that the App Store demands', () => {
    expect(Object.entries(infoPlist).filter(([key]) => /Usage|Bonjour/.test(key))).toEqual([
      ['NSMicrophoneUsageDescription', expect.stringContaining('never records')],
    ]);
    expect(production.ios.entitlements).toEqual({});
  });

  test('keeps the library out of cloud backups', () => {
    expect(application.$['android:allowBackup']).toBe('false');
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('may play with the screen locked', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
    expect(application.service.map(({ $ }) => $['android:foregroundServiceType'])).toEqual([
      'mediaPlayback',
    ]);
  });

  test('has room on Android for ten imports of 20 MB', () => {
    const { gradleProperties } = production.android;
    const cap = gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
    expect(Number(cap.value)).toBeGreaterThan(10 * 20);
  });

  test('is laid out from left to right in every language', () => {
    expect(application.$['android:supportsRtl']).toBe('false');
    // iOS mirrors only an app that lists such a language.
    expect(infoPlist.CFBundleLocalizations).toBeUndefined();
  });

  test('turns to every orientation', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
    expect(application.activity[0].$['android:screenOrientation']).toBe('unspecified');
  });

  test("opens on the theme's own background, light and dark", () => {
    const splashOf = ({ resources }) =>
      resources.color.find(({ $ }) => $.name === 'splashscreen_background')._;
    expect(splashOf(production.android.colors)).toBe(LIGHT.background);
    expect(splashOf(production.android.colorsNight)).toBe(DARK.background);
  });
});

test('only a development build may reach the network', () => {
  expect(androidPermissions(development)).toEqual(
    [...androidPermissions(production), 'INTERNET'].sort(),
  );
  expect(development.ios.infoPlist).toHaveProperty('NSLocalNetworkUsageDescription');
  expect(eas.build.preview.env).toEqual(eas.build.production.env);
});
