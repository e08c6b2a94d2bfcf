import { COUNTRY_MARK } from '../grouping/cluster.ts';
import { agreedTerms, isTurn, leadingTerms } from '../novelty.ts';
import { isMajor } from '../ranking/assess.ts';
import { UPDATE_WINDOW_MS } from '../selection/splitEvent.ts';

import type { EventReport } from '../eventReports.ts';
import type { Dossier } from './dossier.ts';
import type { Gist, Told } from './toldStories.ts';

/** How alike two stories' terms are, from 0 to 1. */
const ALIKE = {
  /** World news from one country is mostly of one affair, however it is worded. */
  abroad: 0.2,
  /** They may belong to one running affair, such as a war, a manhunt or a storm. */
  related: 0.3,
  /** They surely do. */
  sameAffair: 0.44,
  sameEvent: 0.56,
  sameNews: 0.63,
};
const STORIES_COMPARED = 3;
/** So many of a development's newsrooms must have a new word in their titles for it to count. */
const AGREEING = { usual: { newsrooms: 2, share: 0.3 }, suspect: { newsrooms: 3, share: 0.35 } };
/** So many newsrooms seldom take up a story that has nothing new. */
const WIDELY_REPORTED = 7;
/** Beside a story with so many times its newsrooms, a development is probably a side piece. */
const OVERSHADOWING = 3;

/** How a development stands to the stories that readers already have. */
export interface Kinship {
  /** Why it gets no story of its own. */
  declined?: string;
  /** The story of another event that takes its reports, and is updated with their news. */
  adoptedBy?: string;
  /** The story, written or not, because of which it is declined. */
  retells?: string;
  /** The earlier story that it continues. */
  follows?: string;
}

interface Relative {
  story: Told;
  likeness: number;
}

function closeness(a: Gist, b: Gist): number {
  let product = 0;
  b.weights.forEach((weight, term) => (product += weight * (a.weights.get(term) ?? 0)));
  return product;
}

const newsroomsOf = (reports: EventReport[]): number =>
  new Set(reports.map(({ newsroom }) => newsroom)).size;

const isOwn = ({ id }: Told, { others }: Dossier): boolean =>
  others.some(({ story }) => story.id === id);

/** The closest first. */
function relativesOf(dossier: Dossier, gist: Gist, near: Told[]): Relative[] {
  const countries = [...gist.weights.keys()].filter(
    (term) => term.startsWith(COUNTRY_MARK) && dossier.development.assessment.scope === 'global'
  );
  const least = ({ weights }: Told): number =>
    countries.some((term) => weights.has(term)) ? ALIKE.abroad : ALIKE.related;
  return near
    .map((story) => ({ story, likeness: closeness(story, gist) }))
    .filter(({ story, likeness }) => likeness >= least(story) || isOwn(story, dossier))
    .sort((a, b) => b.likeness - a.likeness);
}

/** How many new words make news, if none of them is a turn such as an arrest. */
function wordsNeeded(likeness: number, isWidelyReported: boolean): number {
  if (likeness >= ALIKE.sameNews) return 4;
  if (isWidelyReported) return 1;
  return likeness >= ALIKE.sameAffair ? 3 : 2;
}

/** The story that has already said whatever the development's newsrooms agree on. */
function retoldStory(
  { development }: Dossier,
  reports: EventReport[],
  gist: Gist,
  relatives: Relative[]
): Told | undefined {
  if (isMajor(development.score)) return undefined;
  const coverage = development.assessment.arrivals.length;
  const isWidelyReported = coverage >= WIDELY_REPORTED;
  // Neither a much smaller story nor, in a backlog, the next day's stands in for a wide one.
  const canStandIn = ({ story, likeness }: Relative): boolean =>
    story.at.getTime() < development.happenedAt.getTime() + UPDATE_WINDOW_MS &&
    (2 * story.newsrooms >= coverage || likeness >= ALIKE.sameNews);
  const rivals = relatives
    .filter((relative) => !isWidelyReported || canStandIn(relative))
    .slice(0, STORIES_COMPARED);
  const [closest, , third] = rivals;
  if (!closest) return undefined;

  const isInShadow = closest.story.newsrooms >= OVERSHADOWING * coverage;
  const isSuspect =
    isInShadow || closest.likeness >= ALIKE.sameAffair || (third?.likeness ?? 0) >= ALIKE.related;
  const agreeing = AGREEING[isSuspect ? 'suspect' : 'usual'];
  const newsrooms = newsroomsOf(reports);
  const least = Math.max(agreeing.newsrooms, agreeing.share * newsrooms);
  const isUntold = (term: string): boolean => !rivals.some(({ story }) => story.said.has(term));
  const news = agreedTerms(reports, least).filter(isUntold);
  // Newsrooms have many words for one turn: a leader flees, is toppled or is ousted.
  const turned = reports.filter((report) => leadingTerms(report).filter(isTurn).some(isUntold));
  const hasComeToPass =
    !gist.isPreview &&
    newsrooms > agreeing.newsrooms &&
    rivals.every(
      (each) => each.story.isPreview || (each !== closest && each.likeness < ALIKE.sameEvent)
    );
  const isNews =
    hasComeToPass ||
    newsroomsOf(turned) >= least ||
    news.length >= wordsNeeded(closest.likeness, isWidelyReported);
  return isNews ? undefined : closest.story;
}

/**
 * A large press repeats a story for days, surrounds a big one with side pieces, and words one event
 * in so many ways that grouping can make it two.
 */
export function findKinship(
  dossier: Dossier,
  reports: EventReport[],
  gist: Gist,
  near: Told[]
): Kinship {
  const relatives = relativesOf(dossier, gist, near);
  const twin = relatives.find(
    ({ story, likeness }) =>
      likeness >= ALIKE.sameEvent &&
      story.isShown &&
      (isMajor(story.significance) || !isMajor(dossier.development.score)) &&
      !isOwn(story, dossier) &&
      reports.every(({ at }) => Math.abs(at - story.at.getTime()) < UPDATE_WINDOW_MS)
  )?.story;
  if (twin) return { declined: 'it took in reports that were grouped apart.', adoptedBy: twin.id };

  const retold = retoldStory(dossier, reports, gist, relatives);
  if (retold)
    return {
      declined: `its newsrooms agree on nothing new since story ${retold.id}.`,
      retells: retold.id,
    };
  const earlier = relatives.find(
    ({ story, likeness }) =>
      likeness >= ALIKE.sameAffair && story.isShown && story.at < dossier.development.happenedAt
  );
  return { follows: earlier?.story.id };
}
