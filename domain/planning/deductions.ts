import type { Transaction } from '../entities/transaction';
import { isNegative } from '../money';
import { fold } from '../text';

/** Medicines count only on a hospital's invoice. Some chains omit "farmacia" from their name. */
const EXCLUDED_HEALTH =
  /\bfarm|\bfcia|botica|drogueria|similares|\bsimi\b|del ahorro|^(?:f\W+)?(?:benavides|san pablo)|\byza\b|veterinar/;
/** Enrolment, materials and higher education are not deductible. */
const EXCLUDED_EDUCATION =
  /inscripcion|utiles|uniforme|\buniv|licenciatura|maestria|posgrado|diplomado/;

/** By category, the text of charges that the income tax law may let a person deduct. */
const DEDUCTION_PATTERNS: Record<string, { include: RegExp; exclude?: RegExp }> = {
  health: {
    include:
      /\bdra?\b|doctor|medic[oa]\b|consult|dent|odont|ortodon|psico|nutri(olog|cion)|\bhosp|clinica|sanatorio|\blab(oratorio)?s?\b|chopo|salud digna|optic|devlyn|pediatr|olog[oa]\b/,
    exclude: EXCLUDED_HEALTH,
  },
  education: {
    include:
      /colegi|escuela|kinder|preescolar|primaria|secundaria|prepa|bachiller|instituto|liceo|montessori/,
    exclude: EXCLUDED_EDUCATION,
  },
  insurance: { include: /medic|salud|\bs?gmm\b|\bbupa\b|plan seguro/ },
  donations: { include: /./ },
};

/** A charge to offer for marking. The user decides, since only an invoice proves a deduction. */
export function isLikelyDeductible({
  deductible,
  amount,
  categoryId,
  description,
  printed,
}: Transaction): boolean {
  const patterns = DEDUCTION_PATTERNS[categoryId];
  if (!patterns || deductible || !isNegative(amount)) return false;
  const text = fold(`${description} ${printed?.text ?? ''}`);
  return patterns.include.test(text) && !patterns.exclude?.test(text);
}
