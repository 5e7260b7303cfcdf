import { strings } from './strings';

export const receipts = strings({}, {});
