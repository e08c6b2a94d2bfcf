import { LIMITS } from '../contract/limits.ts';
import { independentNewsrooms } from '../filtering/newsrooms.ts';
import { ModelError } from '../model/modelClient.ts';
import { readAnswer } from './answer.ts';
import { isSameLine, toCard, toSource } from './cards.ts';
import { checkDraft, isWhole, standInTitles } from './checkDraft.ts';
import { isOneEvent } from './chooseSentences.ts';
import { compareFacts } from './compareFacts.ts';
import { placeDraft } from './placeDraft.ts';
import { buildPrompt, storiesWanted } from './prompt.ts';
import { proofreadCards } from './proofread.ts';
import { MUTE_PROOF_NEWSROOMS, thinningMutes } from './spareLines.ts';
import { toStory } from './toStory.ts';
import { REPEATED } from './wholeCard.ts';

import type { ModelClient } from '../model/modelClient.ts';
import type { Checked } from './checkDraft.ts';
import type { Objection } from './proofread.ts';
import type {
  Assignment,
  AssignmentResult,
  CheckedStory,
  Checking,
  Line,
  MeaningCheck,
  Refusal,
} from './types.ts';

export interface WritingOptions {
  model: ModelClient;
  meaning?: MeaningCheck;
  /** Sends a failed story back to the writer, once. */
  repair: boolean;
  /** Has a separate call read each finished card. A card that it does not answer for is held back. */
  proofread?: boolean;
  /** Whether the proofreader has shown that it can settle what the checks only doubt. */
  trustsProofreader?: Checking['trustsProofreader'];
  signal?: AbortSignal;
}

/** An assignment and what has come of it so far. */
interface Job extends Assignment, AssignmentResult {
  /** The drafts of the latest call. */
  drafts: Checked[];
  /** The lines of a single event that passed, which a repair need not prove again. */
  sound: Line[];
  /** The lines that the proofreader refused. */
  struck: Objection[];
}

const TOO_FEW = `A story needs a headline and ${LIMITS.minFacts} different facts that its sources support.`;
const THIN_WITHOUT = `Give spareFacts that leave ${LIMITS.minFacts} facts for a reader who hides`;

function retells(story: CheckedStory, other: CheckedStory): boolean {
  if (story.updates && story.updates === other.updates) return true;
  const sharesSource = story.sources.some(({ url }) =>
    other.sources.some((each) => each.url === url)
  );
  return (
    sharesSource &&
    story.facts.some((fact) => other.facts.some((each) => compareFacts(fact, each) === 'same'))
  );
}

/** One call. Fills each job's `drafts`, and marks those that the model did not get to. */
async function write(
  jobs: Job[],
  { model, meaning, proofread, trustsProofreader, signal }: WritingOptions
): Promise<void> {
  const commissions = jobs.map((job) =>
    job.refusals.length > 0
      ? {
          ...job,
          passed: job.drafts
            .flatMap(({ headline, facts }) => [headline ?? [], ...facts].flat())
            .map(({ text }) => text),
          refused: job.refusals,
        }
      : job
  );
  const { request, shown } = buildPrompt(commissions, meaning !== undefined);
  const { drafts, isComplete } = readAnswer((await model.complete({ ...request, signal })).text);
  const placed = drafts.map((draft) => ({ draft, ...placeDraft(draft, jobs, shown) }));
  // A small model can use up its list on retellings of the first events.
  const ranOut = !isComplete || drafts.length >= storiesWanted(jobs);

  await Promise.all(
    jobs.map(async (job) => {
      const own = placed.filter(({ assignment }) => assignment === job);
      const setting = {
        assignment: job,
        shown,
        meaning,
        isProofread: proofread,
        trustsProofreader: proofread ? trustsProofreader : undefined,
        passed: job.sound,
        spared: job.stories.flatMap(({ spareLines = [] }) => spareLines),
        struck: job.struck.map(toRefusal),
      };
      job.drafts = [];
      for (const { draft, reports = [] } of own) {
        if (isOneEvent(job) && job.drafts.some(isWhole)) break;
        job.drafts.push(await checkDraft(draft, { ...setting, reports }));
      }
      // A city may have no news, but an event was chosen to be written.
      job.unanswered = own.length === 0 && (ranOut || isOneEvent(job));
    })
  );
}

const toRefusal = ({ text, fault, reason }: Objection): Refusal => ({
  text,
  reason: `${fault}: ${reason}`,
});

/** Notes the objections, and takes away a headline that is among them. */
function strike(checked: Checked, objections: Objection[], job: Job): void {
  job.struck.push(...objections);
  checked.refusals.push(...objections.map(toRefusal));
  if (objections.some(({ text }) => text === checked.headline?.text)) checked.headline = undefined;
}

