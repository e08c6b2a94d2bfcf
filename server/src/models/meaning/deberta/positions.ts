export const MAX_TOKENS = 512;

const BUCKETS_EACH_WAY = 256;
const EXACT_UP_TO = BUCKETS_EACH_WAY / 2;

/** Near distances each have a bucket. Far ones share buckets on a logarithmic scale. */
function bucketOf(distance: number): number {
  const size = Math.abs(distance);
  if (size <= EXACT_UP_TO) return distance;
  const share = Math.log(size / EXACT_UP_TO) / Math.log((MAX_TOKENS - 1) / EXACT_UP_TO);
  return Math.sign(distance) * (EXACT_UP_TO + Math.ceil(share * (EXACT_UP_TO - 1)));
}

/**
 * `buckets` lists the rows of the position table that a sequence of this length uses.
 * `distances[i * length + j]` is the place in that list for token i looking at token j.
 */
export function relativePositions(length: number): { buckets: Int32Array; distances: Int32Array } {
  const reach = bucketOf(length - 1);
  const places = new Int32Array(2 * length - 1).map((_, at) => reach + bucketOf(length - 1 - at));
  const distances = new Int32Array(length * length);
  for (let row = 0; row < length; row += 1) {
    distances.set(places.subarray(length - 1 - row, 2 * length - 1 - row), row * length);
  }
  return {
    buckets: new Int32Array(2 * reach + 1).map((_, at) => BUCKETS_EACH_WAY - reach + at),
    distances,
  };
}
