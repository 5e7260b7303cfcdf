/** The words of folded text. `McDonald's` is one word, and so is `H&M`. */
export const wordsOf = (folded: string): string[] =>
  folded.replace(/['’´`]/g, '').match(/[a-z0-9]+(?:&[a-z0-9]+)*/g) ?? [];

export const wordSet = (words: string): ReadonlySet<string> => new Set(words.trim().split(/\s+/));

/** The entries of a list that is written with commas or on separate lines. */
export const entriesOf = (list: string): string[] => list.trim().split(/\s*[,\n]\s*/);

export const anyOf = (...patterns: RegExp[]): RegExp =>
  new RegExp(`(?:${patterns.map(({ source }) => source).join('|')})`);

export const PARTICLES = wordSet('de del la las los y');

export const MONTHS = wordSet(`
  enero febrero marzo abril mayo junio julio agosto septiembre setiembre octubre noviembre diciembre
  ene feb mar abr may jun jul ago sep sept oct nov dic mes`);

/** `SA DE CV` and its kin, in words parted by single spaces, whole or cut short. */
export const LEGAL_FORM =
  / (?:s ?a ?(?:p ?i|b|s)?(?: de?)? c ?v|s ?a ?(?:p ?i|b)? de?(?: c)?$|s (?:de )?r ?l(?: de c ?v)?|sapi|sofom|s ?a$|s ?c|a ?c|i ?a ?p|llc|inc|ltd|gmbh|b ?v)\b/;
