import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import type { Categorizer, Movement } from '../../../functions/src/categories/categorizer';
import { CONFIDENCE } from '../../../functions/src/categories/types';

interface LabelledMovement extends Movement {
  /** Every acceptable category id, separated by `/`. */
  expected: string;
}

export function readLabelledSet(name: 'development' | 'heldOut'): LabelledMovement[] {
  const csv = readFileSync(join(__dirname, `${name}.csv`), 'utf8');
  return Papa.parse<LabelledMovement>(csv, { header: true, skipEmptyLines: true }).data;
}

export function evaluateCategorizer(
  categorize: Categorizer,
  movements: readonly LabelledMovement[],
) {
  const results = movements.map((movement) => {
    const { categoryId, confidence } = categorize(movement);
    return { confidence, isCorrect: movement.expected.split('/').includes(categoryId) };
  });
  const confidentResults = results.filter(({ confidence }) => confidence >= CONFIDENCE.reliable);
  const getAccuracy = (subset: typeof results) =>
    subset.filter(({ isCorrect }) => isCorrect).length / subset.length;
  return {
    accuracy: getAccuracy(results),
    confidentShare: confidentResults.length / results.length,
    confidentAccuracy: getAccuracy(confidentResults),
  };
}
