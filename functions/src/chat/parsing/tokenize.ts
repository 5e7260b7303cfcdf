import { fold } from '@alcorte/domain/text';

const TOKEN_PATTERN =
  /\d{4}-\d\d(?:-\d\d)?|\d{1,2}[/-]\d{1,2}[/-]\d{2,4}|\d{1,2}\/\d{1,4}|\d+(?:[,.]\d+)+k?|[a-z0-9]+(?:&[a-z0-9]+)*|,/g;

const parsePairs = (list: string) =>
  new Map(list.split(/\s*[,\n]\s*/).map((pair) => pair.split('=') as [string, string]));

const ABBREVIATIONS = parsePairs(`q=que, k=que, ke=que, d=de, x=por, xq=porque, pq=porque, xfa=porfa
  cnto=cuanto, cto=cuanto, qnto=cuanto, knto=cuanto, cnt=cuanto, cuant=cuanto, cndo=cuando, cdo=cuando
  tngo=tengo, m=me, n=en, dl=del, sem=semana, prom=promedio, ult=ultimos, cta=cuenta, tarj=tarjeta
  movs=movimientos, anio=ano, anios=anos, oy=hoy, hw=how, wat=what, wht=what, wats=whats, mch=much
  yr=year, mo=month, mth=month, wk=week, lst=last, ths=this, w=with, rn=now, acct=account, bal=balance, gimme=give`);

const NUMBERS =
  parsePairs(`dos=2, tres=3, cuatro=4, cinco=5, seis=6, siete=7, ocho=8, nueve=9, diez=10
  doce=12, catorce=14, quince=15, veinte=20, treinta=30, cincuenta=50, sesenta=60, noventa=90
  cien=100, doscientos=200, trescientos=300, quinientos=500, two=2, three=3, four=4, five=5, six=6
  seven=7, eight=8, nine=9, ten=10, twelve=12, fourteen=14, fifteen=15, twenty=20, thirty=30, sixty=60, ninety=90`);

function splitTokens(text: string): string[] {
  return (
    fold(text)
      .replace(/['’´`]/g, '')
      .match(TOKEN_PATTERN) ?? []
  );
}

/** The form in which a phrase or a name is looked up. */
export const toPhraseKey = (text: string): string =>
  splitTokens(text)
    .filter((token) => token !== ',')
    .map((token) => NUMBERS.get(token) ?? token)
    .join(' ');

/** Splits a question into folded tokens, with abbreviations expanded and numbers as digits. */
export function tokenize(question: string): string[] {
  const text = question
    .normalize('NFKC')
    .replace(/(?<=\d) k\b/gi, 'k')
    .replace(/([a-z])\1{2,}/gi, '$1')
    // "Once" is also an English word.
    .replace(/\bonce(?= (?:de|al|d[ií]as|meses)\b)/gi, '11')
    .replace(/%/g, ' porcentaje ')
    .replace(/ [&+] /g, ' , ')
    .replace(/>/g, ' arriba de ')
    .replace(/</g, ' debajo de ')
    .replace(/(?<![\d-])(\d{1,2}) ?[-–] ?(\d{1,2})(?![\d-])/g, '$1 al $2');
  return splitTokens(text).map((token) => ABBREVIATIONS.get(token) ?? NUMBERS.get(token) ?? token);
}
