import { NAME_MARK, PLACED_BY_TITLE, TITLE_TERM_SHARE } from './cluster.ts';
import { themeOf } from './themes.ts';

import type { Cluster } from './cluster.ts';

/** What it adds to likeness if two clusters share one, and takes away if each has only its own. */
const SIGNS = {
  name: { shared: 0.16, apart: -0.13 },
  figure: { shared: 0.1, apart: -0.08 },
  theme: { shared: 0.13, apart: -0.04 },
};
/** Two titles that both name the country owe some of their likeness to that alone. */
const BOTH_PLACED_COST = 0.04;
/** An event that several reports have formed is likelier than a lone item to get one more. */
const ALLOWANCE = { any: 0.09, ifFormed: 0.32 };
/** The weights of an embedder that earns none and all of that. A weak one finds strangers alike. */
const EMBEDDER_WEIGHTS = { weak: 0.63, good: 0.8 };

const hasMark = ({ terms }: Cluster, mark: string): boolean =>
  terms.keys().some((term) => term[0] === mark);

export function shareName(a: Cluster, b: Cluster): boolean {
  const mentions = (one: Cluster, other: Cluster): boolean =>
    other.terms.keys().some((term) => term[0] === NAME_MARK && one.terms.has(term.slice(1)));
  return mentions(a, b) || mentions(b, a);
}

/** Each sign that a cluster shows, and how plainly, up to 1. */
type Signs = Map<unknown, number>;

const figuresOf = ({ terms }: Cluster): Signs =>
  new Map(terms.keys().flatMap((term) => (term[0] === '#' ? [[term, 1] as const] : [])));

/** A theme in passing, such as the hospital in the report of a crash, shows less than one in a title. */
function themesOf({ terms }: Cluster): Signs {
  const inTitle = TITLE_TERM_SHARE * Math.max(...terms.values());
  const themes: Signs = new Map();
  terms.forEach((weight, term) => {
    const theme = themeOf(term);
    if (theme !== undefined)
      themes.set(theme, Math.min(1, (themes.get(theme) ?? 0) + weight / inTitle));
  });
  return themes;
}

function weighSign(sign: keyof typeof SIGNS, ours: Signs, theirs: Signs): number {
  if (ours.size === 0 || theirs.size === 0) return 0;
  const shared = Math.max(
    ...ours.entries().map(([key, plainness]) => Math.min(plainness, theirs.get(key) ?? 0))
  );
  return shared > 0 ? shared * SIGNS[sign].shared : SIGNS[sign].apart;
}

/**
 * Two reports of a line each can tell one event with hardly a word in common. Among few events, it
 * says more that their names, figures and themes agree, or at least do not clash.
 */
export function circumstantialLikeness(a: Cluster, b: Cluster, meaningWeight: number): number {
  const { weak, good } = EMBEDDER_WEIGHTS;
  const earned = Math.max(0, Math.min(1, (meaningWeight - weak) / (good - weak)));
  const bothName = hasMark(a, NAME_MARK) && hasMark(b, NAME_MARK);
  const bothPlaced = a.terms.has(PLACED_BY_TITLE) && b.terms.has(PLACED_BY_TITLE);
  return (
    (bothPlaced ? -BOTH_PLACED_COST : 0) +
    (shareName(a, b) ? SIGNS.name.shared : Number(bothName) * SIGNS.name.apart) +
    weighSign('figure', figuresOf(a), figuresOf(b)) +
    weighSign('theme', themesOf(a), themesOf(b)) +
    earned * (ALLOWANCE.any + ALLOWANCE.ifFormed * (1 - 1 / Math.max(a.size, b.size)))
  );
}
