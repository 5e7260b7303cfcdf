import { strings } from './strings';

export const budgets = strings({}, {});
