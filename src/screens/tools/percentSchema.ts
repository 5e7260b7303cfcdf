import { t } from 'i18next';
import { z } from 'zod';

const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;

/** Parses a rate typed as `12`, `12.5`, `12,5` or `12 %` into a decimal string from 0 to `max`. */
export const createPercentSchema = (max: number) =>
  z
    .string()
    .transform((text) => text.normalize('NFKC').replace('%', '').replace(',', '.').trim())
    .refine((text) => DECIMAL_PATTERN.test(text) && Number(text) <= max, {
      error: () => t('percentProblem', { ns: 'tools', max }),
    });
