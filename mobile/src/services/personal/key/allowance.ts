import { DAY_MS, MINUTE_MS, SECOND_MS } from '@evenbrief/core/contract/time';

import { useKeyState } from '@/stores/keyState';

import type { KeyState } from '@/stores/keyState';
import type { ModelError } from '@evenbrief/core/model/modelClient';

/** The tightest limit among free tiers. */
const CALLS_PER_MINUTE = 5;
/** The service's minute starts when a call arrives, a little after ours. */
const WINDOW_MS = MINUTE_MS + 2 * SECOND_MS;
const UNSTATED_WAIT_MS = 15 * MINUTE_MS;

/** What a failed call says about the key. Undefined if it says nothing, as with a timeout. */
export function verdictOn(error: ModelError): Partial<KeyState> | undefined {
  const found = { reason: error.message, checkedAt: new Date().toISOString() };
  if (error.kind === 'invalid-key' && !error.flaggedInput) return { ...found, status: 'invalid' };
  if (error.kind !== 'quota') return undefined;
  const wait = Math.min(error.retryAfterMs ?? UNSTATED_WAIT_MS, DAY_MS);
  return { ...found, status: 'quota', waitUntil: Date.now() + Math.max(wait, SECOND_MS) };
}

export function clearQuotaIfOver(): void {
  const { status, waitUntil } = useKeyState.getState();
  const wait = waitUntil - Date.now();
  // A wait of over a day can only come from a clock that was set back.
  if (status === 'quota' && (wait <= 0 || wait > DAY_MS))
    useKeyState.setState({ status: 'valid', reason: '' });
}

export function callsWithin(periodMs: number): number[] {
  const now = Date.now();
  return useKeyState.getState().recentCalls.filter((at) => at <= now && at > now - periodMs);
}

export function countCall(): void {
  useKeyState.setState(({ recentCalls }) => ({
    recentCalls: [...recentCalls, Date.now()].slice(-CALLS_PER_MINUTE),
  }));
}

/** A short wait means a limit on tokens per minute, and one call fills most of the tightest. */
export function learnPace({ kind, retryAfterMs = Infinity }: ModelError): void {
  if (kind === 'quota' && retryAfterMs <= WINDOW_MS) useKeyState.setState({ needsSpacing: true });
}

/** Resolves when another call fits the service's minute, or as soon as `signal` aborts. */
export async function waitForTurn(signal: AbortSignal): Promise<void> {
  const allowed = useKeyState.getState().needsSpacing ? 1 : CALLS_PER_MINUTE;
  const blocking = callsWithin(WINDOW_MS).at(-allowed);
  if (blocking === undefined || signal.aborted) return;
  await new Promise<void>((resolve) => {
    const timer = setTimeout(stop, blocking + WINDOW_MS - Date.now());
    function stop(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', stop);
      resolve();
    }
    signal.addEventListener('abort', stop);
  });
}
