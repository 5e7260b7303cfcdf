import { fold } from '@alcorte/domain/text';

/** An `o` inside a number, or at the start of a date. */
const MISREAD_ZERO = /(?<=\d[o.,/-]{0,4})o(?![a-np-z])|(?<![a-z])o(?=\d[/-])/g;

/** Folds `text` and restores the zeros of a number that OCR merged with its label. */
export const normalizeLine = (text: string): string => fold(text).replace(MISREAD_ZERO, '0');
