import { COUNTRY_MARK } from '../grouping/cluster.ts';
import { agreedTerms, isTurn } from '../novelty.ts';

import type { EventReport } from '../eventReports.ts';
import type { Dossier } from './dossier.ts';
import type { Gist, Told } from './toldStories.ts';

/** Stories this alike belong to one running affair, such as a war, a manhunt or a storm. */
const SAME_AFFAIR = 0.3;
/** World news from one country is mostly of one affair, however it is worded. */
const SAME_AFFAIR_ABROAD = 0.2;
/** Stories this alike are mostly the same news. */
const SAME_NEWS = 0.5;
const STORIES_COMPARED = 3;
/** So many of a development's newsrooms must have a new word in their titles for it to count. */
const AGREEING = { share: 0.3, newsrooms: 2, newsroomsIfSuspect: 3 };
/** So many newsrooms seldom take up a story that has nothing new. */
const WIDELY_REPORTED = 7;

function closeness(a: Gist, b: Gist): number {
  let product = 0;
  b.weights.forEach((weight, term) => (product += weight * (a.weights.get(term) ?? 0)));
  return product;
}

/** How many new words make news, if none of them is a turn such as an arrest. */
function wordsNeeded(coverage: number, likeness: number): number {
  if (coverage >= WIDELY_REPORTED) return 1;
  return likeness >= SAME_NEWS ? 3 : 2;
}

/**
 * A large press repeats a story for days, and surrounds a big one with side pieces. Gives the reason
 * if a development's newsrooms agree on nothing that the stories near it have not said.
 */
export function whyNotToDraft(
  { development, others }: Dossier,
  reports: EventReport[],
  gist: Gist,
  near: Told[]
): string | undefined {
  const { arrivals, scope } = development.assessment;
  const coverage = arrivals.length;
  const countries = [...gist.weights.keys()].filter(
    (term) => scope === 'global' && term.startsWith(COUNTRY_MARK)
  );
  const related = near
    .map((story) => ({ story, likeness: closeness(story, gist) }))
    .filter(
      ({ story, likeness }) =>
        likeness >=
          (countries.some((term) => story.weights.has(term)) ? SAME_AFFAIR_ABROAD : SAME_AFFAIR) ||
        others.some((other) => other.story.id === story.id)
    )
    // A small story must not stand in for a much bigger one.
    .filter(({ story }) => coverage < WIDELY_REPORTED || 2 * story.newsrooms >= coverage)
    .sort((a, b) => b.likeness - a.likeness)
    .slice(0, STORIES_COMPARED);
  const [closest] = related;
  if (!closest) return undefined;

  const newsrooms = new Set(reports.map(({ newsroom }) => newsroom)).size;
  const isSuspect =
    closest.likeness >= SAME_NEWS || (related[STORIES_COMPARED - 1]?.likeness ?? 0) >= SAME_AFFAIR;
  const least = isSuspect ? AGREEING.newsroomsIfSuspect : AGREEING.newsrooms;
  const news = agreedTerms(reports, Math.max(least, AGREEING.share * newsrooms)).filter(
    (term) => !related.some(({ story }) => story.said.has(term))
  );
  const hasComeToPass = closest.story.isPreview && !gist.isPreview && newsrooms > least;
  const isNews =
    hasComeToPass || news.some(isTurn) || news.length >= wordsNeeded(coverage, closest.likeness);
  return isNews ? undefined : `its newsrooms agree on nothing new since story ${closest.story.id}.`;
}
