import { MINUTE_MS, SECOND_MS } from '../contract/time.ts';
import { readAnswer, wasCrowdedOut } from './chatAnswer.ts';
import { callOptions, FULLEST_DIALECT, plainerDialect } from './chatDialect.ts';
import { connect } from './chatService.ts';
import { ModelError } from './modelClient.ts';

import type { ModelAnswer, ModelClient, ModelConnection, ModelRequest } from './modelClient.ts';

const DEFAULT_TIMEOUT_MS = 3 * MINUTE_MS;
/** Tokens added to a request's own limit. Each cut-off by reasoning moves on to the next. */
const EXTRA_ROOM = [0, 4000, 12_000, 28_000];

interface ChatOptions {
  /** Covers the whole call, however slowly the answer trickles in. */
  timeoutMs?: number;
  fetch?: typeof fetch;
}

function withCostOf(earlier: ModelAnswer, later: ModelAnswer): ModelAnswer {
  const inputTokens = earlier.usage.inputTokens + later.usage.inputTokens;
  const outputTokens = earlier.usage.outputTokens + later.usage.outputTokens;
  return { ...later, usage: { inputTokens, outputTokens } };
}

/**
 * Speaks the chat-completions protocol to any service. It asks again only to find the dialect that
 * the service accepts and the room that its model needs, and it remembers both. Waiting out a quota
 * or an outage is left to the caller.
 */
export function createChatClient(
  connection: ModelConnection,
  { timeoutMs = DEFAULT_TIMEOUT_MS, fetch: send = (...args) => fetch(...args) }: ChatOptions = {}
): Required<ModelClient> {
  const key = connection.key?.trim();
  const service = connect({ ...connection, key }, send);
  let accepted = FULLEST_DIALECT;
  let extraRoom = 0;

  async function ask(
    request: ModelRequest,
    room: number,
    dialect = accepted
  ): Promise<ModelAnswer> {
    const outcome = await service.generate({
      ...callOptions(request, dialect, request.maxTokens + room),
      abortSignal: request.signal,
    });
    if (!('error' in outcome)) {
      accepted = dialect;
      return readAnswer(outcome, request);
    }
    const plainer = plainerDialect(dialect, request, outcome);
    if (plainer) return ask(request, room, plainer);
    // The service has no such room to give, so the next call starts again from none.
    if (outcome.error.kind === 'too-large') extraRoom = 0;
    throw outcome.error;
  }

  async function askWithEnoughRoom(request: ModelRequest, room = extraRoom): Promise<ModelAnswer> {
    const answer = await ask(request, room);
    if (!answer.isCutOff || request.acceptsCutOff) return answer;
    if (!wasCrowdedOut(answer, request)) {
      // Most of the answer came, so only later calls get more room.
      extraRoom = Math.max(extraRoom, Math.ceil(request.maxTokens / 2));
      return answer;
    }
    const more = EXTRA_ROOM.find((each) => each > room);
    if (!more) return answer;
    extraRoom = more;
    try {
      return withCostOf(answer, await askWithEnoughRoom(request, more));
    } catch (error) {
      if (answer.text && error instanceof ModelError && error.kind === 'too-large') return answer;
      throw error;
    }
  }

  async function inTime<T>(
    signal: AbortSignal | undefined,
    work: (signal: AbortSignal) => Promise<T>
  ): Promise<T> {
    if (key && /[^ -~]/.test(key)) {
      throw new ModelError('invalid-key', 'The key holds a character that no key has.');
    }
    const call = new AbortController();
    const stop = (): void => call.abort();
    const timer = setTimeout(stop, timeoutMs);
    signal?.addEventListener('abort', stop);
    if (signal?.aborted) stop();
    try {
      return await work(call.signal);
    } catch (error) {
      if (!call.signal.aborted) throw error;
      throw signal?.aborted
        ? new ModelError('unavailable', 'The call was cancelled.')
        : new ModelError('timeout', `No answer came within ${timeoutMs / SECOND_MS} seconds.`);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', stop);
    }
  }

  return {
    async complete(request) {
      const answer = await inTime(request.signal, (signal) =>
        askWithEnoughRoom({ ...request, signal })
      );
      if (answer.text || request.acceptsCutOff) return answer;
      const reason = 'The model used up its tokens on reasoning.';
      throw new ModelError('too-large', reason, undefined, { usage: answer.usage });
    },
    listModels: (signal) => inTime(signal, service.listModels),
  };
}
