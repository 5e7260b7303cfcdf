import { strings } from './strings';

export const chat = strings({}, {});