/** One call. Strikes the lines that it objects to, and takes away the drafts that it skips. */
async function proofread(
  jobs: Job[],
  options: WritingOptions,
  isLastReading: boolean
): Promise<void> {
  for (const job of isLastReading ? jobs.filter(isOneEvent) : []) {
    // No call follows in which to mend a headline, so a version under a source's title is read too.
    const draft = job.drafts.find(isWhole);
    const isInDoubt = draft && job.struck.some(({ line }) => line === 0);
    const [title] = isInDoubt
      ? standInTitles(draft, job, [...job.struck, { text: draft.headline?.text ?? '', reason: '' }])
      : [];
    if (draft && title) job.drafts.push({ ...draft, headline: title, refusals: [] });
  }
  const read = jobs.flatMap((job) =>
    job.drafts.flatMap((checked) =>
      checked.headline && isWhole(checked)
        ? {
            job,
            checked,
            card: {
              ...toCard(checked.headline, checked.facts, checked.spareLines),
              sources: checked.reports,
            },
          }
        : []
    )
  );
  const verdicts = await tolerating(jobs, options, () =>
    proofreadCards(
      read.map(({ card }) => card),
      options
    )
  );
  read.forEach(({ job, checked }, at) => {
    const objections = verdicts?.[at];
    if (objections) return strike(checked, objections, job);
    job.drafts = job.drafts.filter((each) => each !== checked);
    job.unanswered = true;
  });
  // Facts go only now, since what it refused in one version of a story is refused in the other.
  for (const { job, checked } of read) {
    const stands = ({ text }: Line): boolean => !job.struck.some((each) => each.text === text);
    checked.facts = checked.facts.filter(stands);
    checked.spareLines = checked.spareLines.filter(stands);
  }
}

/** The calls before this one are paid for, so its failure must not lose their stories. */
async function tolerating<Result>(
  jobs: Job[],
  { signal }: WritingOptions,
  call: () => Promise<Result>
): Promise<Result | undefined> {
  try {
    return await call();
  } catch (error) {
    if (!(error instanceof ModelError) || signal?.aborted) throw error;
    for (const job of jobs) job.failure = error;
    return undefined;
  }
}

/** Only a writer that gave a list of spare facts is asked for better ones. */
function muteFaults({ draft, reports }: Checked, story: CheckedStory): Refusal[] {
  if (!draft.spareFacts || independentNewsrooms(reports).length < MUTE_PROOF_NEWSROOMS) return [];
  return thinningMutes(story, reports.map(toSource)).map(({ publisher }) => ({
    text: '',
    reason: `${THIN_WITHOUT} ${publisher}.`,
  }));
}

/** Turns the job's whole drafts into stories. A single event's second try replaces its first. */
function collect(job: Job): void {
  // A line can be unclear or a repeat in the second version of a story and sound in the first.
  const isStruck = (line: string): boolean =>
    job.struck.some(
      ({ text, fault }) => text === line && fault !== 'unclear' && fault !== 'repeat'
    );
  const isReplaced = isOneEvent(job) && job.drafts.some(isWhole);
  job.stories = job.stories.filter(
    ({ headline, facts }) => !isReplaced && ![headline, ...facts].some(isStruck)
  );
  for (const story of job.stories)
    story.spareLines &&= story.spareLines.filter(({ text }) => !isStruck(text));
  const outdated = job.struck.filter(({ fault }) => fault === 'outdated').map(({ text }) => text);
  for (const checked of job.drafts) {
    job.refusals.push(...checked.refusals);
    if (isOneEvent(job)) job.sound.push(...checked.facts);
    if (!checked.headline || !isWhole(checked)) {
      job.refusals.push({ text: '', reason: TOO_FEW });
      continue;
    }
    const story = toStory(
      { ...checked, outdated: [...checked.outdated, ...outdated] },
      checked.headline,
      job
    );
    job.refusals.push(...muteFaults(checked, story));
    if (job.stories.length < job.maxStories && !job.stories.some((other) => retells(story, other)))
      job.stories.push(story);
  }
}

/** Whether a second try could give a story that is missing, or its leading or spare facts. */
function isWorthRepair(job: Job): boolean {
  if (job.failure) return false;
  if (job.unanswered) return job.stories.length === 0;
  if (job.refusals.some(({ reason }) => reason.startsWith(THIN_WITHOUT))) return true;
  return job.drafts.some((checked) => {
    if (!isWhole(checked))
      return checked.refusals.length > 0 && job.stories.length < job.maxStories;
    const lead = checked.draft.facts[0]?.text ?? '';
    const isLost = checked.refusals.some(
      ({ text, reason }) => isSameLine(text, lead) && reason !== REPEATED
    );
    return isOneEvent(job) && isLost;
  });
}

/**
 * One result per assignment, from one call to the writer and one to the proofreader, and one more
 * of each if a story is sent back. Rejects with a `ModelError` if the first call fails, and with
 * the check's own error if meaning cannot be checked.
 */
export async function writeStories(
  assignments: Assignment[],
  options: WritingOptions
): Promise<AssignmentResult[]> {
  const all = assignments.map((each): Job => ({
    ...each,
    stories: [],
    refusals: [],
    unanswered: false,
    drafts: [],
    sound: [],
    struck: [],
  }));
  const jobs = all.filter(({ reports }) => reports.length > 0);
  if (jobs.length > 0) await write(jobs, options);
  if (options.proofread) await proofread(jobs, options, false);
  jobs.forEach(collect);

  const sentBack = options.repair ? jobs.filter(isWorthRepair) : [];
  if (sentBack.length > 0) {
    await tolerating(sentBack, options, () => write(sentBack, options));
    const rewritten = sentBack.filter(({ failure }) => !failure);
    if (options.proofread) await proofread(rewritten, options, true);
    rewritten.forEach(collect);
  }
  return all.map(({ stories, refusals, unanswered, failure }) => ({
    stories,
    refusals,
    unanswered: stories.length === 0 && (unanswered || failure !== undefined),
    ...(failure && { failure }),
  }));
}
