import { DAY_MS } from '../contract/time.ts';
import { compareFacts } from '../editorial/compareFacts.ts';
import { findNames } from '../editorial/text/names.ts';
import { contentTerms, coverage } from '../editorial/text/terms.ts';
import { foldText } from '../filtering/phrases.ts';

import type { Story } from '../contract/story.ts';

const SAME_SHARE = 0.6;
const WIDEST_GAP_MS = 3 * DAY_MS;

type Telling = Pick<Story, 'headline' | 'facts' | 'sources'>;

interface Gist {
  text: string;
  terms: Set<string>;
  at: number;
}

const gists = new WeakMap<Telling, Gist>();

function gistOf(story: Telling): Gist {
  let gist = gists.get(story);
  if (!gist) {
    const text = [`${story.headline}.`, ...story.facts].join(' ');
    gist = {
      text,
      terms: new Set(contentTerms(story.headline)),
      at: Date.parse(story.sources[0]?.publishedAt ?? ''),
    };
    gists.set(story, gist);
  }
  return gist;
}

function namesAreIn(named: Gist, other: Gist): boolean {
  const text = foldText(other.text);
  return findNames(named.text).every((name) => text.includes(name));
}

/**
 * Whether two stories tell of one event. A wrong yes would hide news, so stories with different
 * sources must agree in headline, in whom and where they name, and in a fact.
 */
export function isSameEvent(a: Telling, b: Telling): boolean {
  if (a.sources.some(({ url }) => b.sources.some((source) => source.url === url))) return true;
  const [first, second] = [gistOf(a), gistOf(b)];
  return (
    Math.abs(first.at - second.at) <= WIDEST_GAP_MS &&
    Math.max(coverage(first.terms, second.terms), coverage(second.terms, first.terms)) >=
      SAME_SHARE &&
    compareFacts(a.headline, b.headline) === 'same' &&
    (namesAreIn(first, second) || namesAreIn(second, first)) &&
    a.facts.some((fact) => b.facts.some((other) => compareFacts(fact, other) === 'same'))
  );
}
