import { strings } from './strings';

export const settings = strings({}, {});
