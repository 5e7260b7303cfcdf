import { afirme } from './afirme';
import { amex } from './amex';
import { azteca } from './azteca';
import { banamex } from './banamex';
import { banbajio } from './banbajio';
import { bancoppel } from './bancoppel';
import { banorte } from './banorte';
import { banregio } from './banregio';
import { bbva } from './bbva';
import { hey } from './hey';
import { hsbc } from './hsbc';
import { inbursa } from './inbursa';
import { invex } from './invex';
import { klar } from './klar';
import { liverpool } from './liverpool';
import { mercadopago } from './mercadopago';
import { nu } from './nu';
import { openbank } from './openbank';
import { plata } from './plata';
import { rappicard } from './rappicard';
import { santander } from './santander';
import { scotiabank } from './scotiabank';
import { stori } from './stori';
import type { Layout } from './layout';

export const LAYOUTS: readonly Layout[] = [
  afirme,
  amex,
  azteca,
  banamex,
  banbajio,
  bancoppel,
  banorte,
  banregio,
  bbva,
  hey,
  hsbc,
  inbursa,
  invex,
  klar,
  liverpool,
  mercadopago,
  nu,
  openbank,
  plata,
  rappicard,
  santander,
  scotiabank,
  stori,
];
