import pLimit from 'p-limit';

import type { LimitFunction } from 'p-limit';

const AT_ONCE = { healthy: { all: 48, perHost: 3 }, failing: { all: 16, perHost: 1 } };
/** A feed that takes longer carries on, but stops holding up those behind it. */
const PATIENCE_MS = 2000;

export interface Turns {
  take<Result>(url: string, task: () => Promise<Result>): Promise<Result>;
  /** Resolves when every task so far has finished or outlasted its turn. */
  allTaken(): Promise<unknown>;
}

/** Limits how many feeds are asked for at once, overall and from each host and port. */
export function createTurns(lane: keyof typeof AT_ONCE): Turns {
  const { all, perHost } = AT_ONCE[lane];
  const overall = pLimit(all);
  const hosts = new Map<string, LimitFunction>();
  const open = new Set<Promise<void>>();

  return {
    take<Result>(url: string, task: () => Promise<Result>) {
      const { host } = new URL(url);
      const onHost = hosts.get(host) ?? pLimit(perHost);
      hosts.set(host, onHost);

      const result = Promise.withResolvers<Result>();
      const hold = async (): Promise<void> => {
        const over = Promise.withResolvers<unknown>();
        const timer = setTimeout(over.resolve, PATIENCE_MS);
        await Promise.race([task().then(result.resolve, result.reject), over.promise]);
        clearTimeout(timer);
        open.delete(turn);
      };
      const turn = onHost(() => overall(hold));
      open.add(turn);
      return result.promise;
    },
    allTaken: () => Promise.all(open),
  };
}
