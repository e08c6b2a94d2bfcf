import type { AppConfig } from './src/config/appConfig';
import type { ConfigContext, ExpoConfig } from 'expo/config';

const HTTPS_ADDRESS = /^https:\/\/[^\s/@]+(\/\S*)?$/i;
const EMAIL_ADDRESS = /^[^\s@/:?]+@[^\s@/:?]+\.[^\s@/:?]+$/;
// What both stores accept: Apple refuses an underscore, and Google a hyphen or a leading digit.
const APP_ID = /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i;
const VERSION = /^(\d{1,3})\.(\d{1,3})\.(\d{1,3})$/;

const isHttps = (value: string): boolean => HTTPS_ADDRESS.test(value) && URL.canParse(value);

/** A store refuses an upload unless this number has risen. 1.2.3 gives 1002003. */
function buildNumberOf(version = ''): number | undefined {
  return VERSION.exec(version)
    ?.slice(1)
    .reduce((number, part) => number * 1000 + Number(part), 0);
}

/** Adds the operator's settings to app.json. The app reads them through expo-constants. */
export default function configure({ config }: ConfigContext): Partial<ExpoConfig> {
  const problems: string[] = [];

  function text(setting: string, field: string): string {
    const value = process.env[setting]?.trim() ?? '';
    if (!value) problems.push(`${setting} (${field}) is not set`);
    return value;
  }

  // Both systems refuse plain http in a release, and the reader's key must never travel over it.
  function address(setting: string, field: string): string {
    const value = text(setting, field);
    if (value && !isHttps(value)) {
      problems.push(`${setting} (${field}) must be an https address`);
    }
    return value;
  }

  function optional(
    setting: string,
    isValid: (value: string) => boolean,
    form: string
  ): string | undefined {
    const value = process.env[setting]?.trim() || undefined;
    if (value && !isValid(value)) problems.push(`${setting} must be ${form}`);
    return value;
  }

  const appId = optional(
    'APP_ID',
    (id) => APP_ID.test(id),
    'letters and digits between dots, as in org.example.news'
  );
  const buildNumber = buildNumberOf(config.version);
  if (!buildNumber)
    problems.push('version in app.json must be three numbers under 1000, as in 1.2.3');

  const extra: AppConfig = {
    apiUrl: address('API_URL', 'apiUrl'),
    keyService: {
      name: text('KEY_SERVICE_NAME', 'keyService.name'),
      keyPage: address('KEY_SERVICE_PAGE', 'keyService.keyPage'),
      url: address('KEY_SERVICE_URL', 'keyService.url'),
      model: text('KEY_SERVICE_MODEL', 'keyService.model'),
    },
    contact: optional(
      'OPERATOR_CONTACT',
      (value) => EMAIL_ADDRESS.test(value) || isHttps(value),
      'an email or https address'
    ),
    privacyPage: optional('PRIVACY_PAGE', isHttps, 'an https address'),
  };
  if (problems.length > 0) {
    throw new Error(`Cannot build Evenbrief: ${problems.join('; ')}. See docs/phone-app.md.`);
  }
  return {
    ...config,
    ios: {
      ...config.ios,
      bundleIdentifier: appId ?? config.ios?.bundleIdentifier,
      buildNumber: String(buildNumber),
    },
    android: {
      ...config.android,
      package: appId ?? config.android?.package,
      versionCode: buildNumber,
    },
    plugins: [...(config.plugins ?? []), './plugins/withBackgroundLaunch.ts'],
    extra,
  };
}
