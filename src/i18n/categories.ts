import { strings } from './strings';

export const categories = strings({}, {});
