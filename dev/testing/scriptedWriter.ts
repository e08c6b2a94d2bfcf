import { writeStories } from '@evenbrief/core/editorial/writeStories';

import type {
  Assignment,
  AssignmentResult,
  MeaningCheck,
  Report,
} from '@evenbrief/core/editorial/types';
import type { WritingOptions } from '@evenbrief/core/editorial/writeStories';
import type { ModelRequest } from '@evenbrief/core/model/modelClient';

/** Published on Thursday 5 March 2026, unless `fields` say otherwise. */
export function sampleReport(
  publisher: string,
  [title = '', ...sentences]: string[],
  fields: Partial<Report> = {}
): Report {
  const url = `https://news.example/${encodeURIComponent(`${publisher} ${title}`)}`;
  return {
    publisher,
    title,
    text: sentences.join(' '),
    url,
    publishedAt: '2026-03-05T08:00:00Z',
    ...fields,
  };
}

/** Leaves every refusal to the exact checks. */
export const agreeingMeaning: MeaningCheck = { supports: async (pairs) => pairs.map(() => true) };

/** Writes one event with a model that gives `answers` in turn, and fails on a call too many. */
export async function writeScripted(
  assignment: Omit<Assignment, 'maxStories'> & { maxStories?: number },
  answers: (object | string | Error)[],
  options: Partial<WritingOptions> = {}
): Promise<AssignmentResult & { requests: ModelRequest[] }> {
  const requests: ModelRequest[] = [];
  const complete = async (request: ModelRequest) => {
    const answer = answers[requests.push(request) - 1] ?? new Error('One call too many');
    if (answer instanceof Error) throw answer;
    const text = typeof answer === 'string' ? answer : JSON.stringify(answer);
    return { text, usage: { inputTokens: 0, outputTokens: 0 } };
  };
  const [result] = await writeStories([{ maxStories: 1, ...assignment }], {
    model: { complete },
    repair: false,
    ...options,
  });
  if (!result) throw new Error('The assignment got no result.');
  return { ...result, requests };
}
