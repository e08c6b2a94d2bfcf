import { LRUCache } from 'lru-cache';

import { countriesNamed } from './countriesNamed.ts';

import type { Article } from '../../storage/schema/articles.ts';

const LEAD_LENGTH = 300;

const WORLD_DESK = /\/(world|world-news|international|global|foreign)\//;
const HOME_DESK = /\/(politics|national|nation|homenews|home-news|society)\//;

export type Placeable = Pick<Article, 'title' | 'text' | 'url' | 'publisherCountry' | 'reach'>;

/** What one report shows of where its news is. */
export interface Clues {
  inTitle: ReadonlySet<string>;
  inLead: ReadonlySet<string>;
  /** The country of the desk that filed it: /australia-news/, or the paper's own /politics/. */
  desk: string | undefined;
  /** Its publisher offers it as foreign news. */
  isWorldNews: boolean;
}

export const leadOf = ({ text }: Placeable): string => text.slice(0, LEAD_LENGTH);

/** Addresses are in lower case, and names are known by their capitals. */
export function countryInAddress(words: string[]): string | undefined {
  const [code] = countriesNamed(
    words.join(' ').replace(/\b(u[sk]\b|[a-z])/g, (start) => start.toUpperCase())
  );
  return code;
}

function readClues(report: Placeable): Clues {
  const folders = report.url.toLowerCase().split('/').slice(3, -1);
  const path = `/${folders.join('/')}/`;
  const inTitle = countriesNamed(report.title);
  const isHomeDesk = HOME_DESK.test(path) && !WORLD_DESK.test(path);
  const desk = countryInAddress(folders) ?? (isHomeDesk ? report.publisherCountry : undefined);
  return {
    inTitle,
    inLead: countriesNamed(leadOf(report)),
    desk,
    // A paper's world feed also lists the home news of each of its editions.
    isWorldNews: WORLD_DESK.test(path) || (report.reach === 'global' && !desk),
  };
}

/** An event is placed again for each article that joins it. */
const remembered = new LRUCache<string, Clues, Placeable>({
  max: 4000,
  memoMethod: (_key, _stale, { context: report }) => readClues(report),
});

export const cluesOf = (report: Placeable): Clues =>
  remembered.memo(`${report.reach} ${report.url} ${report.title} ${leadOf(report)}`, {
    context: report,
  });
