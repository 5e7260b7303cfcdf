import { fold } from '@alcorte/domain/text';

const GRAM_LENGTHS = [3, 4, 5];

/** Words, pairs of words and runs of letters, so that a cut or misspelt word still counts. */
export function featuresOf(text: string): Set<string> {
  const words =
    fold(text)
      .replace(/\d+/g, '0')
      .match(/[a-z0]+/g) ?? [];
  const features = new Set<string>();
  let previous = '^';
  for (const word of words) {
    const padded = ` ${word} `;
    features.add(padded).add(`${previous}_${word}`);
    for (const length of GRAM_LENGTHS) {
      for (let start = 0; start + length <= padded.length; start++)
        features.add(padded.slice(start, start + length));
    }
    previous = word;
  }
  return features;
}

export interface Vocabulary {
  indexOf: Map<string, number>;
  idf: readonly number[];
  /** The weight of a feature that training never met. */
  unseenIdf: number;
}

export type SparseVector = { index: number; value: number }[];

/** TF-IDF of unit length. Unseen features count towards the length, so strange text scores low. */
export function vectorize(features: Set<string>, vocabulary: Vocabulary): SparseVector {
  const vector: SparseVector = [];
  let squares = 0;
  for (const feature of features) {
    const index = vocabulary.indexOf.get(feature);
    const value = index === undefined ? vocabulary.unseenIdf : (vocabulary.idf[index] ?? 0);
    squares += value * value;
    if (index !== undefined) vector.push({ index, value });
  }
  const length = Math.sqrt(squares);
  for (const entry of vector) entry.value /= length;
  return vector;
}
