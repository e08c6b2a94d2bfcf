import { rawTimeZones } from '@vvo/tzdb';

const PASSED_OVER = new Set([
  // East of the rest of their country, with fewer than a million people.
  'America/Blanc-Sablon',
  'America/Danmarkshavn',
  'America/Noronha',
  'America/Punta_Arenas',
  'America/St_Johns',
  'Asia/Kamchatka',
  'Asia/Sakhalin',
  'Australia/Lord_Howe',
  'Pacific/Bougainville',
  'Pacific/Chatham',
  'Pacific/Gambier',
  'Pacific/Kanton',
  'Pacific/Kiritimati',
  'Pacific/Marquesas',
  // Level with Sydney in winter, and an hour behind it in summer.
  'Australia/Brisbane',
]);

// From west to east, so that a country's last entry stands.
const zoneByCountry = new Map(
  rawTimeZones
    .filter((zone) => !PASSED_OVER.has(zone.name))
    .toSorted((a, b) => a.rawOffsetInMinutes - b.rawOffsetInMinutes)
    .map((zone) => [zone.countryCode, zone.name])
);

/** The country's easternmost populous zone, where its morning comes first. */
export const countryZone = (country: string): string => zoneByCountry.get(country) ?? 'UTC';
