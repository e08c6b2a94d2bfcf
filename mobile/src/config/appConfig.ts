import Constants from 'expo-constants';

export interface AppConfig {
  apiUrl: string;
  /** The model service that Key Setup points to. */
  keyService: { name: string; keyPage: string; url: string; model: string };
  /** An email address or a web page at which readers reach the operator. */
  contact?: string;
  privacyPage?: string;
}

/** The values that app.config.ts checked and put in the build. */
export function readAppConfig(): AppConfig {
  return Constants.expoConfig?.extra as AppConfig;
}
