import { GIVEN_NAMES, isNamePart, isSurname } from '@alcorte/domain/merchants/personalNames';

const MIN_NAME_LENGTH = 3;
const MAX_FUSED_NAME_LENGTH = 30;
const DOCTOR_TITLES = ['dra', 'dr'];

/** The remainder of `letters` after each given name that it starts with. */
function stripGivenName(letters: string): string[] {
  const remainders: string[] = [];
  for (
    let length = MIN_NAME_LENGTH;
    length <= Math.min(letters.length, MAX_FUSED_NAME_LENGTH);
    length++
  ) {
    if (GIVEN_NAMES.has(letters.slice(0, length))) remainders.push(letters.slice(length));
  }
  return remainders;
}

/** `ANDREA RAMOS` and `ANDREARAMOS` are a sole trader's terminal, not the chain Andrea. */
export function isPersonalName([firstWord = '', ...otherWords]: readonly string[]): boolean {
  return otherWords.length === 0
    ? stripGivenName(firstWord).some(isNamePart)
    : GIVEN_NAMES.has(firstWord) && otherWords.every(isNamePart);
}

/** Splits `dragarcia` into `dra` and `garcia`, and leaves `dragon` whole. */
export function splitDoctorTitle(word: string): string[] {
  const title = DOCTOR_TITLES.find((candidate) => {
    const name = word.slice(candidate.length);
    return word.startsWith(candidate) && (isSurname(name) || stripGivenName(name).length > 0);
  });
  return title ? [title, word.slice(title.length)] : [word];
}
