import type { SampleLayout } from '../layout';
import * as banamexDebit from './banamexDebit';
import * as bbvaDebit from './bbvaDebit';
import * as fintechDebit from './fintechDebit';
import * as inventedCards from './inventedCards';
import * as inventedDebit from './inventedDebit';
import * as largeBankDebit from './largeBankDebit';
import * as olderCards from './olderCards';
import * as proprietaryCards from './proprietaryCards';
import * as regionalBankDebit from './regionalBankDebit';
import * as santanderDebit from './santanderDebit';
import { UNIVERSAL_CARDS } from './universalDialects';

/** The layouts of the issuers that the reader has declarations for, by name. */
export const BANK_LAYOUTS: Record<string, SampleLayout> = {
  ...bbvaDebit,
  ...banamexDebit,
  ...santanderDebit,
  ...largeBankDebit,
  ...regionalBankDebit,
  ...fintechDebit,
  ...Object.fromEntries(
    UNIVERSAL_CARDS.map((layout) => [`${layout.bank}_UNIVERSAL_CARD`.toUpperCase(), layout]),
  ),
  ...proprietaryCards,
  ...olderCards,
};

/** Layouts of no real issuer, each with features that the banks' layouts lack. */
export const INVENTED_LAYOUTS: Record<string, SampleLayout> = {
  ...inventedDebit,
  ...inventedCards,
};
