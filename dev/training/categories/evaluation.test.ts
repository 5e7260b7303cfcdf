import { expect, test } from 'vitest';
import { createCategorizer } from '../../../functions/src/categories/categorizer';
import { evaluateCategorizer, readLabelledSet } from './evaluation';

const evaluateDevelopmentSet = async (smart) =>
  evaluateCategorizer(await createCategorizer({ smart }), readLabelledSet('development'));

test.each([false, true])(
  'accuracy on the development set is at least 0.96 (smart: %s)',
  async (smart) => {
    expect((await evaluateDevelopmentSet(smart)).accuracy).toBeGreaterThanOrEqual(0.96);
  },
);

test.each([false, true])(
  'accuracy of confident answers is at least 0.98 (smart: %s)',
  async (smart) => {
    expect((await evaluateDevelopmentSet(smart)).confidentAccuracy).toBeGreaterThanOrEqual(0.98);
  },
);
