import { strings } from './strings';

export const review = strings({}, {});
