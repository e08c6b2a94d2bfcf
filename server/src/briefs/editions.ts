import { MORNINGS } from '@evenbrief/core/contract/brief';
import { WORLD } from '@evenbrief/core/contract/protocol';
import { LRUCache } from 'lru-cache';
import { IANAZone } from 'luxon';

import { coveredCountries } from '../catalog/catalog.ts';
import { countryZone } from '../catalog/countryZone.ts';

import type { Catalog } from '../catalog/catalog.ts';
import type { Edition, Morning } from '@evenbrief/core/contract/brief';

// An edition is named by its country, as `GB`, or by the world and a morning, as `ZZ-europe`.

/**
 * `zone` sets a morning's 06:00, and `lastZone` is its westernmost populous one. It serves readers
 * whose standard time is `westHours` or more ahead of UTC.
 */
const WORLD_MORNINGS: Record<Morning, { zone: string; lastZone: string; westHours: number }> = {
  asia: { zone: 'Pacific/Auckland', lastZone: 'Asia/Karachi', westHours: 4.5 },
  europe: { zone: 'Asia/Dubai', lastZone: 'Africa/Abidjan', westHours: -2 },
  americas: { zone: 'America/Sao_Paulo', lastZone: 'America/Los_Angeles', westHours: -Infinity },
};
const MIDWINTERS = [Date.UTC(2026, 0), Date.UTC(2026, 6)];

const worldEdition = (morning: Morning): string => `${WORLD}-${morning}`;

const morningOf = (edition: string): Morning | undefined =>
  MORNINGS.find((morning) => worldEdition(morning) === edition);

export const editionsOf = (catalog: Catalog): string[] => [
  ...coveredCountries(catalog).filter((country) => country !== WORLD),
  ...MORNINGS.map(worldEdition),
];

/** The edition as the API names it. */
export function describeEdition(edition: string): Edition {
  const morning = morningOf(edition);
  return morning ? { country: WORLD, morning } : { country: edition };
}

/** The easternmost populous zone of an edition, where its morning comes first. */
export function editionZone(edition: string): string {
  const morning = morningOf(edition);
  return morning ? WORLD_MORNINGS[morning].zone : countryZone(edition);
}

/** For a world edition, the populous zone where its day ends last. */
export function lastZoneOf(edition: string): string {
  const morning = morningOf(edition);
  return morning ? WORLD_MORNINGS[morning].lastZone : editionZone(edition);
}

// Standard time decides, so that nobody changes edition when the clocks change.
const worldEditions = new LRUCache<string, string>({
  max: 1000,
  memoMethod(zone) {
    const hours = Math.min(...MIDWINTERS.map((at) => new IANAZone(zone).offset(at))) / 60;
    return worldEdition(
      MORNINGS.find((each) => hours >= WORLD_MORNINGS[each].westHours) ?? 'europe'
    );
  },
});

/** The world edition for a reader in this time zone. */
export const worldEditionIn = (zone: string): string => worldEditions.memo(zone);
