import {
  isSubject,
  NAME_MARK,
  NAMED_BY_TITLE,
  PLACED_BY_TITLE,
  TITLE_TERM_SHARE,
} from './cluster.ts';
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
/** So do two that share a name and nothing else. */
const LONE_NAME_COST = 0.1;
/** An event that several reports have formed is likelier than a lone item to get one more. */
const ALLOWANCE = { any: 0.09, ifFormed: 0.32 };
/** The weights of an embedder that earns none and all of that. A weak one finds strangers alike. */
const EMBEDDER_WEIGHTS = { weak: 0.63, good: 0.8 };

const hasMark = ({ terms }: Cluster, mark: string): boolean =>
  terms.keys().some((term) => term[0] === mark);

export const shareMark = (a: Cluster, b: Cluster, mark: string): boolean =>
  a.terms.keys().some((term) => term[0] === mark && b.terms.has(term));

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

/** A half for each shared word that is neither a name nor a theme, and one for a figure above nine. */
function sharedDetails(a: Cluster, b: Cluster): number {
  const isName = (term: string): boolean => [a, b].some(({ terms }) => terms.has(NAME_MARK + term));
  return a.terms
    .keys()
    .filter(
      (term) => b.terms.has(term) && isSubject(term) && !isName(term) && themeOf(term) === undefined
    )
    .reduce((sum, term) => sum + (/^#\d\d/.test(term) ? 1 : 0.5), 0);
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
  const theme = weighSign('theme', themesOf(a), themesOf(b));
  const signs =
    theme + weighSign('figure', figuresOf(a), figuresOf(b)) - (bothPlaced ? BOTH_PLACED_COST : 0);
  const allowance =
    earned * (ALLOWANCE.any + ALLOWANCE.ifFormed * (1 - 1 / Math.max(a.size, b.size)));
  const sharedTheme = Math.max(0, theme) / SIGNS.theme.shared;
  const borneOut = Math.min(1, sharedDetails(a, b) + sharedTheme);
  // Where each title has a name of its own, the "power" of a firm's name is not enough.
  const bothTitled = a.terms.has(NAMED_BY_TITLE) && b.terms.has(NAMED_BY_TITLE);
  const sharesName = bothTitled ? shareMark(a, b, NAME_MARK) : shareName(a, b);

  // One town has many events, so a shared name counts only as far as something else bears it out.
  if (sharesName)
    return signs + borneOut * (allowance + SIGNS.name.shared) - (1 - borneOut) * LONE_NAME_COST;
  if (bothName) return signs + sharedTheme * allowance + SIGNS.name.apart;
  return signs + allowance;
}
