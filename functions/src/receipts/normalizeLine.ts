import { fold } from '@alcorte/domain/text';

/** An `o` or a `d` inside a number, or an `o` at the start of a date. */
const MISREAD_ZERO =
  /(?<=\d[o.,/-]{0,4})o(?![a-np-z])|(?<![a-z])o(?=\d[/-])|(?<=\d[./-]?)d(?=\d(?!c))/g;

/** Folds `text` and restores the zeros of a number that OCR merged with its label. */
export const normalizeLine = (text: string): string => fold(text).replace(MISREAD_ZERO, '0');
