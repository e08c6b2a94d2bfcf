import { getLocales } from 'expo-localization';

/** Undefined if the locale has no region, or a numbered one such as Latin America's 419. */
export function deviceRegion(): string | undefined {
  return getLocales()[0]
    .regionCode?.toUpperCase()
    .match(/^[A-Z]{2}$/)?.[0];
}
