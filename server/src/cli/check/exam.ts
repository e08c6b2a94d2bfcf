import { HOUR_MS, SECOND_MS } from '@evenbrief/core/contract/time';
import { readAnswer } from '@evenbrief/core/editorial/answer';
import { toCard } from '@evenbrief/core/editorial/cards';
import { proofreadCards } from '@evenbrief/core/editorial/proofread';
import { writeStories } from '@evenbrief/core/editorial/writeStories';
import { ModelError } from '@evenbrief/core/model/modelClient';

import { readDecisions } from '../../editing/answer.ts';
import { editorRequest } from '../../editing/prompt.ts';
import { isServiceFailure } from '../../models/meteredModel.ts';
import { EDITOR_CASES, PROOF_CASES, WRITER_CASES } from './examCases.ts';

import type { EditorData } from '../../editing/prompt.ts';
import type { ProofCard, ProofData } from '@evenbrief/core/editorial/proofread';
import type { MeaningCheck, Report } from '@evenbrief/core/editorial/types';
import type { ModelClient, ModelUsage } from '@evenbrief/core/model/modelClient';

export interface RoleResult {
  role: 'editor' | 'writer' | 'proofreader';
  cases: number;
  /** One for each case that it got wrong. */
  misses: string[];
  seconds: number;
  /** Set if the role's call failed, and every case with it. */
  error?: ModelError;
}

export interface ExamResult {
  roles: RoleResult[];
  calls: number;
  usage: ModelUsage;
}

const PUBLISHERS = ['Meridian Wire', 'Lumera Courier'];
const FIRST_REPORT_AT = Date.parse('2030-01-15T09:00:00Z');

/** The exam is of the drafting model alone, so it needs no local model. */
const SUPPORTS_ALL: MeaningCheck = { supports: async (pairs) => pairs.map(() => true) };

function toReport([title, text]: [string, string], caseIndex: number, index: number): Report {
  return {
    publisher: PUBLISHERS[index] ?? '',
    title,
    text,
    url: `https://exam.example/${caseIndex}/${index}`,
    publishedAt: new Date(FIRST_REPORT_AT + index * HOUR_MS).toISOString(),
  };
}

async function examineEditor(model: ModelClient): Promise<string[]> {
  let itemCount = 0;
  const cases = EDITOR_CASES.map((each, index) => ({
    ...each,
    storyId: `s${index + 1}`,
    shown: each.items.map(([title, text], at) => ({
      n: ++itemCount,
      time: '01-15 11:30',
      by: `${PUBLISHERS[at]}, global`,
      title,
      text,
    })),
  }));
  const data: EditorData = {
    now: '2030-01-15 12:00',
    countries: ['GB', 'US'],
    threads: [],
    stories: cases.flatMap(({ storyId: id, story }) =>
      story ? { id, time: '01-15 06:00', ...story } : []
    ),
    groups: cases.map(({ shown }) => ({ items: shown })),
  };
  const { text } = await model.complete(editorRequest(data));
  const decisions = readDecisions(text, {
    items: new Map(cases.flatMap(({ shown }) => shown.map(({ n }) => [n, n]))),
    storyIds: new Map(data.stories.map(({ id }) => [id, id])),
  });
  return cases.flatMap(({ shown, storyId, isRight, miss }) => {
    const verdicts = shown.map(({ n }) => decisions.find(({ items }) => items.includes(n)));
    if (verdicts.includes(undefined)) return `gave no usable decision on "${shown[0]?.title}"`;
    return isRight(verdicts, storyId) ? [] : miss;
  });
}

/** Collects the lines drafted, and passes every card so that a poor proofreader costs the writer no marks. */
function asWriterAlone(model: ModelClient, drafted: string[]): ModelClient {
  return {
    async complete(request) {
      if (request.jsonSchema?.name !== 'proofs') {
        const answer = await model.complete(request);
        const lines = readAnswer(answer.text).drafts.flatMap(({ headline, facts }) => [
          headline,
          ...facts,
        ]);
        drafted.push(...lines.map(({ text }) => text));
        return answer;
      }
      const cards = (JSON.parse(request.user) as ProofData).cards.map(({ card }) => ({
        card,
        faults: [],
      }));
      return { text: JSON.stringify({ cards }), usage: { inputTokens: 0, outputTokens: 0 } };
    },
  };
}

