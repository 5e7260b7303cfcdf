import { expect, test } from 'vitest';
import { createCategorizer } from '../../../functions/src/categories/categorizer';
import { evaluateCategorizer, readLabelledSet } from './evaluation';

const evaluate = async (smart) => evaluateCategorizer(await createCategorizer({ smart }), readLabelledSet('development'));

test.each([false, true])('accuracy on the development set is 96%% or more (smart: %s)', async (smart) => {
  expect((await evaluate(smart)).accuracy).toBeGreaterThanOrEqual(0.96);
});

test.each([false, true])('98%% or more of confident answers are correct (smart: %s)', async (smart) => {
  expect((await evaluate(smart)).confidentAccuracy).toBeGreaterThanOrEqual(0.98);
});
