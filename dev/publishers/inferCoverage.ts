import type { Coverage } from './standInFeed.ts';

/** Words of a feed's address that show a specialist beat, which no one country owns. */
const SPECIALIST_SECTIONS: Record<string, RegExp> = {
  technology: /\btech(nology)?\b|technica\b|computer\b|\b(geekwire|theverge|wired|rsswsjd)\b/,
  science: /\bscience/,
};
const WORLD_DESK = /world|\binternational\b|\b(aljazeera|newarab|themoscowtimes|politico\.eu)\b/;
const HOME_SECTION = /\b(business|politics|sports|health|entertainment)\b/;
const CITY_PAGE = /\/(?:city|local)\/([a-z-]+)\//;

const titleCase = (slug: string): string =>
  slug.replaceAll('-', ' ').replace(/\b[a-z]/g, (letter) => letter.toUpperCase());

/** An archive has no catalogue, so what a catalogue would say is read from the addresses. */
export function inferCoverage(feedUrl: string, articleUrl: string): Coverage {
  const city = CITY_PAGE.exec(articleUrl)?.[1];
  if (city) return { reach: 'local', city: titleCase(city) };

  const address = feedUrl.toLowerCase();
  const specialist = Object.entries(SPECIALIST_SECTIONS).find(([, words]) => words.test(address));
  if (specialist) return { reach: 'global', section: specialist[0] };
  if (WORLD_DESK.test(address)) return { reach: 'global', section: 'world' };

  const section = HOME_SECTION.exec(address)?.[1];
  return section ? { reach: 'national', section } : { reach: 'national' };
}
