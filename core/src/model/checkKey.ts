import { ModelError } from './modelClient.ts';

import type { ModelClient } from './modelClient.ts';

/**
 * Proves a key with one small completion, since some services list their models to anyone.
 * Rejects with a `ModelError`.
 */
export async function checkKey(client: ModelClient, signal?: AbortSignal): Promise<void> {
  try {
    await client.complete({
      system: 'Answer in one word.',
      user: 'Say OK.',
      maxTokens: 16,
      signal,
    });
  } catch (error) {
    // A reasoning model spends so small a budget before it writes anything, but it did run.
    if (!(error instanceof ModelError && error.usage)) throw error;
  }
}
