import { featuresOf, vectorize, type SparseVector } from './features';

export const MODEL_VERSION = 1;

/** A softmax over TF-IDF features, as stored in a `*.model.json` file. */
export interface ClassifierModel {
  version: number;
  labels: string[];
  /** Joined by `|`. */
  features: string;
  /** Base64, a byte for each feature: its inverse document frequency in steps of IDF_STEP. */
  idf: string;
  unseenIdf: number;
  /** Base64, a signed byte for each feature and label, in steps of `weightStep`. */
  weights: string;
  weightStep: number;
}

export const IDF_STEP = 1 / 16;

interface Prediction {
  label: string;
  probability: number;
}

/** Every label with its probability, the likeliest first. */
type Classifier = (text: string) => [Prediction, ...Prediction[]];

export function softmax(
  vector: SparseVector,
  weights: Int8Array | Float32Array,
  labelCount: number,
  weightStep = 1,
): Float64Array {
  const scores = new Float64Array(labelCount);
  for (const { index, value } of vector) {
    const row = index * labelCount;
    for (let label = 0; label < labelCount; label++)
      scores[label] = (scores[label] ?? 0) + value * (weights[row + label] ?? 0);
  }
  const highest = Math.max(...scores);
  const odds = scores.map((score) => Math.exp((score - highest) * weightStep));
  const total = odds.reduce((sum, value) => sum + value);
  return odds.map((value) => value / total);
}

export function loadClassifier(model: ClassifierModel): Classifier {
  if (model.version !== MODEL_VERSION) throw new Error('The model is out of date: train it again');
  const weights = new Int8Array(Buffer.from(model.weights, 'base64'));
  const vocabulary = {
    indexOf: new Map(model.features.split('|').map((feature, index) => [feature, index])),
    idf: Array.from(Buffer.from(model.idf, 'base64'), (steps) => steps * IDF_STEP),
    unseenIdf: model.unseenIdf,
  };
  return (text) => {
    const vector = vectorize(featuresOf(text), vocabulary);
    const probabilities = softmax(vector, weights, model.labels.length, model.weightStep);
    return model.labels
      .map((label, index) => ({ label, probability: probabilities[index] ?? 0 }))
      .sort((a, b) => b.probability - a.probability) as ReturnType<Classifier>;
  };
}
