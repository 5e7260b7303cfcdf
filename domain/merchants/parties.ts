import { findBrand } from './brands';
import { GIVEN_NAMES, isNamePart, isSurname } from './personalNames';
import { LEGAL_FORM, MONTHS, PARTICLES, wordSet } from './words';

const ORGANISATIONS = wordSet(`
  colegio instituto escuela universidad hospital clinica inmobiliaria condominio condominios grupo
  fundacion asociacion comercializadora distribuidora constructora operadora corporativo financiera
  administradora arrendadora promotora tesoreria secretaria municipio gobierno despacho`);

/** Words that start what a sender writes, and that are in nobody's name. */
const PURPOSES = wordSet(`
  pago pagos abono renta mantenimiento mtto colegiatura inscripcion tanda prestamo gracias regalo
  comida cena desayuno cooperacion coperacha anticipo liquidacion finiquito factura honorarios nomina
  quincena sueldo aguinaldo consulta terapia clase clases curso venta compra gasto gastos apoyo ahorro
  cuota mensualidad deposito servicio boletos viaje para por lo mi tu te que semana luz agua gas
  internet super despensa gasolina limpieza pension reembolso devolucion feliz cumple tacos pedido
  entre`);

const isPurpose = (word: string) =>
  PURPOSES.has(word) || /\d/.test(word) || (MONTHS.has(word) && !GIVEN_NAMES.has(word));
const isOrganisation = (words: readonly string[]) =>
  ORGANISATIONS.has(words[0] ?? '') || LEGAL_FORM.test(words.join(' '));

export function looksLikePerson(words: readonly string[]): boolean {
  if (isOrganisation(words)) return false;
  return GIVEN_NAMES.has(words[0] ?? '') || words.filter(isNamePart).length >= 2;
}

/** Given names, then up to two surnames. */
function endOfPerson(words: readonly string[], start: number): number {
  let end = start + 1;
  let surnames = 0;
  for (let index = end; index < words.length; index++) {
    const word = words[index] ?? '';
    if (isPurpose(word) || (surnames >= 2 && !isSurname(word))) break;
    if (PARTICLES.has(word)) continue;
    if (surnames > 0 || !GIVEN_NAMES.has(word)) surnames++;
    end = index + 1;
  }
  return end;
}

function endOfOrganisation(words: readonly string[], start: number): number {
  const text = words.join(' ');
  const form = LEGAL_FORM.exec(text);
  if (form) return text.slice(0, form.index + form[0].length).split(' ').length;
  const purpose = words.findIndex((word, index) => index > start && isPurpose(word));
  return purpose < 0 ? words.length : purpose;
}

/** Where a name may lie in these words, with a score for how much it looks like one. */
function findNameSpan(words: readonly string[]): { start: number; end: number; score: number } {
  const organisation = words.findIndex((word) => ORGANISATIONS.has(word));
  const named = organisation >= 0 && organisation < words.length - 1;
  if (named || isOrganisation(words)) {
    const start = Math.max(organisation, 0);
    const end = endOfOrganisation(words, start);
    if (end - start > 1) return { start, end, score: start === 0 ? 4 : 2 };
  }
  // `luz` is the electricity bill, except where it starts a full name.
  const [firstWord, secondWord = ''] = words;
  const startsWithLuz = firstWord === 'luz' && isNamePart(secondWord) && !MONTHS.has(secondWord);
  const first = startsWithLuz ? 0 : words.findIndex(isNamePart);
  if (first >= 0) {
    // An unknown word before a surname is a given name that the list lacks.
    const unlisted = !GIVEN_NAMES.has(words[first] ?? '') && !words.slice(0, first).some(isPurpose);
    const start = unlisted && first <= 2 ? 0 : first;
    const end = endOfPerson(words, start);
    const isAlone = end - start === 1;
    return { start, end, score: (isAlone ? 0 : end - start + 1) + Number(start === 0) };
  }
  const end = isPurpose(words[0] ?? '') ? 0 : endOfOrganisation(words, 0);
  return { start: 0, end, score: end >= 3 || (end > 0 && findBrand(words)) ? 0.5 : 0 };
}

/** Picks the other party from stretches of text that the bank printed with no label. */
export function findParty(stretches: readonly string[][]): { party: string[]; rest: string[][] } {
  const spans = stretches.map((words) => ({ words, ...findNameSpan(words) }));
  const best = spans.reduce<(typeof spans)[number] | null>(
    (most, span) => (span.score > 0 && span.score >= (most?.score ?? 0) ? span : most),
    null,
  );
  if (!best) return { party: [], rest: [...stretches] };
  return {
    party: best.words.slice(best.start, best.end),
    rest: stretches.flatMap((words) =>
      words === best.words ? [words.slice(0, best.start), words.slice(best.end)] : [words],
    ),
  };
}
