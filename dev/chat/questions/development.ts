import { COLLOQUIAL_QUESTIONS } from './colloquial';
import { CONVERSATIONAL_QUESTIONS } from './conversational';
import { OPERATION_QUESTIONS } from './operations';
import { REFUSED_QUESTIONS } from './refusals';
import { STATUS_QUESTIONS } from './status';
import { TOTAL_QUESTIONS } from './totals';

/** Model-written and model-labelled. The parser is tuned on these. */
export const DEVELOPMENT_QUESTIONS = [
  ...TOTAL_QUESTIONS,
  ...OPERATION_QUESTIONS,
  ...STATUS_QUESTIONS,
  ...COLLOQUIAL_QUESTIONS,
  ...CONVERSATIONAL_QUESTIONS,
  ...REFUSED_QUESTIONS,
];
