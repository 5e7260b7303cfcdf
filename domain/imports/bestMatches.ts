export interface Candidate<Left, Right> {
  left: Left;
  right: Right;
  /** Lower is better. Ties keep their order. */
  distance: number;
}

/** The closest candidates first, with nothing used twice. */
export function bestMatches<Left, Right>(candidates: Candidate<Left, Right>[]): Map<Left, Right> {
  const matches = new Map<Left, Right>();
  const used = new Set<Left | Right>();
  for (const { left, right } of [...candidates].sort((a, b) => a.distance - b.distance)) {
    if (used.has(left) || used.has(right)) continue;
    matches.set(left, right);
    used.add(left).add(right);
  }
  return matches;
}
