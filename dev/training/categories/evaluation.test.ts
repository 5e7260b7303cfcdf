import { expect, test } from 'vitest';
import { createCategorizer } from '../../../functions/src/categories/categorizer';
import { evaluateCategorizer, readLabelledSet } from './evaluation';

const evaluate = async (smart) =>
  evaluateCategorizer(await createCategorizer({ smart }), readLabelledSet('development'));

test.each([false, true])(
  'accuracy on the development set is at least 0.96 (smart: %s)',
  async (smart) => {
    expect((await evaluate(smart)).accuracy).toBeGreaterThanOrEqual(0.96);
  },
);

test.each([false, true])(
  'accuracy of confident answers is at least 0.98 (smart: %s)',
  async (smart) => {
    expect((await evaluate(smart)).confidentAccuracy).toBeGreaterThanOrEqual(0.98);
  },
);
