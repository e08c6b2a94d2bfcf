import { SECOND_MS } from '@evenbrief/core/contract/time';
import { createChatClient } from '@evenbrief/core/model/chatClient';

import { SetupError } from '../setupError.ts';

import type { Settings } from '../settings.ts';
import type { ModelClient } from '@evenbrief/core/model/modelClient';

export function createDraftingModel(settings: Settings): ModelClient {
  const { MODEL_URL: url, MODEL_NAME: model, MODEL_KEY: key } = settings;
  if (url && model) {
    return createChatClient(
      { url, model, key },
      { timeoutMs: settings.MODEL_TIMEOUT_SECONDS * SECOND_MS }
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
