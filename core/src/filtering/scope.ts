import { WORLD } from '../contract/protocol.ts';

import type { Profile } from '../contract/profile.ts';
import type { Story } from '../contract/story.ts';

export type Coverage = Pick<Profile, 'scope' | 'country'>;

/** A reader whose country has no national coverage gets world news, not an empty timeline. */
export function availableCoverage(wanted: Coverage, coveredCountries: readonly string[]): Coverage {
  return wanted.scope !== 'global' && coveredCountries.includes(wanted.country)
    ? { scope: wanted.scope, country: wanted.country }
    : { scope: 'global', country: WORLD };
}

/** A world story about the reader's own country is national news there too. */
export function isInScope(story: Pick<Story, 'scope' | 'country'>, coverage: Coverage): boolean {
  const isAboutCountry = story.country === coverage.country;
  if (story.scope === 'global') return coverage.scope !== 'national' || isAboutCountry;
  return story.scope === 'national' && coverage.scope !== 'global' && isAboutCountry;
}
