import { addDays, dayOfMonth, daysBetween, monthNumberOf } from '@alcorte/domain/day';
import { seededRandom } from '../samples/random';

/** A Thursday. */
export const TODAY = '2026-12-10';
const FIRST_DAY = '2026-06-01';

type Payee = [merchant: string, descriptor: string, categoryId: string];

/** Each entry ends with its daily probability in percent and its largest amount in pesos. */
// prettier-ignore
const PURCHASES: [...Payee, number, number][] = [
  ['oxxo', 'OXXO LAS PALMAS', 'groceries', 25, 180],
  ['oxxo', 'OXXO REFORMA 222 CDMX', 'groceries', 15, 140],
  ['walmart', 'WAL MART UNIVERSIDAD', 'groceries', 14, 1900],
  ['costco', 'COSTCO POLANCO', 'groceries', 7, 3400],
  ['starbucks', 'STARBUCKS CONDESA', 'food', 20, 160],
  ['tacos', 'MERPAGO*TAQ EL GUERO', 'food', 15, 320],
  ['rappi', 'RAPPI*RESTAURANTES', 'food', 10, 450],
  ['uber eats', 'UBER *EATS HELP.UBER.COM', 'food', 10, 420],
  ['fonda', 'CLIP MX*FONDA DONA CHELO', 'food', 12, 240],
  ['uber', 'UBER *TRIP HELP.UBER.COM', 'transport', 28, 230],
  ['didi', 'DLO*DIDI RIDES', 'transport', 12, 170],
  ['pemex', 'GASOL PEMEX ES 08812', 'fuel', 13, 1000],
  ['pharmacy', 'FARM GUADALAJARA 1432', 'health', 10, 520],
  ['amazon', 'AMAZON MX MARKETPLACE', 'shopping', 12, 1500],
  ['liverpool', 'LIVERPOOL INSURGENTES', 'shopping', 7, 4200],
  ['cinepolis', 'CINEPOLIS PLAZA CARSO', 'entertainment', 10, 380],
  ['petco', 'PETCO DEL VALLE', 'pets', 9, 900],
];

/** Each entry ends with its day of the month, its account and its amount in centavos. */
// prettier-ignore
const MONTHLY_ROWS: [...Payee, number, string, number][] = [
  ['rent', 'SPEI ENVIADO RENTA DEPARTAMENTO', 'housing', 1, 'debit', -950000],
  ['gym', 'SMART FIT NARVARTE', 'personal-care', 3, 'nu', -54900],
  ['card interest', 'INTERESES ORDINARIOS', 'fees', 4, 'banamex', -31245],
  ['fee', 'COMISION POR DISPOSICION', 'fees', 4, 'banamex', -8700],
  ['withdrawal', 'RETIRO CAJERO AUTOMATICO', 'cash', 6, 'debit', -150000],
  ['netflix', 'NETFLIX.COM', 'subscriptions', 7, 'nu', -24900],
  ['cfe', 'CFE SUMINISTRADOR', 'utilities', 9, 'debit', -31000],
  ['telmex', 'TELMEX CARGO RECURRENTE', 'utilities', 12, 'debit', -59900],
  ['salary', 'PAGO DE NOMINA ACME SA DE CV', 'salary', 15, 'debit', 2150000],
  ['savings', 'TRASPASO A CUENTA DE AHORRO', 'own-transfer', 16, 'debit', -200000],
  ['savings', 'TRASPASO RECIBIDO', 'own-transfer', 16, 'savings', 200000],
  ['card', 'PAGO TARJETA DE CREDITO', 'card-payment', 18, 'debit', -800000],
  ['card', 'GRACIAS POR SU PAGO', 'card-payment', 18, 'nu', 800000],
  ['dentist', 'CONSULTORIO DENTAL SONRISA', 'health', 20, 'debit', -85000],
  ['marco', 'SPEI ENVIADO MARCO LOPEZ RUIZ', 'sent', 21, 'debit', -120000],
  ['amazon', 'AMAZON MX MARKETPLACE', 'shopping', 22, 'nu', 19990],
  ['julia', 'SPEI RECIBIDO JULIA TORRES DIAZ', 'received', 23, 'debit', 75000],
  ['spotify', 'SPOTIFY P1A2B3', 'subscriptions', 27, 'nu', -13900],
  ['yield', 'RENDIMIENTOS', 'interest', 28, 'savings', 21035],
  ['salary', 'PAGO DE NOMINA ACME SA DE CV', 'salary', 30, 'debit', 2150000],
];

function buildTransactions() {
  const random = seededRandom(7);
  return Array.from({ length: daysBetween(FIRST_DAY, TODAY) + 1 }, (_, index) =>
    addDays(FIRST_DAY, index),
  ).flatMap((date) => {
    const monthlyRows = MONTHLY_ROWS.filter((row) => row[3] === dayOfMonth(date)).map(
      ([merchant, description, categoryId, , accountId, centavos]) => ({
        merchant,
        description,
        categoryId,
        accountId,
        centavos: merchant === 'cfe' ? centavos - (monthNumberOf(date) % 4) * 17350 : centavos,
      }),
    );
    const purchases = PURCHASES.filter((row) => random.between(1, 100) <= row[3]).map(
      ([merchant, description, categoryId, , maxPesos]) => ({
        merchant,
        description,
        categoryId,
        accountId: random.pick(['debit', 'nu', 'banamex']),
        centavos: -random.between(maxPesos * 20, maxPesos * 100),
      }),
    );
    return [...monthlyRows, ...purchases].map((row) => ({
      ...row,
      date,
      amount: row.centavos / 100,
      deductible: row.merchant === 'dentist',
    }));
  });
}

/** An invented ledger in the format of `npm run ask`. The chat never sees `merchant` or `centavos`. */
export const EVALUATION_LEDGER = {
  // prettier-ignore
  accounts: [
    { id: 'debit', name: 'BBVA Nómina', type: 'debit', institution: 'BBVA', balance: '18420.55' },
    { id: 'savings', name: 'Hey Ahorro', type: 'savings', institution: 'Hey Banco', balance: 42000 },
    { id: 'nu', name: 'Nu', type: 'credit', institution: 'Nu', balance: '7350.20', creditLimit: '30000', statementDay: 4, dueDay: 24 },
    { id: 'banamex', name: 'Banamex Oro', type: 'credit', institution: 'Banamex', balance: '12100.00', creditLimit: 45000, statementDay: 26, dueDay: 16 },
  ],
  transactions: buildTransactions(),
  budgets: ['2026-11', '2026-12'].flatMap((month) => [
    { month, categoryId: 'food', limit: '2500.00' },
    { month, categoryId: 'groceries', limit: 14000 },
    { month, categoryId: 'transport', limit: '3000' },
  ]),
  goals: [
    { name: 'Viaje a Japón', target: '60000.00', saved: '22500.00', deadline: '2027-10-10' },
    { name: 'Fondo de emergencia', target: 90000, saved: 31000, deadline: null },
  ],
};
