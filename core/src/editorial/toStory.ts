import { everyFactOf, isSameLine, quotedIn, toCard, toSource } from './cards.ts';
import { figuresDisagree, rivalTolls } from './compareFacts.ts';
import { closestFirst } from './passages.ts';
import { recentLabel } from './prompt.ts';
import { coverage, readSentence } from './text/terms.ts';

import type { Checked } from './checkDraft.ts';
import type { Assignment, Card, CheckedStory, Line } from './types.ts';

/** A new line with less of an old one's terms is about something else, and does not replace it. */
const SUCCESSOR_SHARE = 0.3;

/** The old lines that are no longer true, each with the new line that took its place. */
export function findReplaced(
  old: Pick<Card, 'headline' | 'facts' | 'spareLines'>,
  card: Card,
  outdated: string[]
): CheckedStory['replaced'] {
  const [before, after] = [
    [old.headline, ...everyFactOf(old)],
    [card.headline, ...everyFactOf(card)],
  ];
  const missingFrom =
    (lines: string[]) =>
    (text: string): boolean =>
      !lines.some((line) => isSameLine(line, text));
  const fresh = card.facts.filter(missingFrom(before)).map(readSentence);
  const headlines = [card.headline].filter(missingFrom(before)).map(readSentence);

  return before.filter(missingFrom(after)).flatMap((previous) => {
    const sentence = readSentence(previous);
    const isHeadline = previous === old.headline;
    const candidates = isHeadline ? headlines : [...fresh, ...headlines];
    const hasNewToll = candidates.some((line) => rivalTolls(sentence, line).length > 0);
    if (!hasNewToll && missingFrom(outdated)(previous)) return [];
    const successor =
      candidates.find((line) => isHeadline || figuresDisagree(sentence, line)) ??
      closestFirst(candidates, ({ terms }) => coverage(sentence.terms, terms) - SUCCESSOR_SHARE)[0];
    return { previous, current: successor?.text ?? null };
  });
}

export function toStory(
  { draft, facts, spareLines, reports, outdated }: Checked,
  headline: Line,
  { soFar, recent }: Assignment
): CheckedStory {
  const card = toCard(headline, facts, spareLines);
  const updated = recent?.find((_, at) => recentLabel(at) === draft.updates.toLowerCase());
  const old = soFar ?? updated;
  return {
    ...card,
    category: draft.category,
    sources: quotedIn([headline, ...facts, ...spareLines], reports).map(toSource),
    ...(updated && { updates: updated.id }),
    replaced: old ? findReplaced(old, card, outdated) : [],
  };
}
