import { lowerBound2 } from 'bin-packer';

/** No plan can use fewer sticks than this. */
export function lowerBoundOf(sizes: number[], capacity: number): number {
  const longestFirst = [...sizes].sort((a, b) => b - a);
  // Martello and Toth's bound misses that ten pieces which go two to a stick need five sticks.
  return longestFirst.reduce(
    (bound, size, i) => Math.max(bound, Math.ceil((i + 1) / Math.floor(capacity / size))),
    lowerBound2([...longestFirst], (size) => size, capacity).bound,
  );
}
