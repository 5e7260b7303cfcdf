import { expect, test } from 'vitest';
import { loadClassifier } from '../../functions/src/classifier/classifier';
import { trainClassifier } from './trainClassifier';

const EXAMPLES = [
  ...['taqueria norte', 'taqueria sur', 'la taqueria'].map((text) => ({ text, label: 'food' })),
  ...['farmacia norte', 'farmacia sur', 'la farmacia'].map((text) => ({ text, label: 'health' })),
];
const model = trainClassifier(EXAMPLES);

test('training is deterministic', () => {
  expect(trainClassifier(EXAMPLES)).toEqual(model);
});

test('a truncated word keeps its label', () => {
  expect(loadClassifier(model)('FARMAC')[0].label).toBe('health');
});

test('unseen text gives every label the same probability', () => {
  expect(loadClassifier(model)('xyzzy')[0].probability).toBeCloseTo(0.5);
});

test('a model of another version is rejected', () => {
  expect(() => loadClassifier({ ...model, version: 0 })).toThrow('train it again');
});
