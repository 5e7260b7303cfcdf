import { strings } from './strings';

export const transactions = strings({}, {});
