import type { Category, CategoryKind } from './entities/category';
import type { Language } from './text';

export const SYSTEM_CATEGORIES = {
  groceries: { kind: 'expense', es: 'Súper', en: 'Groceries' },
  food: { kind: 'expense', es: 'Comida', en: 'Food' },
  transport: { kind: 'expense', es: 'Transporte', en: 'Transport' },
  fuel: { kind: 'expense', es: 'Gasolina', en: 'Fuel' },
  housing: { kind: 'expense', es: 'Vivienda', en: 'Housing' },
  utilities: { kind: 'expense', es: 'Servicios', en: 'Utilities' },
  subscriptions: { kind: 'expense', es: 'Suscripciones', en: 'Subscriptions' },
  shopping: { kind: 'expense', es: 'Compras', en: 'Shopping' },
  health: { kind: 'expense', es: 'Salud', en: 'Health' },
  education: { kind: 'expense', es: 'Educación', en: 'Education' },
  entertainment: { kind: 'expense', es: 'Entretenimiento', en: 'Entertainment' },
  travel: { kind: 'expense', es: 'Viajes', en: 'Travel' },
  'personal-care': { kind: 'expense', es: 'Cuidado personal', en: 'Personal care' },
  pets: { kind: 'expense', es: 'Mascotas', en: 'Pets' },
  insurance: { kind: 'expense', es: 'Seguros', en: 'Insurance' },
  fees: { kind: 'expense', es: 'Comisiones e intereses', en: 'Fees and interest' },
  government: { kind: 'expense', es: 'Impuestos y trámites', en: 'Taxes and permits' },
  donations: { kind: 'expense', es: 'Donativos', en: 'Donations' },
  loans: { kind: 'expense', es: 'Préstamos', en: 'Loans' },
  cash: { kind: 'expense', es: 'Efectivo', en: 'Cash' },
  sent: { kind: 'expense', es: 'Dinero enviado', en: 'Money sent' },
  other: { kind: 'expense', es: 'Otros', en: 'Other' },
  salary: { kind: 'income', es: 'Sueldo', en: 'Salary' },
  interest: { kind: 'income', es: 'Rendimientos', en: 'Yield and cashback' },
  received: { kind: 'income', es: 'Dinero recibido', en: 'Money received' },
  'card-payment': { kind: 'transfer', es: 'Pago de tarjeta', en: 'Card payment' },
  'own-transfer': { kind: 'transfer', es: 'Entre tus cuentas', en: 'Between your accounts' },
} as const satisfies Record<string, { kind: CategoryKind } & Record<Language, string>>;

export type SystemCategoryId = keyof typeof SYSTEM_CATEGORIES;
export const SYSTEM_CATEGORY_IDS = Object.keys(SYSTEM_CATEGORIES) as SystemCategoryId[];

export const isSystemCategory = (id: string): id is SystemCategoryId =>
  Object.hasOwn(SYSTEM_CATEGORIES, id);

/** A category that another device deleted counts as an expense, like `other`. */
export function kindOfCategory(id: string, own: readonly Category[]): CategoryKind {
  if (isSystemCategory(id)) return SYSTEM_CATEGORIES[id].kind;
  return own.find((category) => category.id === id)?.kind ?? 'expense';
}

export function nameOfCategory(id: string, own: readonly Category[], language: Language): string {
  if (isSystemCategory(id)) return SYSTEM_CATEGORIES[id][language];
  return own.find((category) => category.id === id)?.name ?? SYSTEM_CATEGORIES.other[language];
}
