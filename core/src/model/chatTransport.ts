import axios from 'axios';

import { ModelError } from './modelClient.ts';

import type { ModelConnection } from './modelClient.ts';

const MAX_REPLY_BYTES = 2_000_000;

export interface ChatReply {
  status: number;
  retryAfter: string | undefined;
  /** Parsed JSON, or the text as it came. */
  body: unknown;
}

const oversized = (): ModelError =>
  new ModelError('bad-answer', `The service sent more than ${MAX_REPLY_BYTES / 1e6} MB.`);

function completionsAddress(base: string): string {
  return base.trim().replace(/(\/chat\/completions)?\/*(?=\?|$)/, '/chat/completions');
}

function parseBody(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

/** Resolves whatever the status. Axios errors hold the request's headers, so none gets out. */
export async function postChat(
  { url, key }: ModelConnection,
  payload: object,
  signal: AbortSignal
): Promise<ChatReply> {
  const response = await axios
    .post<string>(completionsAddress(url), payload, {
      headers: key ? { Authorization: `Bearer ${key}` } : {},
      responseType: 'text',
      validateStatus: null,
      // Phones follow redirects regardless, and drop Authorization when the host changes.
      maxRedirects: 0,
      maxContentLength: MAX_REPLY_BYTES,
      signal,
    })
    .catch((error: unknown) => {
      const { code, message = '' } = axios.isAxiosError(error) ? error : {};
      if (message.includes('maxContentLength')) throw oversized();
      throw new ModelError('unavailable', `Cannot reach the service${code ? ` (${code})` : ''}.`);
    });
  // Phones ignore maxContentLength.
  if (response.data.length > MAX_REPLY_BYTES) throw oversized();
  return {
    status: response.status,
    retryAfter: response.headers['retry-after']?.toString(),
    body: parseBody(response.data),
  };
}
