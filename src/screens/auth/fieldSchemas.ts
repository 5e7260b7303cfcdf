import { t } from 'i18next';
import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

const required = { error: () => t('problems.empty'), abort: true };

/** Keyboards add capitals and spaces, and pasted addresses can hold invisible characters. */
export const emailSchema = z
  .string()
  .overwrite((text) => text.replace(/[\u200B-\u200F\u202A-\u202E\u2060]/g, ''))
  .trim()
  .toLowerCase()
  .min(1, required)
  .regex(/^[^\s@,;]+@[^\s@,;]+\.[^\s@,;.]+$/, {
    error: () => t('errors.invalidEmail', { ns: 'auth' }),
  });

export const currentPasswordSchema = z.string().min(1, required);

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, {
    error: () => t('errors.shortPassword', { ns: 'auth', min: MIN_PASSWORD_LENGTH }),
  })
  .max(MAX_PASSWORD_LENGTH, { error: () => t('problems.too-long', { max: MAX_PASSWORD_LENGTH }) });
