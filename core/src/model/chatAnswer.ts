import { z } from 'zod';

import { withoutReasoning } from '../editorial/readJson.ts';
import { ModelError } from './modelClient.ts';

import type { ModelAnswer, ModelRequest, ModelUsage } from './modelClient.ts';
import type { LanguageModelV4GenerateResult as Generated } from '@ai-sdk/provider';

const CHARACTERS_PER_TOKEN = 4;
const MAX_ANSWER_LENGTH = 1_000_000;

const tokenCount = z.int32().nonnegative().optional().catch(undefined);
const usageSchema = z
  .object({ prompt_tokens: tokenCount, completion_tokens: tokenCount, total_tokens: tokenCount })
  .catch({});

const estimateTokens = (text: string): number => Math.ceil(text.length / CHARACTERS_PER_TOKEN);

function textOf({ content }: Generated, type: 'text' | 'reasoning'): string {
  return content.map((part) => (part.type === type ? part.text : '')).join('');
}

/** Estimates what the service leaves out, so that a token budget still holds. */
function countUsage(generated: Generated, { system, user }: ModelRequest): ModelUsage {
  const reported = usageSchema.parse(generated.usage.raw);
  const inputTokens = reported.prompt_tokens ?? estimateTokens(system + user);
  const written = textOf(generated, 'reasoning') + textOf(generated, 'text');
  // Some services count reasoning in the total alone.
  const outputTokens = Math.max(
    reported.completion_tokens ?? estimateTokens(written),
    (reported.total_tokens ?? 0) - inputTokens
  );
  return { inputTokens, outputTokens };
}

/** Only an answer that was cut off may be empty. */
export function readAnswer(generated: Generated, request: ModelRequest): ModelAnswer {
  const text = textOf(generated, 'text').trim();
  const usage = countUsage(generated, request);
  const ending = generated.finishReason.raw?.toLowerCase() ?? '';

  if (generated.finishReason.unified === 'content-filter' || ending.startsWith('content_filter')) {
    const details = { usage, flaggedInput: true };
    throw new ModelError('bad-answer', 'A content filter withheld the answer.', undefined, details);
  }
  if (ending === 'error') {
    throw new ModelError('unavailable', 'The service failed mid-answer.', undefined, { usage });
  }
  if (text.length > MAX_ANSWER_LENGTH) {
    throw new ModelError('bad-answer', 'The answer is far longer than was asked for.');
  }
  if (ending === 'length' || ending === 'max_tokens') return { text, usage, isCutOff: true };
  if (!text) throw new ModelError('bad-answer', 'The answer is empty.', undefined, { usage });
  return { text, usage };
}

/** Whether reasoning, shown or hidden, left a cut-off answer less than half of its room. */
export function wasCrowdedOut({ text }: ModelAnswer, { maxTokens }: ModelRequest): boolean {
  return estimateTokens(withoutReasoning(text)) < maxTokens / 2;
}
