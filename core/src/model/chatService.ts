import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { AISDKError, APICallError } from '@ai-sdk/provider';
import { z } from 'zod';

import { PROVIDER_NAME } from './chatDialect.ts';
import { errorInside, readFailure } from './chatFailure.ts';
import { ModelError } from './modelClient.ts';

import type { ChatFailure } from './chatFailure.ts';
import type { ModelConnection } from './modelClient.ts';
import type { LanguageModelV4CallOptions, LanguageModelV4GenerateResult } from '@ai-sdk/provider';

const modelsSchema = z.array(z.object({ id: z.string().min(1) }));
const modelListSchema = z.union([
  z.object({ data: modelsSchema }).transform(({ data }) => data),
  modelsSchema,
]);

/** One request each, with no retry. A library's error holds the request, so none gets out. */
export interface ChatService {
  generate(
    options: LanguageModelV4CallOptions
  ): Promise<LanguageModelV4GenerateResult | ChatFailure>;
  listModels(signal: AbortSignal): Promise<string[]>;
}

const unreachable = (): ModelError => new ModelError('unavailable', 'Cannot reach the service.');

function notAnAnswer(body: unknown): ModelError {
  const isStream = typeof body === 'string' && /^data:/m.test(body);
  return new ModelError(
    'unavailable',
    isStream
      ? 'The service streams its answers, although it was asked not to.'
      : 'The reply is not a chat completion. Check the address.'
  );
}

function parseBody(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

export function connect({ url, model, key }: ModelConnection, send: typeof fetch): ChatService {
  const [address = '', query] = url.trim().split('?');
  const baseURL = address.replace(/(\/chat\/completions)?\/*$/, '');
  // A redirect is never followed, since the key must go to this address alone.
  const sendHere: typeof fetch = (target, init) => send(target, { ...init, redirect: 'manual' });
  const chatModel = createOpenAICompatible({
    name: PROVIDER_NAME,
    baseURL,
    queryParams: query ? Object.fromEntries(new URLSearchParams(query)) : undefined,
    apiKey: key,
    supportsStructuredOutputs: true,
    fetch: sendHere,
  }).chatModel(model);

  function explain(error: unknown): ChatFailure {
    if (!APICallError.isInstance(error)) {
      if (!AISDKError.isInstance(error)) throw unreachable();
      throw notAnAnswer(undefined);
    }
    const { statusCode: status, responseHeaders: headers, responseBody } = error;
    if (status === undefined || responseBody === undefined) throw unreachable();
    const body = parseBody(responseBody);
    const reply = status >= 200 && status < 300 ? errorInside(body) : { status, body };
    if (!reply) throw notAnAnswer(body);
    return readFailure({ ...reply, headers }, key);
  }

  return {
    async generate(options) {
      try {
        const generated = await chatModel.doGenerate(options);
        const reply = errorInside(generated.response?.body);
        return reply ? readFailure(reply, key) : generated;
      } catch (error) {
        return explain(error);
      }
    },

    async listModels(signal) {
      const { status, body } = await sendHere(`${baseURL}/models${query ? `?${query}` : ''}`, {
        headers: key ? { Authorization: `Bearer ${key}` } : {},
        signal,
      })
        .then(async (reply) => ({ status: reply.status, body: parseBody(await reply.text()) }))
        .catch(() => Promise.reject(unreachable()));
      if (status !== 200) throw readFailure({ status, body }, key).error;
      const models = modelListSchema.safeParse(body).data;
      if (!models) throw new ModelError('refused', 'The service does not list its models.');
      return [...new Set(models.map(({ id }) => id))].sort();
    },
  };
}
