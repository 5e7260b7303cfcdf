import { strings } from './strings';

export const wealth = strings({}, {});
