import { strings } from './strings';

export const recurring = strings({}, {});
