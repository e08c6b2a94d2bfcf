import { ModelError } from './modelClient.ts';

import type { ModelClient } from './modelClient.ts';

/** The answer is one word, but a service refuses a limit below its model's least reasoning. */
const MAX_TOKENS = 2048;

/**
 * Proves a key with one small completion, since some services list their models to anyone.
 * Rejects with a `ModelError`.
 */
export async function checkKey(client: ModelClient, signal?: AbortSignal): Promise<void> {
  try {
    await client.complete({
      system: 'Answer in one word.',
      user: 'Say OK.',
      maxTokens: MAX_TOKENS,
      acceptsCutOff: true,
      signal,
    });
  } catch (error) {
    // An empty answer still shows that the service ran its model for this key.
    if (!(error instanceof ModelError && error.kind === 'bad-answer' && error.usage)) throw error;
  }
}
