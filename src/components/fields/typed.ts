import { DESCRIPTION_LENGTH, NAME_LENGTH } from '@alcorte/domain/entities/fields';
import { isNegative, isPositive } from '@alcorte/domain/money';
import { parseMoney } from '@alcorte/domain/moneyText';
import { t } from 'i18next';
import { z } from 'zod';

const required = { error: () => t('problems.empty') };

const optionalText = (max: number) =>
  z
    .string()
    .trim()
    .max(max, { error: () => t('problems.too-long', { max }) });

const signedMoney = z.string().transform((text, context) => {
  const parsed = parseMoney(text);
  if (parsed.ok) return parsed.amount;
  context.addIssue(t(`problems.${parsed.problem}`));
  return z.NEVER;
});

/** Schemas from what a field holds to the value that is saved, with errors in the user's language. */
export const typed = {
  optionalText,
  name: optionalText(NAME_LENGTH).min(1, required),
  description: optionalText(DESCRIPTION_LENGTH).min(1, required),
  signedMoney,
  /** Zero or more. */
  money: signedMoney.refine((amount) => !isNegative(amount), {
    error: () => t('problems.negative'),
  }),
  positiveMoney: signedMoney.refine(isPositive, { error: () => t('problems.not-positive') }),
  integer: (min: number, max: number) =>
    z
      .string()
      .transform((text) => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN))
      .refine((value) => value >= min && value <= max, {
        error: () => t('problems.out-of-range', { min, max }),
      }),
  /** What a picker holds: an id or a day, null until it is chosen. */
  chosen: z
    .string()
    .nullable()
    .pipe(z.string({ error: () => t('problems.not-chosen') })),
  /** An empty field gives null. */
  orNull: <Value>(schema: z.ZodType<Value, string>) =>
    z
      .string()
      .transform((text) => text.trim() || null)
      .pipe(schema.nullable()),
};
