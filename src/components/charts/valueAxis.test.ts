import { expect, test } from 'vitest';
import { buildValueAxis } from './valueAxis';

test.each([
  [
    [41_250.8, 12_000],
    ['$0', '$20 k', '$40 k', '$60 k'],
  ],
  [[1_900_000], ['$0', '$500 k', '$1 M', '$1.5 M', '$2 M']],
  [
    [-1500, 4000],
    ['−$2 k', '$0', '$2 k', '$4 k'],
  ],
  [[0], ['$0', '$1', '$2', '$3', '$4']],
])('labels the axis for %j in round steps', (values, expectedLabels) => {
  expect(buildValueAxis(values).labels).toEqual(expectedLabels);
});
