import type { Language } from '@alcorte/domain/text';

/** Lists separated by commas or line breaks. `gast(e|o)` and `(me |)costo` expand to each choice. */
export type Phrases = Record<Language, string>;

function expandChoices(phrase: string): string[] {
  const [group, choices] = /\(([^()]*)\)/.exec(phrase) ?? [];
  if (group === undefined || choices === undefined) return [phrase];
  return choices.split('|').flatMap((choice) => expandChoices(phrase.replace(group, choice)));
}

export function listPhrases(list: string): string[] {
  return list
    .split(/[,\n]/)
    .flatMap((phrase) => expandChoices(phrase.trim()))
    .filter(Boolean);
}
