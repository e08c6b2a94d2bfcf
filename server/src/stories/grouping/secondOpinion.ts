import { brevityOf, calmOf, meaningLikeness } from './likeness.ts';

import type { Cluster } from './cluster.ts';

/** What a `ReportComparer` makes of the articles with these ids, if it has read them. */
export type SecondOpinion = (id: number, otherId: number) => Promise<number | undefined>;

/** Lower odds speak against one event, and higher ones for it. */
const EVEN_ODDS = -3.5;
/** The embedding of a paragraph is seldom far wrong, so long reports need this much more to gain. */
const FURTHER_ODDS_IF_LONG = 2;
const LIKENESS_PER_ODDS = 0.3;
const MOST_GAINED = 0.5;
const MOST_LOST = 0.4;
/** Reports less alike in meaning than this are not worth the model's time. */
const LEAST_MEANING = 0.25;
/** A larger event is better described by all its reports than by its first. */
const LARGEST_EVENT = 10;

interface Verdict {
  /** How far their likeness is above what it takes to join. */
  margin: number;
  openEvents: number;
}

/** Whether two clusters are one event. The model is asked only where it could turn the verdict. */
export async function reconsider(
  a: Cluster,
  b: Cluster,
  { margin, openEvents }: Verdict,
  ask: SecondOpinion
): Promise<boolean> {
  const calm = Math.max(a.size, b.size) > LARGEST_EVENT ? 0 : calmOf(a, b, openEvents);
  const length = 1 - (brevityOf(a) + brevityOf(b)) / 2;
  const mostGained = meaningLikeness(a, b) < LEAST_MEANING ? 0 : MOST_GAINED;

  function joinsAt(odds: number): boolean {
    const gained =
      LIKENESS_PER_ODDS * Math.max(0, odds - EVEN_ODDS - FURTHER_ODDS_IF_LONG * length);
    const lost = LIKENESS_PER_ODDS * Math.max(0, EVEN_ODDS - odds);
    return margin + calm ** 2 * Math.min(mostGained, gained) - calm * Math.min(MOST_LOST, lost) > 0;
  }
  const isInDoubt = joinsAt(Infinity) && !joinsAt(-Infinity);
  return isInDoubt ? joinsAt((await ask(a.id, b.id)) ?? EVEN_ODDS) : margin > 0;
}
