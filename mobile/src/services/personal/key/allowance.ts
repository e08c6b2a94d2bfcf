import { DAY_MS, MINUTE_MS, SECOND_MS } from '@evenbrief/core/contract/time';

import { useKeyState } from '@/stores/keyState';

import type { KeyState } from '@/stores/keyState';
import type { ModelError } from '@evenbrief/core/model/modelClient';

/** The tightest limit among free tiers. */
const CALLS_PER_MINUTE = 5;
/** The service's minute starts when a call arrives, a little after ours. */
const WINDOW_MS = MINUTE_MS + 2 * SECOND_MS;
const UNSTATED_WAIT_MS = 15 * MINUTE_MS;

export type Verdict = Pick<KeyState, 'status' | 'reason' | 'obstacle' | 'checkedAt' | 'waitUntil'>;

export function validVerdict(): Verdict {
  const checkedAt = new Date().toISOString();
  return { status: 'valid', reason: '', obstacle: null, checkedAt, waitUntil: 0 };
}

/** What a failed call says about the key. Undefined if it says nothing, as with a timeout. */
export function verdictOn(error: ModelError): Verdict | undefined {
  const found = { ...validVerdict(), reason: error.message, obstacle: error.obstacle ?? null };
  if (error.kind === 'invalid-key' && !error.flaggedInput) return { ...found, status: 'invalid' };
  if (error.kind !== 'quota') return undefined;
  // Credit does not come back by itself, whatever wait the service names.
  const wait = error.obstacle ? DAY_MS : Math.min(error.retryAfterMs ?? UNSTATED_WAIT_MS, DAY_MS);
  return { ...found, status: 'quota', waitUntil: Date.now() + Math.max(wait, SECOND_MS) };
}

/** Only a call that succeeds makes a key valid again. */
export function noteSuccess(): void {
  const { status, obstacle } = useKeyState.getState();
  if (status === 'quota' || obstacle) useKeyState.setState(validVerdict());
}

export function isWaitingForQuota(): boolean {
  const { status, waitUntil } = useKeyState.getState();
  const wait = waitUntil - Date.now();
  // A wait of over a day can only come from a clock that was set back.
  return status === 'quota' && wait > 0 && wait <= DAY_MS;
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
export function learnPace({ kind, obstacle, retryAfterMs = Infinity }: ModelError): void {
  if (kind === 'quota' && !obstacle && retryAfterMs <= WINDOW_MS)
    useKeyState.setState({ needsSpacing: true });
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
