// Writers exchange these words freely, but they have other senses too. So they do not share a term,
// and stand in for each other only when a claim is read beside one source.
import { termsIn } from './terms.ts';
import { termSet } from './vocabulary.ts';

import type { Sentence } from './terms.ts';
import type { Token } from './tokens.ts';

const VERBS = `buy acquire purchase, beat defeat, sue lawsuit file, rescue save, slow ease cool,
  keep hold maintain retain, carry aboard board, hit strike, need require, build construct,
  finish complete, help aid assist, find discover, postpone delay, ban prohibit bar,
  approve pass adopt, raise rise hike, cut lower slash, cancel scrap axe, repair fix,
  halt stop suspend pause, choose select pick tap, reopen resume restart, supply provide,
  expand extend, due schedule, fund finance, move shift relocate, visit travel trip,
  reveal disclose unveil show, persuade convince, criticise slam condemn denounce, warn caution,
  suggest indicate signal, begin launch, end conclude, oust topple overthrow depose, leave depart,
  back support endorse, promise pledge vow, rise surge soar jump, fall plunge slump tumble,
  seize capture, sell sale, speak speech, fail failure, marry marriage, publish issue,
  reject refuse, ask request, change revise amend, create establish form, appoint name, win victory,
  cause spark trigger prompt, remain stay, throw hurl`;

const NOUNS = `ship vessel boat, plane aircraft jet airliner, company firm business, car vehicle,
  deal agreement pact, investigation inquiry probe, pupil student, road highway motorway,
  rail railway railroad, plant factory, shop store, lawmaker legislator, protest demonstration,
  power electricity, job position role, crash collision collide, search hunt manhunt, problem issue,
  bill legislation, poll survey, study research, fire wildfire, police cop, teenager teen,
  chief boss head, talks negotiation discussion, ceasefire truce, game match, title crown,
  mother mum mom, father dad, holiday vacation, country nation, video footage, photograph photo,
  concern worry fear, dispute row, resident local, soldier troops, doctor physician,
  bag luggage baggage`;

const QUALIFIERS = `day daily, week weekly, month monthly, year annual yearly, ill sick, large big,
  largest biggest, consecutive successive straight, possible potential, main primary`;

const SHORT_FORMS = `senator sen, representative rep, governor gov, general gen, lieutenant lt,
  colonel col, sergeant sgt, captain capt, professor prof, reverend rev, saint st, street st,
  mount mt, fort ft, republican gop, corporation corp, california calif, florida fla, michigan mich,
  wisconsin wis, arizona ariz, colorado colo, tennessee tenn, connecticut conn, minnesota minn,
  pennsylvania pa, virginia va, kentucky ky, north northern, south southern, east eastern,
  west western`;

function byTerm(groups: string): ReadonlyMap<string, string[]> {
  const near = new Map<string, string[]>();
  for (const group of groups.split(',').map(termSet)) {
    for (const term of group) near.set(term, [...(near.get(term) ?? []), ...group]);
  }
  return near;
}

export const COMMON_NOUNS = termSet(NOUNS.replace(/,/g, ' '));
const NEAR_WORDS = byTerm([VERBS, NOUNS, QUALIFIERS].join());
const NEAR_NAMES = byTerm(SHORT_FORMS);

function reread(
  claim: Sentence,
  given: ReadonlySet<string>,
  choicesFor: (token: Token, at: number) => string[] | undefined
): Sentence {
  const tokens = claim.tokens.map((token, at) => {
    if (!token.term || given.has(token.term)) return token;
    const near = choicesFor(token, at)?.find((term) => given.has(term) && !claim.terms.has(term));
    return near ? { ...token, term: near } : token;
  });
  return { ...claim, tokens, terms: new Set(termsIn(tokens)) };
}

/** The claim with each near synonym read as the source's own word. A name has no synonyms. */
export function inWordsOf(given: ReadonlySet<string>, claim: Sentence): Sentence {
  return reread(claim, given, ({ term, kind }, at) =>
    kind === 'word' || at === 0 ? NEAR_WORDS.get(term) : undefined
  );
}

/** The claim with "Senator" read as the source's "Sen.", and "Moldovan" as its "Moldova". */
export function inNamesOf(given: ReadonlySet<string>, claim: Sentence): Sentence {
  return reread(claim, given, ({ term, kind }) => {
    const country = kind === 'capitalised' ? /^(.{4,}a)n?$/.exec(term)?.[1] : undefined;
    return NEAR_NAMES.get(term) ?? (country ? [country, `${country}n`] : undefined);
  });
}
