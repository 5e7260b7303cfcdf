import type { Transaction } from '../entities/transaction';
import { isNegative } from '../money';
import { fold } from '../text';

// Medicines count only on a hospital's invoice, and enrolment, materials and university never do.
const NEVER =
  /\bfarm|\bfcia|botica|drogueria|similares|del ahorro|benavides|san pablo|\byza\b|veterinar|inscripcion|utiles|uniforme|\buniv|licenciatura|maestria/;

/** By category, the wording of charges that the income tax law may let a person deduct. */
const LIKELY: Record<string, RegExp> = {
  health:
    /\bdra?\b|doctor|medic[oa]\b|consult|dent|odont|ortodon|psico|nutri(olog|cion)|\bhosp|clinica|sanatorio|\blab(oratorio)?s?\b|chopo|salud digna|optic|devlyn|pediatr|olog[oa]\b/,
  education:
    /colegi|escuela|kinder|preescolar|primaria|secundaria|prepa|bachiller|instituto|liceo|montessori/,
  insurance: /medic|salud|\bs?gmm\b/,
  donations: /./,
};

/** A charge to offer for marking. The user decides, since only an invoice proves a deduction. */
export function isLikelyDeductible({
  deductible,
  amount,
  categoryId,
  description,
  printed,
}: Transaction): boolean {
  const wording = LIKELY[categoryId];
  if (!wording || deductible || !isNegative(amount)) return false;
  const text = fold(`${description} ${printed?.text ?? ''}`);
  return wording.test(text) && !NEVER.test(text);
}
