import { SECOND_MS } from '@evenbrief/core/contract/time';
import { createChatClient } from '@evenbrief/core/model/chatClient';
import { EnvHttpProxyAgent, fetch as undiciFetch } from 'undici';

import { SetupError } from '../setupError.ts';

import type { Settings } from '../settings.ts';
import type { ModelClient } from '@evenbrief/core/model/modelClient';

const MAX_REPLY_BYTES = 2_000_000;

/** Node's own fetch gives up after five minutes, whatever MODEL_TIMEOUT_SECONDS allows. */
function createPatientFetch(): typeof fetch {
  const dispatcher = new EnvHttpProxyAgent({
    headersTimeout: 0,
    bodyTimeout: 0,
    maxResponseSize: MAX_REPLY_BYTES,
  });
  const send: typeof undiciFetch = (url, init) => undiciFetch(url, { ...init, dispatcher });
  return send as unknown as typeof fetch;
}

export function createDraftingModel(settings: Settings): ModelClient {
  const { MODEL_URL: url, MODEL_NAME: model, MODEL_KEY: key } = settings;
  if (url && model) {
    return createChatClient(
      { url, model, key },
      { timeoutMs: settings.MODEL_TIMEOUT_SECONDS * SECOND_MS, fetch: createPatientFetch() }
    );
  }
  const missing = new SetupError(
    url
      ? 'MODEL_NAME is not set. Name a model that the service at MODEL_URL offers.'
      : 'MODEL_URL is not set. Give the address of a chat-completions service, ending in /v1 or the like.'
  );
  // An API process drafts nothing, so it need not be trusted with the model's key.
  if (settings.ROLE === 'api') return { complete: () => Promise.reject(missing) };
  throw missing;
}
