/** Finds what bears a name. Ids are positions in the list that it was made from, lowest first. */
export interface NameIndex {
  named(key: string): Iterable<number>;
  startingWith(key: string): Iterable<number>;
}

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
export function createSortedIndex(keysById: string[][]): NameIndex {
  const entries = keysById
    .flatMap((keys, id) => keys.map((key) => ({ key, id })))
    .sort((a, b) => (a.key < b.key ? -1 : 1));

  function from(first: string, belongs: (key: string) => boolean): Iterable<number> {
    const ids = [];
    for (let at = countBefore(entries, ({ key }) => key < first); ; at++) {
      const entry = entries[at];
      if (!entry || !belongs(entry.key)) return ids.length > 1 ? Int32Array.from(ids).sort() : ids;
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
export function createPackedIndex(packedById: Buffer[]): NameIndex {
  const bytes = Buffer.concat(packedById);
  let length = 0;
  const ends = packedById.map((packed) => (length += packed.length));
  const startsByFirstByte: number[][] = [];
  bytes.forEach((byte, at) => {
    if (bytes[at - 1] === COMMA) (startsByFirstByte[byte] ??= []).push(at);
  });

  function* find(key: string, isWhole: boolean): Generator<number> {
    const wanted = Buffer.from(isWhole ? `${key},` : key);
    const starts = startsByFirstByte[wanted[0] ?? 0] ?? [];
    let id = 0;
    for (let next = nextMatch(wanted, starts, 0); next >= 0;) {
      const at = starts[next] ?? 0;
      while ((ends[id] ?? Infinity) <= at) id++;
      yield id;
      // One hit is enough for each id.
      while ((starts[next] ?? Infinity) < (ends[id] ?? 0)) next++;
      next = nextMatch(wanted, starts, next);
    }
  }

  /** The position in `starts`, from `from` on, of the next name that begins with `wanted`. */
  function nextMatch(wanted: Buffer, starts: number[], from: number): number {
    for (let index = from; index < starts.length; index++) {
      const at = starts[index] ?? 0;
      let same = 1;
      while (same < wanted.length && bytes[at + same] === wanted[same]) same++;
      if (same === wanted.length) return index;
    }
    return -1;
  }

  return { named: (key) => find(key, true), startingWith: (key) => find(key, false) };
}
