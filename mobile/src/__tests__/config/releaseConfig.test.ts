import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { FONTS } from '@/theme/typography';

import configure from '../../../app.config';
import withBackgroundLaunch from '../../../plugins/withBackgroundLaunch';

const SETTINGS = parseEnv(readFileSync('.env.example', 'utf8'));

function run(command: string, settings = SETTINGS) {
  const env = { ...process.env, EXPO_NO_DOTENV: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  const output = execFileSync('npx', [...command.split(' '), '--json'], { env, stdio: 'pipe' });
  return JSON.parse(output.toString());
}

const config = run('expo config --type introspect');
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;
const linked: { packageName: string; projects: { sourceDir: string }[] }[] = run(
  'expo-modules-autolinking resolve --platform android'
).modules;

/** What Gradle merges in from each Expo module's own manifest. */
function permissionsOfModules(): string[] {
  return linked
    .flatMap(({ projects }) => projects)
    .map(({ sourceDir }) => `${sourceDir}/src/main/AndroidManifest.xml`)
    .filter((file) => existsSync(file))
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*name="(.+?)"/g),
    ])
    .map(([, name]) => name);
}

test('the settings reach expo-constants', () => {
  expect(config.extra).toMatchObject({
    apiUrl: SETTINGS.API_URL,
    keyService: {
      name: SETTINGS.KEY_SERVICE_NAME,
      keyPage: SETTINGS.KEY_SERVICE_PAGE,
      url: SETTINGS.KEY_SERVICE_URL,
      model: SETTINGS.KEY_SERVICE_MODEL,
    },
    contact: SETTINGS.OPERATOR_CONTACT,
    privacyPage: SETTINGS.PRIVACY_PAGE,
  });
});

test('both stores get the operator’s identifier, and a build number made from the version', () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
    SETTINGS.APP_ID,
    SETTINGS.APP_ID,
  ]);
  expect(ios.infoPlist.CFBundleVersion).toBe(String(config.android.versionCode));

  jest.replaceProperty(process, 'env', SETTINGS);
  const codeOf = (version) => configure({ config: { version } }).android.versionCode;
  expect(['1.0.0', '1.0.12', '1.1.0', '2.0.0'].map(codeOf)).toEqual([
    1000000, 1000012, 1001000, 2000000,
  ]);
  expect(() => codeOf('1.1.0-beta')).toThrow('version in app.json');
  jest.restoreAllMocks();
});

test('iOS starts JavaScript on a launch that has no scene', async () => {
  const template = execFileSync('tar', [
    '-xOzf',
    require.resolve('expo/template.tgz'),
    'package/ios/HelloWorld/AppDelegate.swift',
  ]).toString();
  const { appDelegate } = withBackgroundLaunch({}).mods.ios;
  const edit = async (contents) =>
    (await appDelegate({ modResults: { contents }, modRequest: {} })).modResults.contents;

  const edited = await edit(template);
  expect(edited).toMatch(/didFinishLaunching[^]*initializeReactHost[^]*return super\.application/);
  expect(await edit(edited)).toBe(edited);
  await expect(edit('class AppDelegate {}')).rejects.toThrow('has changed');
  expect(config.plugins).toContain('./plugins/withBackgroundLaunch.ts');
});

test('a build names every setting that is missing or malformed', () => {
  const settings = {
    ...SETTINGS,
    API_URL: ' ',
    KEY_SERVICE_URL: 'http://ai.example.com/v1',
    OPERATOR_CONTACT: 'The desk',
  };
  expect(() => run('expo config', settings)).toThrow(
    'API_URL (apiUrl) is not set; KEY_SERVICE_URL (keyService.url) must be an https address; OPERATOR_CONTACT must be an email or https address.'
  );
});

test('Android gets exactly the permissions that the app uses', () => {
  const declared: Record<string, string>[] = manifest['uses-permission'].map(({ $ }) => $);
  const granted = new Set(permissionsOfModules());
  for (const { 'android:name': name, 'tools:node': rule } of declared) {
    if (rule === 'remove') granted.delete(name);
    else granted.add(name);
  }
  expect([...granted].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
});

test('Android plays in the background and keeps the identifier out of backups', () => {
  const [application] = manifest.application;
  expect(application.$['android:allowBackup']).toBe('false');
  expect(application.service.map(({ $ }) => $['android:foregroundServiceType'])).toEqual([
    'mediaPlayback',
  ]);
});

test('iOS has three background modes, no entitlement and no usage description', () => {
  expect([...ios.infoPlist.UIBackgroundModes].sort()).toEqual(['audio', 'fetch', 'processing']);
  expect(ios.entitlements).toEqual({});
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('every font is built in, and the development client is not', () => {
  expect(ios.infoPlist.UIAppFonts).toEqual(Object.values(FONTS).map((name) => `${name}.ttf`));
  expect(linked.map(({ packageName }) => packageName)).toContain('expo-audio');
  expect(linked.filter(({ packageName }) => packageName.startsWith('expo-dev-'))).toEqual([]);
});
