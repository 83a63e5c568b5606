export interface Neighbour {
  index: number;
  cosine: number;
}

/** A zero vector stays zero, so its cosine with anything is 0. */
export function unitVector(vector: readonly number[]): number[] {
  const length = Math.hypot(...vector);
  return vector.map(term => (length > 0 ? term / length : 0));
}

/**
 * The `count` nearest others of every vector, best first. Each pair is scored
 * once, and nothing is sorted: a pair is dropped unless it beats a current last place.
 */
export function nearestByCosine(
  vectors: readonly (readonly number[])[],
  count: number,
): Neighbour[][] {
  const size = vectors.length;
  const width = vectors[0]?.length ?? 0;
  const units = Float64Array.from(vectors.flatMap(unitVector));
  const toBeat = new Float64Array(size).fill(-Infinity);
  const nearest = vectors.map((): Neighbour[] => []);

  function admit(owner: number, index: number, cosine: number) {
    const list = nearest[owner]!;
    const place = list.findIndex(other => cosine > other.cosine);
    list.splice(place < 0 ? list.length : place, 0, {index, cosine});
    if (list.length >= count) {
      list.length = count;
      toBeat[owner] = list[count - 1]!.cosine;
    }
  }

  for (let a = 0; a < size; a++) {
    for (let b = a + 1; b < size; b++) {
      let cosine = 0;
      for (let term = 0; term < width; term++) {
        cosine += units[a * width + term]! * units[b * width + term]!;
      }
      if (cosine > toBeat[a]!) {
        admit(a, b, cosine);
      }
      if (cosine > toBeat[b]!) {
        admit(b, a, cosine);
      }
    }
  }
  return nearest;
}
