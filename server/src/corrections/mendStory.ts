import { LIMITS } from '@evenbrief/core/contract/limits';
import { isSameLine, linesOf, toCard } from '@evenbrief/core/editorial/cards';
import { FAULTS } from '@evenbrief/core/editorial/proofread';
import { findReplaced } from '@evenbrief/core/editorial/toStory';
import { writeStories } from '@evenbrief/core/editorial/writeStories';
import { ModelError } from '@evenbrief/core/model/modelClient';

import { canCheckMeaning } from '../models/meaningProbe.ts';
import { isDatabaseUnavailable } from '../storage/database.ts';
import { withoutBarredLines } from '../writing/barredLines.ts';
import { assignmentFor, cardOf } from '../writing/dossier.ts';
import { writingOptions } from '../writing/writingOptions.ts';

import type { Revision } from '../publishing/composeStory.ts';
import type { Context } from '../services.ts';
import type { StoryRow } from '../storage/schema/stories.ts';
import type { Dossier } from '../writing/dossier.ts';
import type { Objection } from '@evenbrief/core/editorial/proofread';
import type { Card, Line, Refusal } from '@evenbrief/core/editorial/types';

export type PublishedDossier = Dossier & { story: StoryRow };

export interface Mending extends Revision {
  /** The writer gave no answer, so it is worth asking again. */
  isUnanswered: boolean;
}

export const toRefusal = ({ text, fault, reason }: Objection): Refusal => ({
  text,
  reason: `${fault}: ${reason}`,
});

/** A spare line may retell a dropped one in other words, so they all go with it. */
export function withoutFacts(card: Card, dropped: string[]): Card {
  const stands = ({ text }: Line): boolean => !dropped.some((each) => isSameLine(each, text));
  const [, ...facts] = linesOf(card);
  return toCard(
    { text: card.headline, evidence: card.headlineEvidence },
    facts.filter(stands),
    facts.every(stands) ? card.spareLines?.filter(stands) : []
  );
}

/** Drops the faulty facts, the gravest first, for as long as enough are left for a story. */
export function dropWhatCanBeSpared(card: Card, objections: Objection[]): Revision {
  const gravestFirst = objections
    .filter(({ text }) => card.facts.includes(text))
    .toSorted((a, b) => FAULTS.indexOf(a.fault) - FAULTS.indexOf(b.fault))
    .map(({ text }) => text);
  const surplus = Math.max(0, card.facts.length - LIMITS.minFacts);
  const faultySpares = objections
    .filter(({ line }) => line > card.facts.length)
    .map(({ text }) => text);
  const dropped = [...[...new Set(gravestFirst)].slice(0, surplus), ...new Set(faultySpares)];
  return {
    card: withoutFacts(card, dropped),
    replaced: dropped.map((previous) => ({ previous, current: null })),
  };
}

/** A checked and proofread card without the faulty lines, or `unanswered`, or undefined if none passed. */
async function rewrite(
  context: Context,
  dossier: PublishedDossier,
  objections: Objection[]
): Promise<Revision | 'unanswered' | undefined> {
  const { record, story } = dossier;
  const faulty = objections.map(({ text }) => text);
  const sound = withoutFacts(story, faulty);
  // Lines of the card so far skip the checks, so the faulty ones must not be among them.
  const basis = {
    ...dossier,
    story: { ...story, ...cardOf(sound) },
    record: { ...record, isOrdered: faulty.includes(story.headline) },
  };
  const assignment = await assignmentFor(context.db, basis);
  const refused = [...(assignment.refused ?? []), ...objections.map(toRefusal)];
  const commission = { ...assignment, passed: sound.facts, refused };

  const options = writingOptions(context, { repair: false, proofread: true });
  const [result] = await writeStories([commission], options).catch(async (error: unknown) => {
    context.signal.throwIfAborted();
    if (error instanceof ModelError) return [];
    if (isDatabaseUnavailable(error)) throw error;
    await canCheckMeaning(context);
    return [];
  });
  if (!result || result.unanswered) return 'unanswered';

  const { checked } = withoutBarredLines({ dossier, checked: result.stories[0], refusals: [] });
  if (!checked || faulty.some((text) => isSameLine(text, checked.headline))) return undefined;
  const card = withoutFacts(checked, faulty);
  if (card.facts.length < LIMITS.minFacts) return undefined;
  const outdated = checked.replaced.map(({ previous }) => previous);
  return { card, replaced: findReplaced(story, card, [...faulty, ...outdated]) };
}

/** The story with its faulty lines rewritten or, failing that, dropped. It is still a whole story. */
export async function mendStory(
  context: Context,
  dossier: PublishedDossier,
  objections: Objection[]
): Promise<Mending> {
  const rewritten = await rewrite(context, dossier, objections);
  const isUnanswered = rewritten === 'unanswered';
  const revision =
    rewritten && !isUnanswered ? rewritten : dropWhatCanBeSpared(dossier.story, objections);
  return { ...revision, isUnanswered };
}
