import { capitalize, fold } from '../text';
import { wordSet } from './words';

const SMALL_WORDS = wordSet('a al con de del e en o para por sin sobre y tu su of and');
const ACRONYMS = wordSet('iva isr sat imss issste unam ipn uam uanl atm usa ine ptu spei abc');
const TITLES = wordSet('dr sr mr mrs st');

/** The accented spelling of each folded word that has one. */
type Spellings = ReadonlyMap<string, string>;

export function spellingsIn(printed: string): Spellings {
  if (!/[À-\u036f]/.test(printed)) return new Map();
  const lower = printed.normalize('NFC').toLowerCase();
  return new Map((lower.match(/[a-zà-ÿ]+/g) ?? []).map((word) => [fold(word), word]));
}

const COMMON_SPELLINGS = spellingsIn(`
  nómina depósito préstamo crédito débito automático tardío interés días pagaré membresía mínimo
  médico médica clínica óptica estética café miscelánea económica mecánico eléctrica electrónica
  joyería nevería galería lotería tecnología tecnologías logística méxico doña niños uñas
  compañía diseño rincón mesón fogón sazón carbón salón jardín teléfono súper`);
/** Shorter words that end in `eria` are often unaccented: `feria`, `materia`, `valeria`. */
const TRADE_SUFFIX = /^([a-z]{4,})eria(s?)$/;
const STRESSED_SUFFIX = /(c|[^s]s)ion$/;

/** Most banks print no accents. */
function restoreAccents(word: string): string {
  return (
    COMMON_SPELLINGS.get(word) ??
    word.replace(TRADE_SUFFIX, '$1ería$2').replace(STRESSED_SUFFIX, '$1ión')
  );
}

function formatWord(word: string, spellings: Spellings): string {
  const isAcronym = ACRONYMS.has(word) || (/^[^aeiouy]+$|&/.test(word) && !TITLES.has(word));
  return isAcronym ? word.toUpperCase() : (spellings.get(word) ?? restoreAccents(word));
}

export function titleCase(words: readonly string[], spellings: Spellings): string {
  return words
    .map((word, index) =>
      index > 0 && SMALL_WORDS.has(word) ? word : capitalize(formatWord(word, spellings)),
    )
    .join(' ');
}

export const sentenceCase = (words: readonly string[], spellings: Spellings): string =>
  capitalize(words.map((word) => formatWord(word, spellings)).join(' '));
