import { ModelError } from '../model/modelClient.ts';
import { readAnswer } from './answer.ts';
import { checkDraft } from './checkDraft.ts';
import { compareFacts } from './compareFacts.ts';
import { placeDraft } from './placeDraft.ts';
import { buildPrompt, storiesWanted } from './prompt.ts';

import type { ModelClient } from '../model/modelClient.ts';
import type { Answer } from './answer.ts';
import type { Assignment, AssignmentResult, CheckedStory, MeaningCheck, Refusal } from './types.ts';

export interface WritingOptions {
  model: ModelClient;
  meaning?: MeaningCheck;
  repair: boolean;
  /** Has a separate call read each finished card. A card that it does not answer for is held back. */
  proofread?: boolean;
  signal?: AbortSignal;
}

/** An assignment and what has come of it so far. */
interface Desk extends Assignment, AssignmentResult {
  /** Why its drafts could not be published. The repair call shows these to the model. */
  refused?: Refusal[];
  /** Sound facts of refused drafts, which the repair need not find again. */
  spareFacts: string[];
}

function retells(story: CheckedStory, other: CheckedStory): boolean {
  const sharesSource = story.sources.some(({ url }) =>
    other.sources.some((each) => each.url === url)
  );
  return (
    sharesSource &&
    story.facts.some((fact) => other.facts.some((each) => compareFacts(fact, each) === 'same'))
  );
}

const hasRoom = (desk: Desk): boolean => desk.stories.length < desk.maxStories;

async function draftAndCheck(
  desks: Desk[],
  { model, meaning, signal }: WritingOptions
): Promise<Answer> {
  const { request, shown } = buildPrompt(desks);
  const answer = readAnswer((await model.complete({ ...request, signal })).text);

  for (const draft of answer.drafts) {
    const placement = placeDraft(draft, desks, shown);
    const desk = desks.find((each) => each === placement?.assignment);
    if (!placement || !desk || !hasRoom(desk)) continue;

    const facts = [...desk.spareFacts, ...draft.facts];
    const { story, passed, refusals } = await checkDraft(
      { ...draft, facts },
      placement.reports,
      meaning
    );
    desk.refusals.push(...refusals);
    if (!story) {
      desk.refused = [...(desk.refused ?? []), ...refusals];
      if (desk.maxStories === 1) desk.spareFacts = passed;
    } else if (!desk.stories.some((other) => retells(story, other))) {
      desk.stories.push(story);
    }
  }
  return answer;
}

async function repair(desks: Desk[], options: WritingOptions): Promise<void> {
  try {
    await draftAndCheck(desks, options);
  } catch (error) {
    // The first call's stories are paid for and sound, so a failed repair must not lose them.
    if (!(error instanceof ModelError) || options.signal?.aborted) throw error;
    const reason = `The repair attempt failed: ${error.message}`;
    for (const desk of desks) desk.refusals.push({ text: '', reason });
  }
}

/**
 * One model call for all assignments, and one more if `repair` is set and a draft was refused or
 * the answer ran out of room. One result per assignment. Rejects with a `ModelError` if the first
 * call fails or is unreadable, and with the check's own error if meaning cannot be checked.
 */
export async function writeStories(
  assignments: Assignment[],
  options: WritingOptions
): Promise<AssignmentResult[]> {
  const desks = assignments.map((each): Desk => ({
    ...each,
    stories: [],
    refusals: [],
    spareFacts: [],
    unanswered: false,
  }));
  const staffed = desks.filter(({ reports }) => reports.length > 0);

  if (staffed.length > 0) {
    const { drafts, isComplete } = await draftAndCheck(staffed, options);
    if (drafts.length === 0 && !isComplete) {
      throw new ModelError('bad-answer', 'The model’s answer held no story in JSON.');
    }
    // A small model can use up its list on retellings of the first events.
    const ranOut = !isComplete || drafts.length >= storiesWanted(staffed);
    const unfinished = staffed.filter((desk) =>
      desk.refused ? hasRoom(desk) : ranOut && desk.stories.length === 0
    );
    if (options.repair && unfinished.length > 0) await repair(unfinished, options);
  }
  return desks.map(({ stories, refusals, unanswered }) => ({ stories, refusals, unanswered }));
}
