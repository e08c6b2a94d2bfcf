import { FeedError } from '../feedError.ts';
import { FEED_LIMITS, MEGABYTE } from '../feedLimits.ts';

const holders = new Set<{ size: number; eviction: AbortController }>();

interface HeldBytes extends Disposable {
  /** Aborts when this download has to make room for others. */
  signal: AbortSignal;
  collect(chunks: AsyncIterable<Uint8Array> | Uint8Array[]): Promise<Buffer>;
}

/** The largest download gives way, so oversized feeds cannot crowd out ordinary ones. */
function makeRoom(): void {
  const total = holders.values().reduce((sum, { size }) => sum + size, 0);
  if (total <= FEED_LIMITS.heldMegabytes * MEGABYTE) return;
  const largest = holders.values().reduce((a, b) => (b.size > a.size ? b : a));
  holders.delete(largest);
  largest.eviction.abort(new FeedError('is too large to hold beside the other downloads'));
}

/** One download's share of the memory set aside for feeds, until it is disposed of. */
export function holdBytes(): HeldBytes {
  const holder = { size: 0, eviction: new AbortController() };
  holders.add(holder);
  return {
    signal: holder.eviction.signal,
    async collect(chunks) {
      const collected: Uint8Array[] = [];
      for await (const chunk of chunks) {
        holder.size += chunk.length;
        if (holder.size > FEED_LIMITS.megabytes * MEGABYTE) {
          throw new FeedError(`is too large: the limit is ${FEED_LIMITS.megabytes} MB`);
        }
        makeRoom();
        holder.eviction.signal.throwIfAborted();
        collected.push(chunk);
      }
      return Buffer.concat(collected);
    },
    [Symbol.dispose]: () => void holders.delete(holder),
  };
}
