import { SECOND_MS } from '../contract/time.ts';
import { readAnswer } from './chatAnswer.ts';
import { FULLEST_DIALECT, plainerDialect, writePayload } from './chatDialect.ts';
import { readFailure } from './chatFailure.ts';
import { postChat } from './chatTransport.ts';
import { ModelError } from './modelClient.ts';

import type { Dialect } from './chatDialect.ts';
import type { ModelAnswer, ModelClient, ModelConnection, ModelRequest } from './modelClient.ts';

const DEFAULT_TIMEOUT_MS = 60 * SECOND_MS;

/**
 * Speaks the chat-completions protocol to any service. It asks again only to find the dialect that
 * the service accepts; waiting out a quota or an outage is left to the caller. `timeoutMs` covers
 * the whole call, however slowly the answer trickles in.
 */
export function createChatClient(
  { url, model, key: typedKey }: ModelConnection,
  { timeoutMs = DEFAULT_TIMEOUT_MS }: { timeoutMs?: number } = {}
): ModelClient {
  const key = typedKey?.trim();
  let accepted = FULLEST_DIALECT;

  async function ask(
    request: ModelRequest,
    dialect: Dialect,
    signal: AbortSignal
  ): Promise<ModelAnswer> {
    const reply = await postChat(
      { url, model, key },
      writePayload(model, request, dialect),
      signal
    );
    const failure = readFailure(reply, key);
    if (!failure) {
      accepted = dialect;
      return readAnswer(reply.body, request);
    }
    const plainer = plainerDialect(dialect, request, failure);
    if (!plainer) throw failure.error;
    return ask(request, plainer, signal);
  }

  return {
    async complete(request) {
      if (key && /[^ -~]/.test(key)) {
        throw new ModelError('invalid-key', 'The key holds a character that no key has.');
      }
      const call = new AbortController();
      const stop = (): void => call.abort();
      const timer = setTimeout(stop, timeoutMs);
      request.signal?.addEventListener('abort', stop);
      if (request.signal?.aborted) stop();
      try {
        return await ask(request, accepted, call.signal);
      } catch (error) {
        if (!call.signal.aborted) throw error;
        throw request.signal?.aborted
          ? new ModelError('unavailable', 'The call was cancelled.')
          : new ModelError('timeout', `No answer came within ${timeoutMs / SECOND_MS} seconds.`);
      } finally {
        clearTimeout(timer);
        request.signal?.removeEventListener('abort', stop);
      }
    },
  };
}
