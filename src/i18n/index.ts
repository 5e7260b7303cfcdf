import type { Language } from '@alcorte/domain/text';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { accounts } from './accounts';
import { advice } from './advice';
import { auth } from './auth';
import { budgets } from './budgets';
import { calendar } from './calendar';
import { categories } from './categories';
import { challenges } from './challenges';
import { chat } from './chat';
import { common } from './common';
import { dashboard } from './dashboard';
import { family } from './family';
import { groups } from './groups';
import { imports } from './imports';
import { legal } from './legal';
import { more } from './more';
import { plans } from './plans';
import { receipts } from './receipts';
import { recurring } from './recurring';
import { review } from './review';
import { settings } from './settings';
import { sync } from './sync';
import { taxes } from './taxes';
import { tools } from './tools';
import { transactions } from './transactions';
import { wealth } from './wealth';
import { welcome } from './welcome';
import { PHONE_LANGUAGE } from './language';

const NAMESPACES = {
  accounts,
  advice,
  auth,
  budgets,
  calendar,
  categories,
  challenges,
  chat,
  common,
  dashboard,
  family,
  groups,
  imports,
  legal,
  more,
  plans,
  receipts,
  recurring,
  review,
  settings,
  sync,
  taxes,
  tools,
  transactions,
  wealth,
  welcome,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof NAMESPACES]: (typeof NAMESPACES)[Name]['es'] };
  }
}

const resourcesIn = (language: Language) =>
  Object.fromEntries(Object.entries(NAMESPACES).map(([name, text]) => [name, text[language]]));

void i18next.use(initReactI18next).init({
  lng: PHONE_LANGUAGE,
  fallbackLng: 'es',
  defaultNS: 'common',
  resources: { es: resourcesIn('es'), en: resourcesIn('en') },
  initAsync: false,
  // React draws text as text.
  interpolation: { escapeValue: false },
});
