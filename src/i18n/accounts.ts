import { strings } from './strings';

export const accounts = strings({}, {});
