import {
  IDF_STEP,
  MODEL_VERSION,
  softmax,
  type ClassifierModel,
} from '../../functions/src/classifier/classifier';
import { featuresOf, vectorize, type Vocabulary } from '../../functions/src/classifier/features';
import { seededRandom } from '../samples/random';

export interface Example {
  text: string;
  label: string;
}

interface TrainingOptions {
  epochs?: number;
  learningRate?: number;
  /** The share of every weight given up after each epoch. More makes the model less sure. */
  decay?: number;
  /** A feature found in fewer examples is left out, which keeps the file small. */
  minExamples?: number;
}

function buildVocabulary(documents: Set<string>[], minExamples: number): Vocabulary {
  const counts = new Map<string, number>();
  for (const features of documents)
    for (const feature of features) counts.set(feature, (counts.get(feature) ?? 0) + 1);
  const kept = [...counts].filter(([, count]) => count >= minExamples);
  const idfOf = (count: number) =>
    Math.round((1 + Math.log((1 + documents.length) / (1 + count))) / IDF_STEP) * IDF_STEP;
  return {
    indexOf: new Map(kept.map(([feature], index) => [feature, index])),
    idf: kept.map(([, count]) => idfOf(count)),
    unseenIdf: idfOf(minExamples),
  };
}

/** Stochastic gradient descent. The same examples always give the same model. */
export function trainClassifier(
  examples: readonly Example[],
  { epochs = 12, learningRate = 2, decay = 0.02, minExamples = 2 }: TrainingOptions = {},
): ClassifierModel {
  const labels = [...new Set(examples.map(({ label }) => label))].sort();
  const documents = examples.map(({ text, label }) => ({ features: featuresOf(text), label }));
  const vocabulary = buildVocabulary(
    documents.map(({ features }) => features),
    minExamples,
  );
  const rows = documents.map(({ features, label }) => ({
    vector: vectorize(features, vocabulary),
    answer: labels.indexOf(label),
    turn: 0,
  }));
  const weights = new Float32Array(vocabulary.idf.length * labels.length);
  const random = seededRandom(1);

  for (let epoch = 0; epoch < epochs; epoch++) {
    const rate = learningRate * (1 - epoch / epochs);
    for (const row of rows) row.turn = random.next();
    for (const { vector, answer } of rows.sort((a, b) => a.turn - b.turn)) {
      softmax(vector, weights, labels.length).forEach((probability, label) => {
        const step = rate * (Number(label === answer) - probability);
        for (const { index, value } of vector) {
          const cell = index * labels.length + label;
          weights[cell] = (weights[cell] ?? 0) + step * value;
        }
      });
    }
    weights.set(weights.map((weight) => weight * (1 - decay)));
  }

  const weightStep = weights.reduce((most, weight) => Math.max(most, Math.abs(weight)), 0) / 127;
  const steps = Int8Array.from(weights, (weight) => Math.round(weight / weightStep));
  return {
    version: MODEL_VERSION,
    labels,
    features: [...vocabulary.indexOf.keys()].join('|'),
    idf: Buffer.from(vocabulary.idf.map((idf) => idf / IDF_STEP)).toString('base64'),
    unseenIdf: vocabulary.unseenIdf,
    weights: Buffer.from(steps.buffer).toString('base64'),
    weightStep,
  };
}
