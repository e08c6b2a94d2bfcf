import { countries } from 'countries-list';

import type { ICountry } from 'countries-list';

// Hermes has no Intl.DisplayNames.
export const COUNTRIES: Record<string, ICountry> = countries;

export function countryName(code: string): string {
  return COUNTRIES[code]?.name ?? code;
}
