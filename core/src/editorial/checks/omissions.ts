// Every word of a line can be in its source, and what the line leaves out can still turn it.
import { dayOf } from '../text/days.ts';
import { contentTerms, coverage, termsIn } from '../text/terms.ts';
import { endsClause, takeUntil } from '../text/tokens.ts';
import { anyPhrase, wordSet } from '../text/wordList.ts';
import { isAttributed } from './attribution.ts';
import { hasNegation } from './negation.ts';

import type { Dateline } from '../text/days.ts';
import type { Sentence } from '../text/terms.ts';
import type { Token } from '../text/tokens.ts';
import type { Passage } from './check.ts';

const TESTIMONY = anyPhrase(
  '(?:court|jury|jurors|judge|trial|inquest|inquiry|tribunal|hearing|panel|committee|mps) (?:ha(?:s|ve|d) |was |were |is |been |also )*(?:hear[ds]?|told)(?! (?:the )?(?:case|appeal|arguments))'
);
const ALLEGATION = anyPhrase('suspect\\w*|charged|(?:on|stands?|faces?) trial|in court');
const RETOLD_SHARE = 0.5;

/** Catches "A youth stabbed a girl" from "A youth stabbed a girl, a court has heard". */
export function testimonyFault(claim: Sentence, { sentences: [closest] }: Passage): string | null {
  const heard = closest && TESTIMONY.exec(closest.text)?.[0];
  if (!heard || isAttributed(claim) || TESTIMONY.test(claim.text) || ALLEGATION.test(claim.text))
    return null;
  return `In the source this is an allegation. Keep its "${heard}".`;
}

export const CONCESSIONS = wordSet('despite although though');

/** Catches "will study a link" from "will study a link, despite a consensus that there is none". */
export function concessionFault(claim: Sentence, { sentences: [closest] }: Passage): string | null {
  const tokens = closest?.tokens ?? [];
  const at = tokens.findIndex(({ word }) => CONCESSIONS.has(word));
  if (at < 0) return null;
  const clause = takeUntil(tokens.slice(at + 1), ({ word }) => word === ',' || word === ';');
  const isKept =
    hasNegation(claim.tokens) || coverage(new Set(termsIn(clause)), claim.terms) >= RETOLD_SHARE;
  return hasNegation(clause) && !isKept
    ? `The source casts doubt on this. Keep what follows its "${tokens[at]?.word}".`
    : null;
}

const REBUTTAL = new RegExp(
  `, (?:${[
    '(?:which|an?) [^,;]*\\b(?:was|were|is|been) (?:\\w+ )?(?:debunked|disprove[dn]|discredited|refuted|retracted|overturned|quashed)',
    'an? (?:\\w+ )?(?:claim|assertion|theory) [^,;]*\\b(?:rejected|false|debunked|unfounded|baseless)',
    'without (?:\\w+ ){0,2}(?:evidence|proof)',
  ].join('|')})\\b`
);

/** Catches "Reyl was convicted" from "Reyl was convicted, a verdict that was later quashed". */
export function rebuttalFault(claim: Sentence, { sentences: [closest] }: Passage): string | null {
  const found = closest && REBUTTAL.exec(closest.text);
  if (!found) return null;
  const doubted = closest.text.slice(0, found.index).split(/[,;] /).at(-1) ?? '';
  const verdict = found[0].split(' ').at(-1) ?? '';
  const isRetold = coverage(new Set(contentTerms(doubted)), claim.terms) >= RETOLD_SHARE;
  return isRetold && !contentTerms(verdict).some((term) => claim.terms.has(term))
    ? `The source casts doubt on this. Keep its "${found[0].slice(2)}".`
    : null;
}

const YEAR = /^(?:1[89]|20)\d\d$/;
const DATE_LEADS = wordSet('in on during until');
const PERIOD_PARTS = wordSet('the early mid late');
const LONG_PERIODS = wordSet('year spring summer autumn winter');
/** After one of these, a date may belong to another deed: "jailed for a theft in 2011". */
const OTHER_DEEDS = wordSet('for over of that to with as since from will would is are');

/** Whether the words at `at` give a time well before the report: "in 2011", "six years ago". */
export function isOldDateAt(tokens: Token[], at: number, dateline: Dateline): boolean {
  const [first, second, ...rest] = tokens.slice(at, at + 5);
  if (!first || !second) return false;
  if (first.word === 'last') {
    const isMonth = second.kind === 'date' && !second.word.endsWith('day');
    return tokens[at - 1]?.word !== 'the' && (isMonth || LONG_PERIODS.has(second.word));
  }
  if (second.word === 'ago') return /^(?:month|year|decade)/.test(first.figure?.unit ?? first.word);
  if (!DATE_LEADS.has(first.word)) return false;
  const today = dayOf(dateline);
  if (!today) return false;
  const date = takeUntil(
    [second, ...rest].filter(({ word }) => !PERIOD_PARTS.has(word)),
    ({ kind }) => kind !== 'date' && kind !== 'figure'
  );
  const year = date.find(({ written }) => YEAR.test(written));
  if (year) return Number(year.written) < Number(today.year);
  const recentMonths = [today, dayOf(dateline, -14)].map((day) => `@${day?.month.toLowerCase()}`);
  return first.word === 'in' && second.kind === 'date' && !recentMonths.includes(second.term);
}

/** Catches "Orwen Bank cut 2,000 jobs" from "Orwen Bank cut 2,000 jobs in 2011". */
export function oldDateFault(
  claim: Sentence,
  { sentences: [closest], dateline }: Passage
): string | null {
  if (!closest || !dateline) return null;
  const { tokens } = closest;
  for (const at of tokens.keys()) {
    if (!isOldDateAt(tokens, at, dateline)) continue;
    const date = tokens.slice(at, at + 2);
    const opens = at === 0 || tokens[at - 1]?.word === ',';
    const next = tokens.slice(at + 2);
    const after = takeUntil(
      next.slice(next.findIndex(({ kind, word }) => kind !== 'figure' && word !== ',')),
      endsClause
    );
    const before = takeUntil(tokens.slice(0, at).reverse(), endsClause);
    // In "Orwen in 2011 closed its mill", the date stands before the verb.
    const clause = opens ? after : [...before, ...(next[0]?.word.endsWith('ed') ? after : [])];
    const deed = new Set(termsIn(clause));
    const isRetold =
      coverage(deed, claim.terms) > RETOLD_SHARE && coverage(claim.terms, deed) > RETOLD_SHARE;
    const isDated = claim.tokens.some(
      ({ kind, written, word }) =>
        kind === 'date' || YEAR.test(written) || word === 'ago' || word === 'last'
    );
    if (isRetold && !isDated && (opens || !clause.some(({ word }) => OTHER_DEEDS.has(word)))) {
      return `This happened earlier. Keep the source’s "${date.map(({ written }) => written).join(' ')}".`;
    }
  }
  return null;
}
