const DIGIT = '[\\dOoIl|]';
const MONTH = 'ENE|FEB|MAR|ABR|MAY|JUN|JU[L1I]|AG[O0]|SEP|[O0]CT|N[O0]V|D[I1l]C';
const NAMED_DATE = new RegExp(`^(${DIGIT}{1,2}[-/]?)(${MONTH})((?:[-/]?${DIGIT}{2,4})?)$`, 'i');
const FIGURE = new RegExp(`^[-+($]*${DIGIT}+([.,/:-]${DIGIT}+)+[-)%]?$`);

const asDigits = (text: string) => text.replace(/o/gi, '0').replace(/[il|]/gi, '1');

function asMonth(text: string): string {
  const month = text
    .replace(/^0/, 'O')
    .replace('0', 'O')
    .replace(/^(D)[1l]/i, '$1I');
  const spelled = month.replace(/^(JU)[1I]/i, '$1L');
  return spelled === text ? text : spelled.toUpperCase();
}

/** O and 0, and I, l and 1, look alike. The rest of the word says which one was printed. */
export function repairDigits(word: string): string {
  const [, day, month = '', year = ''] = NAMED_DATE.exec(word) ?? [];
  if (day && /[\d/-]/.test(day + year)) return asDigits(day) + asMonth(month) + asDigits(year);
  if (FIGURE.test(word) && /\d/.test(word)) return asDigits(word);
  if (/^[A-Z0]+$/.test(word) && /[A-Z]{2}/.test(word) && !word.includes('00'))
    return word.replaceAll('0', 'O');
  return word;
}
