import { execFileSync } from 'node:child_process';
import { beforeAll, expect, it } from 'vitest';

const env = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  GOOGLE_SERVICES_JSON: './secrets/google-services.json',
};
const readCommandJson = (...args) =>
  JSON.parse(execFileSync('npx', [...args, '--json'], { env, encoding: 'utf8' }));

let config;
let infoPlist;
let manifest;

beforeAll(() => {
  config = readCommandJson('expo', 'config', '--type', 'introspect');
  infoPlist = config._internal.modResults.ios.infoPlist;
  manifest = config._internal.modResults.android.manifest.manifest;
}, 120_000);

const listUsageDescriptions = () =>
  Object.keys(infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    // expo-dev-client removes this one from release builds.
    .filter((key) => key !== 'NSLocalNetworkUsageDescription')
    .sort();

it('has the Spanish text for every iOS permission', () => {
  const texts = Object.fromEntries(listUsageDescriptions().map((key) => [key, infoPlist[key]]));
  expect(texts).toEqual(config.locales.es.ios);
});

it('translates every iOS permission into English', () => {
  expect(Object.keys(config.locales.en.ios).sort()).toEqual(listUsageDescriptions());
});

it('requests no storage, microphone or overlay permission on Android', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(permissions.sort()).toEqual([
    'CAMERA',
    'INTERNET',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});

it('excludes the app’s files from Android backups and device transfers', () => {
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    // Device transfers ignore allowBackup. These rules limit them to shared preferences.
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
});

it('links the module that excludes the app’s files from iOS backups', () => {
  const { modules } = readCommandJson('expo-modules-autolinking', 'resolve', '--platform', 'apple');
  expect(JSON.stringify(modules)).toContain('BackupExclusionSubscriber');
});

it('does not register with FCM at launch', () => {
  expect(manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' },
  });
});

it('takes the path of google-services.json from the environment', () => {
  expect(config.android.googleServicesFile).toBe(env.GOOGLE_SERVICES_JSON);
});
