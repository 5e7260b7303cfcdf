/** Returns the highest-scoring key, or null when it ties or scores below `minScore`. */
export function selectBest<Value>(scores: Map<Value, number>, minScore: number): Value | null {
  const [best, second] = [...scores]
    .map(([value, score]) => ({ value, score }))
    .sort((a, b) => b.score - a.score);
  return best && best.score >= minScore && best.score !== second?.score ? best.value : null;
}
