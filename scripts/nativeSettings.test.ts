import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { version } from '../package.json';
import { ROOT } from './lib/paths';

const readJson = (...command: string[]) =>
  JSON.parse(
    execFileSync(process.execPath, [...command, '--json'], {
      cwd: ROOT,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    }),
  );
const autolinking = (...args: string[]) => readJson('node_modules/expo/bin/autolinking', ...args, '-p', 'android');

const config = readJson('node_modules/expo/bin/cli', 'config', '--type', 'introspect');
const { android, ios } = config._internal.modResults;

/** The names of the native libraries that an Android build links. */
const linked: string[] = [
  ...autolinking('resolve').modules.map(({ packageName }) => packageName),
  ...Object.keys(autolinking('react-native-config').dependencies),
];

function permissionsOf(library: string): string[] {
  const manifest = path.join(ROOT, 'node_modules', library, 'android/src/main/AndroidManifest.xml');
  const text = existsSync(manifest) ? readFileSync(manifest, 'utf8') : '';
  return [...text.matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g)].map(([, name]) => name);
}

test("Android, with every linked library's manifest merged in, has only the permissions that the app uses", () => {
  const declared = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const removed = declared.filter((entry) => entry['tools:node'] === 'remove').map((entry) => entry['android:name']);
  const asked = new Set([...declared.map((entry) => entry['android:name']), ...linked.flatMap(permissionsOf)]);

  expect([...asked].filter((name) => !removed.includes(name)).sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE', // the offline banner
    'android.permission.DETECT_SCREEN_CAPTURE', // expo-screen-capture uses it unasked as it starts
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS', // the video player
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED', // reminders that outlast a restart
    'android.permission.VIBRATE', // a reminder's buzz
  ]);
});

test('the label on the home screen, the lock screen and the app switcher does not say what the app is for', () => {
  const androidLabel = android.strings.resources.string.find(({ $ }) => $.name === 'app_name')._;
  expect([androidLabel, ios.infoPlist.CFBundleDisplayName]).toEqual(['Monthly Check', 'Monthly Check']);
});

test('native libraries are linked although they are devDependencies', () => {
  expect(linked).toEqual(expect.arrayContaining(['expo-sqlite', 'expo-secure-store', 'react-native-svg']));
});

test('iOS asks for the photo library alone, with no entitlement or background mode', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(ios.entitlements).toEqual({});
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

test('a release build speaks only TLS beyond the local network', () => {
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(android.manifest.manifest.application[0].$['android:usesCleartextTraffic']).toBeUndefined();
});

test('Android backs nothing up', () => {
  expect(android.manifest.manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    // A transfer to a new phone ignores allowBackup. These rules let it take shared preferences alone, less the keys.
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
});

test('the database is built with SQLCipher on both platforms', () => {
  expect(android.gradleProperties).toContainEqual({ type: 'property', key: 'expo.sqlite.useSQLCipher', value: 'true' });
  expect(ios.podfileProperties['expo.sqlite.useSQLCipher']).toBe('true');
});

test("both platforms carry the package's version and take no update service", () => {
  expect(config.version).toBe(version);
  expect(ios.infoPlist.CFBundleShortVersionString).toBe(version);
  expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
  expect(linked).not.toContain('expo-updates');
});
