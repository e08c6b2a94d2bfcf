import { z } from 'zod';

import { ModelError } from './modelClient.ts';

import type { ModelAnswer, ModelRequest, ModelUsage } from './modelClient.ts';

const CHARACTERS_PER_TOKEN = 4;

const tokenCount = z.int32().nonnegative().optional().catch(undefined);
const contentPart = z.object({ type: z.string().optional(), text: z.string().catch('') });
const choice = z.object({
  finish_reason: z.string().toLowerCase().catch(''),
  message: z
    .object({ content: z.union([z.string(), z.array(contentPart)]) })
    .catch({ content: '' }),
});
const completionSchema = z.object({
  choices: z.array(choice),
  usage: z
    .object({ prompt_tokens: tokenCount, completion_tokens: tokenCount, total_tokens: tokenCount })
    .optional()
    .catch(undefined),
});

function joinContent(content: string | z.infer<typeof contentPart>[]): string {
  if (typeof content === 'string') return content;
  return content.map(({ type = 'text', text }) => (type === 'text' ? text : '')).join('');
}

function withoutReasoning(text: string): string {
  // In an answer that opens as JSON, a closing tag can only be quoted news.
  if (/^\s*[[{`]/.test(text)) return text;
  // Some chat templates write the opening tag themselves, so only the closing one arrives.
  const end = /<\/(think|thinking|thought)>/i.exec(text);
  if (end) return text.slice(end.index + end[0].length);
  return /^\s*<(think|thinking|thought)>/i.test(text) ? '' : text;
}

function withoutFence(text: string): string {
  return (/^```[a-z]*([\s\S]*)```$/i.exec(text.trim())?.[1] ?? text).trim();
}

function isWholeJson(text: string): boolean {
  try {
    return typeof JSON.parse(text) === 'object';
  } catch {
    return false;
  }
}

/** Estimates what the service leaves out, so that a token budget still holds. */
function countUsage(
  reported: z.infer<typeof completionSchema>['usage'],
  { system, user }: ModelRequest,
  content: string
): ModelUsage {
  const estimate = (text: string): number => Math.ceil(text.length / CHARACTERS_PER_TOKEN);
  const inputTokens = reported?.prompt_tokens ?? estimate(system + user);
  // Some services count reasoning in the total alone.
  const outputTokens = Math.max(
    reported?.completion_tokens ?? estimate(content),
    (reported?.total_tokens ?? 0) - inputTokens
  );
  return { inputTokens, outputTokens };
}

/** Accepts only an answer that the model itself brought to an end. */
export function readAnswer(body: unknown, request: ModelRequest): ModelAnswer {
  const completion = completionSchema.safeParse(body).data;
  const first = completion?.choices[0];
  if (!first) {
    throw new ModelError('unavailable', 'The reply is not a chat completion. Check the address.');
  }
  const content = joinContent(first.message.content);
  const usage = countUsage(completion.usage, request, content);

  if (/length|max_tokens/.test(first.finish_reason)) {
    throw new ModelError('too-large', 'The answer was cut off at its token limit.', undefined, {
      usage,
    });
  }
  if (first.finish_reason === 'error') {
    throw new ModelError('unavailable', 'The service failed mid-answer.', undefined, { usage });
  }
  const text = withoutFence(withoutReasoning(content));
  const flaggedInput = first.finish_reason.startsWith('content_filter');
  // A service may give no reason, or have a word of its own for "stop".
  if (flaggedInput || (first.finish_reason !== 'stop' && !isWholeJson(text))) {
    const reason = flaggedInput
      ? "The service's content filter withheld the answer."
      : 'The model did not finish its answer.';
    throw new ModelError('bad-answer', reason, undefined, { usage, flaggedInput });
  }
  if (!text) throw new ModelError('bad-answer', 'The answer is empty.', undefined, { usage });
  return { text, usage };
}
