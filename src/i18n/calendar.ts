import { strings } from './strings';

export const calendar = strings({}, {});
