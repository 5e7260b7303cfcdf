export const LANGUAGES = ['es', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Lower case with no accents, for matching what people and banks write. */
export function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export const capitalize = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
