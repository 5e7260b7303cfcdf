import type { SystemCategoryId } from '@alcorte/domain/categories';
import { loadClassifier } from '../classifier/classifier';
import model from './categories.model.json';
import { matchMerchantKeywords } from './keywordScores';
import { toPhoneticText } from './phoneticText';
import { isPersonalName } from './soleTraders';
import { CONFIDENCE, type CategoryMatch } from './types';

const MIN_PROBABILITY = 0.3;
/** The model alone stays below `CONFIDENCE.reliable`, so the user is asked to check its answers. */
const MAX_MODEL_CONFIDENCE = 0.75;
/** Scales a keyword match's confidence into the margin that the model needs to replace it. */
const KEYWORD_WEIGHT = 1.2;

const classify = loadClassifier(model);

/** Uses the trained model when the keyword matches are absent, weak or conflicting. */
export function matchWithModel(words: readonly string[]): CategoryMatch | null {
  if (isPersonalName(words)) return null;
  const keywordMatch = matchMerchantKeywords(words);
  if (keywordMatch && keywordMatch.confidence >= CONFIDENCE.reliable) return keywordMatch;

  const predictions = classify(toPhoneticText(words.join(' ')));
  const [{ label, probability }] = predictions;
  if (label === 'other' || probability < MIN_PROBABILITY) return keywordMatch;
  const modelMatch = {
    categoryId: label as SystemCategoryId,
    confidence: Math.min(probability, MAX_MODEL_CONFIDENCE),
  };
  if (!keywordMatch) return modelMatch;

  const keywordPrediction = predictions.find(({ label }) => label === keywordMatch.categoryId);
  const keywordScore =
    KEYWORD_WEIGHT * keywordMatch.confidence + (keywordPrediction?.probability ?? 0);
  return probability > keywordScore ? modelMatch : keywordMatch;
}
