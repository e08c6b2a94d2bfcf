import { AGENCY_SPELLINGS } from '../../clusters/reprints.ts';
import { namePattern } from './mentions.ts';

import type { Gazetteer } from '../cities/gazetteer.ts';
import type { Candidate } from './recentNews.ts';

const WIDER_DESK =
  /^(?:(?:nation(?:al)?|world|international|us|uk|ap|wire)(?:[-_](?:and[-_])?(?:news|world|politics))*)$/i;
const AGENCIES = [...Object.values(AGENCY_SPELLINGS), 'PA', 'CNN'].join('|');
const AGENCY_BYLINE = new RegExp(`\\b(?:${AGENCIES})\\b`);
const AGENCY_DATELINE = new RegExp(`\\((?:${AGENCIES})\\)`);

const NATIONAL_WORDING = new RegExp(
  `\\b(?:${[
    'nationwide|nationally|worldwide',
    '(?:across|around|throughout) (?:the )?(?:country|nation|world|UK|US|Britain|England)',
    'prime minister|central bank|interest rates|inflation|general election',
    '(?:federal|national|central|UK|US|U\\.S\\.) (?:government|budget|parliament|economy|election|minimum wage)',
    '(?:finance|foreign|defen[cs]e|interior|home|health|treasury) (?:minister|ministry|secretary)',
  ].join('|')})\\b`,
  'i'
);
const NATIONAL_BODIES = new RegExp(
  `(?<![Ss]tate )\\b(?:${[
    'White House|Congress|Senate|Pentagon|Supreme Court|Federal Reserve|Wall Street|Kremlin',
    'Parliament|Downing Street|House of (?:Commons|Lords|Representatives)|MPs|[Tt]he Chancellor',
    'Bank of (?:England|Canada)|Reserve Bank|United Nations|European Union|NATO|Nato|NASA|Nasa',
  ].join('|')})\\b|(?:^|[.,] |U\\.?S\\.? )President(?:-elect)? [A-Z]`,
  'm'
);

/** Countries that are also people's names or states. */
const AMBIGUOUS_COUNTRIES = new Set(['Chad', 'Georgia', 'Jersey', 'Jordan', 'Mexico']);

/** The sections that an article is filed under, by its feed and by its address. */
export function desksOf({ section, url }: Candidate): string[] {
  return [section ?? '', ...url.split('/').slice(3, -1)];
}

/**
 * Makes the test of whether a local feed's item, which does not name the town, is national or
 * world news. `text` is its title and text in plain letters.
 */
export function createWiderNewsTest(
  gazetteer: Gazetteer
): (article: Candidate, text: string) => boolean {
  const countries = new Set(gazetteer.towns.map((town) => town.nation.name));
  const countryPattern = namePattern([...countries.difference(AMBIGUOUS_COUNTRIES)]);

  return (article, text) =>
    desksOf(article).some((desk) => WIDER_DESK.test(desk)) ||
    AGENCY_BYLINE.test(article.byline ?? '') ||
    [AGENCY_DATELINE, NATIONAL_WORDING, NATIONAL_BODIES, countryPattern].some((sign) =>
      sign.test(text)
    );
}