async function examineWriter(model: ModelClient): Promise<string[]> {
  const assignments = WRITER_CASES.map(({ event, reports }, caseIndex) => ({
    maxStories: 1,
    event,
    reports: reports.map((wording, index) => toReport(wording, caseIndex, index)),
  }));
  const drafted: string[] = [];
  const results = await writeStories(assignments, {
    model: asWriterAlone(model, drafted),
    meaning: SUPPORTS_ALL,
    repair: true,
    proofread: true,
  });
  const failure = results.map((result) => result.failure).find(isServiceFailure);
  if (failure) throw failure;

  return WRITER_CASES.flatMap(({ event, tells, isWrong, miss }, index) => {
    const story = results[index]?.stories[0];
    const lines = story ? [story.headline, ...story.facts] : [];
    const wrong = drafted.find(isWrong);
    if (wrong) return `${miss}: "${wrong}"`;
    if (!story) return `wrote nothing that passed the checks on "${event}"`;
    return lines.some((line) => tells.test(line)) ? [] : `left out the main news of "${event}"`;
  });
}

async function examineProofreader(model: ModelClient): Promise<string[]> {
  const cards = PROOF_CASES.map(({ lines, latest }, caseIndex): ProofCard => {
    const [title = '', ...passages] = lines.map(([text, passage = text]) => passage);
    const report = toReport([title, passages.join(' ')], caseIndex, 0);
    const [headline = { text: '', evidence: [] }, ...facts] = lines.map(([text, quote = text]) => ({
      text,
      evidence: [{ url: report.url, quote }],
    }));
    const later = latest ? [toReport([latest, ''], caseIndex, 1)] : [];
    return { ...toCard(headline, facts), sources: [report, ...later] };
  });
  const verdicts = await proofreadCards(cards, { model });
  return PROOF_CASES.flatMap(({ lines, faulty, miss }, index) => {
    const faulted = verdicts[index]?.map(({ line }) => line);
    const headline = lines[0]?.[0];
    if (!faulted) return `gave no usable verdict on "${headline}"`;
    if (faulty === undefined) return faulted.length > 0 ? miss : [];
    if (!faulted.includes(faulty)) return miss;
    return new Set(faulted).size < lines.length ? [] : `objected to every line of "${headline}"`;
  });
}

const ROLES = [
  { role: 'editor', cases: EDITOR_CASES.length, examine: examineEditor },
  { role: 'writer', cases: WRITER_CASES.length, examine: examineWriter },
  { role: 'proofreader', cases: PROOF_CASES.length, examine: examineProofreader },
] as const;

/** Sets the model invented cases through the newsroom's own prompts. Stops if the service itself fails. */
export async function sitExam(model: ModelClient): Promise<ExamResult> {
  const result: ExamResult = { roles: [], calls: 0, usage: { inputTokens: 0, outputTokens: 0 } };
  const counted: ModelClient = {
    async complete(request) {
      result.calls++;
      const answer = await model.complete(request);
      result.usage.inputTokens += answer.usage.inputTokens;
      result.usage.outputTokens += answer.usage.outputTokens;
      return answer;
    },
  };
  for (const { role, cases, examine } of ROLES) {
    const start = performance.now();
    const outcome = await examine(counted).then(
      (misses) => ({ misses, error: undefined }),
      (error: unknown) =>
        error instanceof ModelError ? { misses: [], error } : Promise.reject(error)
    );
    result.roles.push({
      role,
      cases,
      ...outcome,
      seconds: (performance.now() - start) / SECOND_MS,
    });
    if (isServiceFailure(outcome.error)) break;
  }
  return result;
}
