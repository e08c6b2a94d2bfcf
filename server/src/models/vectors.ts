export function addVectors(a: Float32Array, b: Float32Array): Float32Array {
  return a.map((value, place) => value + (b[place] as number));
}

function dot(a: Float32Array, b: Float32Array): number {
  let sum = 0;
  for (let place = 0; place < a.length; place++) sum += (a[place] as number) * (b[place] as number);
  return sum;
}

/** A vector made ready for many comparisons. */
export interface Direction {
  vector: Float32Array;
  length: number;
  /** One bit for the sign of each dimension. */
  signs: Int32Array;
}

export function directionOf(vector: Float32Array): Direction {
  const signs = new Int32Array(Math.ceil(vector.length / 32));
  vector.forEach((value, place) => {
    if (value > 0) signs[place >> 5] = (signs[place >> 5] as number) | (1 << place);
  });
  return { vector, length: Math.sqrt(dot(vector, vector)) || 1, signs };
}

/** The cosine: 1 for texts that say the same, and near 0 for unrelated ones. */
export const likeness = (a: Direction, b: Direction): number =>
  dot(a.vector, b.vector) / (a.length * b.length);

function differingSigns(a: Int32Array, b: Int32Array): number {
  let count = 0;
  for (let word = 0; word < a.length; word++) {
    let bits = (a[word] as number) ^ (b[word] as number);
    bits -= (bits >>> 1) & 0x55555555;
    bits = (bits & 0x33333333) + ((bits >>> 2) & 0x33333333);
    count += Math.imul((bits + (bits >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
  }
  return count;
}

/** The items that are at least `least` alike, the likest first. */
export function nearest<Item extends { direction: Direction }>(
  items: Iterable<Item>,
  target: Direction,
  least: number
): { item: Item; likeness: number }[] {
  // The share of differing signs estimates the angle at a twentieth of the cosine's cost. The
  // margin is four standard deviations.
  const dimensions = target.vector.length;
  const mostDiffering = (dimensions * Math.acos(least)) / Math.PI + 2 * Math.sqrt(dimensions);
  const found = [];
  for (const item of items) {
    if (differingSigns(item.direction.signs, target.signs) > mostDiffering) continue;
    const cosine = likeness(item.direction, target);
    if (cosine >= least) found.push({ item, likeness: cosine });
  }
  return found.sort((a, b) => b.likeness - a.likeness);
}
