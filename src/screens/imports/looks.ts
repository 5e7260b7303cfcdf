import type { Look } from '../../constants/looks';

export const PDF_LOOK: Look = { icon: 'file-pdf-box', hue: 'red' };
export const NEW_ACCOUNT_LOOK: Look = { icon: 'credit-card-plus-outline', hue: 'blue' };
