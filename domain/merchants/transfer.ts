import { findParty, looksLikePerson } from './parties';
import { anyOf, LEGAL_FORM, wordSet, wordsOf } from './words';

export interface Transfer {
  /** Who sent or received it. Empty when the bank doesn't print it. */
  party: string[];
  isPerson: boolean;
  /** What the sender wrote. */
  concept: string[];
  /** Of the other account, which tells people apart where no name is printed. */
  last4: string | null;
}

const TRANSFER =
  /\b(?:spei|spid|tef|codi|dimo|transf|transferencias?|transferiste|interbancari[oa]|(?:de|a) terceros?|traspaso|por orden de|envio (?:de dinero|a)|enviaste|recibiste|te envio|dinero (?:enviado|recibido))\b/;

const OTHER_ACCOUNT =
  /\b(?:bnet|cuenta|cta|clabe)[:. ]*(?:\d*|[*•·x]+ ?)(\d{4})\b|\b\d{14,16}(\d{4})\b/;

/** BBVA prints `RECIBIDOSANTANDER` and `0012345renta`. */
const FUSED = /\b(enviado|recibido|devuelto|\d{4,})(?=[a-z]{2,}\b)/g;

const PARTY_LABEL =
  /nom(?:bre)? (?:benef|origi|orden)\w*|(?:al|del) cliente|(?:al )?benef(?:iciario)?|ordenante|por orden de|a nombre de|destinatario|remitente/;
/** Banorte prints `NAME , CONCEPT`. Banamex's `GIVEN,SURNAME` and `NAME, S.A.` are one name. */
const PARTY_SEPARATOR = /, (?!s\b|sa\b|sapi\b|[as]\.?c\b)/;
const CONCEPT_LABEL = /(?:por )?concepto(?: de pago)?|motivo/;
const BOILERPLATE = anyOf(
  /(?:cta|cuenta)\W+(?:beneficiari[oa]|ordenante)/,
  /(?:institucion|banco) (?:receptora?|emisora?)|bco/,
  /dato no verif\w*(?: por esta inst\w*)?/,
  /(?:clave|cve)\W+(?:de )?(?:rast|ref)\w*|rastreo|referencia|ref|folio|(?:con )?rfc|iva(?=:)/,
  /(?:de|a) la (?:cuenta|clabe)|clabe|mismo dia|fecha \w+: ?\d\d(?: [a-z]{3})?|(?:hr|hora)(?: liq)?/,
  /spei|transferencia|a su favor|te envio|(?:caja|aut|suc) \d+|\d\d?[:/]\d\d[:/\d]*|\w*\d{3}\w*|^[a-z]\d\d/,
);
const BREAK = new RegExp(
  `\\b(?:${BOILERPLATE.source}|(${PARTY_LABEL.source})|(${CONCEPT_LABEL.source}))\\b`,
);

const BANKS = `bbva bancomer banamex citibanamex santander banorte ixe hsbc scotiabank scotia azteca
  bancoppel inbursa banregio hey bajio banbajio afirme stp nu nubank klar mifel multiva invex banco
  bancrea banjercito bansi intercam monex openbank mercadopago mexico mex spin albo uala cuenca
  fondeadora compartamos bancomext bankaool sabadell revolut`;
const ENDINGS = wordSet(
  `${BANKS} a al de del la en por con para cuenta cta clave cve deposito via`,
);
const OPENINGS = wordSet(`${BANKS}
  a al de del en por para via spid tef codi dimo transf transferencias transferiste interb
  interbancario interbancaria traspaso tercero terceros enviado enviada enviaste envio recibido
  recibida recibiste devuelto dinero pago abono cargo cgo compra orden deposito cuenta cta bnet bmov
  bmovil mban bxi sweb tra int doc receptor receptora emisor emisora institucion electronica otros
  otro bancos banca movil app internet linea rapida saliente entrante`);

function trim(words: string[], openings = OPENINGS): string[] {
  let start = 0;
  let end = words.length;
  while (start < end && openings.has(words[start] ?? '')) start++;
  while (start < end && ENDINGS.has(words[end - 1] ?? '')) end--;
  return words.slice(start, end);
}

/** The text between the bank's boilerplate, by the label that stood before it. */
function splitFields(folded: string) {
  const pieces = folded
    .replace(FUSED, '$1 ')
    .replace(/mercado pago(?: w\b)?/, 'mercadopago')
    .replace('spin by oxxo', 'spin')
    .split(BREAK);
  const fields = { party: [] as string[], concept: [] as string[], unlabelled: [] as string[][] };
  // split() puts the two captured labels between each piece and the next.
  for (let index = 0; index < pieces.length; index += 3) {
    const piece = pieces[index] ?? '';
    if (!/[a-z]/.test(piece)) continue;
    if (pieces[index - 2]) {
      const [name = '', ...remainder] = piece.split(PARTY_SEPARATOR);
      fields.party = trim(wordsOf(name), new Set());
      fields.unlabelled.push(trim(wordsOf(remainder.join(' '))));
    } else if (pieces[index - 1]) {
      fields.concept = trim(wordsOf(piece));
    } else {
      fields.unlabelled.push(trim(wordsOf(piece)));
    }
  }
  return { ...fields, unlabelled: fields.unlabelled.filter((words) => words.length > 0) };
}

export function readTransfer(folded: string, wording: string): Transfer | null {
  if (!TRANSFER.test(wording) || folded.includes('a meses')) return null;
  const fields = splitFields(folded);
  const { party, rest } =
    fields.party.length > 0
      ? { party: fields.party, rest: fields.unlabelled }
      : findParty(fields.unlabelled);
  const fullName = party.join(' ');
  // Nu prints the name twice.
  const remainingText = rest.map((words) => trim(words).join(' ').replace(fullName, '')).join(' ');
  const account = OTHER_ACCOUNT.exec(folded);
  return {
    party: wordsOf(fullName.split(LEGAL_FORM)[0] ?? ''),
    isPerson: looksLikePerson(party),
    concept: fields.concept.length > 0 ? fields.concept : wordsOf(remainingText),
    last4: account?.[1] ?? account?.[2] ?? null,
  };
}
