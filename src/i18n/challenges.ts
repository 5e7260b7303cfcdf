import { strings } from './strings';

export const challenges = strings({}, {});
