/** Excludes 0, O, 1, I and L, which look alike. */
export const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export const CHALLENGE_CODE_LENGTH = 6;
/** Longer than a challenge code, because it grants access to the household's totals. */
export const FAMILY_CODE_LENGTH = 8;

/** Upper-cases `text` and removes whitespace, punctuation and invisible characters. */
export const normalizeCode = (text: string): string =>
  text
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');

/** Returns the code in `text`, which is the code alone or a pasted invitation that ends with it. */
export function extractCode(text: string, codeLength: number): string | null {
  const lastWord = text.trim().split(/\s+/).at(-1) ?? '';
  return [text, lastWord].map(normalizeCode).find(({ length }) => length === codeLength) ?? null;
}

/** Splits `code` into two halves for display. */
export const formatCode = (code: string): string =>
  `${code.slice(0, code.length / 2)} ${code.slice(code.length / 2)}`;
