/** Finds what bears a name. Ids are positions in the list that the index was made from. */
export interface SortedIndex {
  named(key: string): number[];
  startingWith(key: string): number[];
}

export type PackedIndex = (key: string) => { named: number[]; startingWith: number[] };

/** The number of leading items for which `isBefore` holds. */
function countBefore<T>(sorted: T[], isBefore: (item: T) => boolean): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isBefore(sorted[middle] as T)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Fast enough to look up each of the hundreds of names that a typo could stand for. */
export function createSortedIndex(keysById: string[][]): SortedIndex {
  const entries = keysById
    .flatMap((keys, id) => keys.map((key) => ({ key, id })))
    .sort((a, b) => (a.key < b.key ? -1 : 1));

  function from(first: string, belongs: (key: string) => boolean): number[] {
    const ids = [];
    for (let at = countBefore(entries, ({ key }) => key < first); ; at++) {
      const entry = entries[at];
      if (!entry || !belongs(entry.key)) return ids;
      ids.push(entry.id);
    }
  }

  return {
    named: (name) => from(name, (key) => key === name),
    startingWith: (prefix) => from(prefix, (key) => key.startsWith(prefix)),
  };
}

const COMMA = ','.charCodeAt(0);

export const packNames = (commaSeparatedKeys: string): Buffer =>
  Buffer.from(`,${commaSeparatedKeys},`);

/** One buffer, so that half a million names take 10 MB and no time to sort. */
export function createPackedIndex(packedById: Buffer[]): PackedIndex {
  const bytes = Buffer.concat(packedById);
  let length = 0;
  const ends = packedById.map((packed) => (length += packed.length));
  const startsByFirstByte: number[][] = [];
  bytes.forEach((byte, at) => {
    if (bytes[at - 1] === COMMA) (startsByFirstByte[byte] ??= []).push(at);
  });

  return (key) => {
    const wanted = Buffer.from(key);
    const found: ReturnType<PackedIndex> = { named: [], startingWith: [] };
    for (const at of startsByFirstByte[wanted[0] ?? 0] ?? []) {
      let same = 1;
      while (same < wanted.length && bytes[at + same] === wanted[same]) same++;
      if (same < wanted.length) continue;
      const list = bytes[at + same] === COMMA ? found.named : found.startingWith;
      list.push(countBefore(ends, (end) => end <= at));
    }
    return found;
  };
}
