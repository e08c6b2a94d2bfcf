import type { AppConfig } from './src/config/appConfig';
import type { ConfigContext, ExpoConfig } from 'expo/config';

const HTTPS_ADDRESS = /^https:\/\/[^\s/@]+(\/\S*)?$/i;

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
    if (value && !(HTTPS_ADDRESS.test(value) && URL.canParse(value))) {
      problems.push(`${setting} (${field}) must be an https address`);
    }
    return value;
  }

  const extra: AppConfig = {
    apiUrl: address('API_URL', 'apiUrl'),
    keyService: {
      name: text('KEY_SERVICE_NAME', 'keyService.name'),
      keyPage: address('KEY_SERVICE_PAGE', 'keyService.keyPage'),
      url: address('KEY_SERVICE_URL', 'keyService.url'),
      model: text('KEY_SERVICE_MODEL', 'keyService.model'),
    },
  };
  if (problems.length > 0) {
    throw new Error(`Cannot build Evenbrief: ${problems.join('; ')}. See docs/phone-app.md.`);
  }
  return { ...config, extra };
}
