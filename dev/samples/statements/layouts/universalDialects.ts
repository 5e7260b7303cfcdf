import { createUniversalCard, type Dialect } from './universalCard';

const INTEREST = { interest: 'INTERESES DEL PERIODO', interestTax: 'IVA SOBRE INTERESES' };

export const BBVA_CARD = createUniversalCard({
  bank: 'bbva',
  legalName: 'BBVA MEXICO, S.A., INSTITUCION DE BANCA MULTIPLE',
  datePattern: 'dd-mmm-yyyy',
  title: 'CARGOS,COMPRAS Y ABONOS REGULARES(NO A MESES)',
  wording: {
    ...INTEREST,
    payment:
      'BMOVIL.PAGO TDC\nIVA :$ 0.00 Interes: $ 0.00 Comisiones:$0.00 Capital:{$pesos}\nCapital de promoción:$0.00 Pago excedente:$0.00',
    foreign: '{merchant} ; Tarjeta Digital ***0417\nUSD {$dollars} TIPO DE CAMBIO $18.25',
    instalment: '03 DE 06 {merchant}',
    firstInstalment: '01 DE 03 {merchant}',
    fullPrice: '{merchant} A 03 MESES S/I',
    fee: 'PENALIZACION POR PAGO TARDIO',
  },
  unlisted: '!interest !interestTax',
  totalled: 'out fullPrice !fee !interest !interestTax',
});

const OTHER_DIALECTS: Dialect[] = [
  {
    bank: 'banamex',
    legalName: 'Tarjetas Banamex, S.A. de C.V., SOFOM, E.R.',
    datePattern: 'dd-mmm-yyyy',
    wording: {
      ...INTEREST,
      payment:
        'PAGO INTERBANCARIO\nPAGO RECIBIDO DE: BBVA MEXICO\nPOR ORDEN DE: PERSONA DE EJEMPLO\nCLAVE DE RASTREO: MBAN{digits:20}\nCONCEPTO: tarjeta\nREFERENCIA: {digits:7}',
      instalment: '{merchant} 003 de 006',
    },
    table: { alignment: 'amount-last' },
  },
  {
    bank: 'banorte',
    legalName: 'Banco Mercantil del Norte, S.A., Grupo Financiero Banorte',
    datePattern: 'dd-MMM-yyyy',
    wording: { payment: 'PAGO BANCA DIGITAL / SUCURSAL, GRACIAS.', instalment: '{merchant} 03/06' },
    amountCells: '591> {amount:+$#;-$#}',
  },
  {
    bank: 'santander',
    legalName: 'Banco Santander México, S.A.',
    datePattern: 'dd-Mmm-yyyy',
    wording: {
      payment: 'PAGO POR TRANSFERENCIA',
      foreign: '{merchant} {dollars} USD TC 18.2500',
      instalment: '{merchant}',
    },
    unlisted: '!instalment',
    totalled: 'out',
  },
  {
    bank: 'hsbc',
    legalName: 'HSBC México, S.A., Institución de Banca Múltiple',
    datePattern: 'dd-Mmm-yyyy',
    wording: {
      purchase: 'DEM 010101AB1 {merchant}',
      foreign: '{merchant}\nMONEDA EXTRANJERA: {dollars} USD TC: 18.25000 DEL {date:dd DE MMMM}',
    },
    table: { alignment: 'amount-last' },
  },
  {
    bank: 'scotiabank',
    legalName: 'Scotiabank Inverlat, S.A.',
    datePattern: 'dd-mmm-yyyy',
    wording: { ...INTEREST, fee: 'COMISION ANUALIDAD', feeTax: 'IVA COMISION' },
  },
  {
    bank: 'nu',
    legalName: 'Nubank, S.A., Institución de Banca Múltiple',
    datePattern: 'dd MMM yyyy',
    wording: {
      purchase: '{merchant} | RFC: S.I.\nTarjeta virtual **** 0417',
      payment: '¡Grácias por tu pago!\nAbono (con cuenta Nu)',
      foreign: '{merchant} | RFC: S.I.\nCambio (USD 1 = $18.25) USD {dollars}',
    },
    amountCells: '591> {amount:+$#;-$#}',
  },
  {
    bank: 'rappicard',
    legalName:
      'RappiCard es emitida por Tarjetas del Futuro, S.A.P.I. de C.V., Grupo Financiero Banorte',
    datePattern: 'yyyy-MM-dd',
    wording: {
      purchase: '{merchant}; RFC: DEM010101AB1',
      payment: 'PAGO POR SPEI',
      instalment: '{merchant}',
    },
    unlisted: '!instalment',
  },
  {
    bank: 'invex',
    legalName: 'Banco Invex, S.A., Institución de Banca Múltiple',
    datePattern: 'dd-Mmm-yyyy',
    wording: { ...INTEREST, instalment: '{merchant}' },
    unlisted: '!instalment !interest !interestTax',
  },
  {
    bank: 'openbank',
    legalName: 'Openbank México, S.A., Grupo Financiero Santander México',
    datePattern: 'dd-MM-yyyy',
    wording: {
      purchase: '{merchant}\nCIUDAD DE MEXICO',
      payment: 'Pago de tarjeta de crédito',
      instalment: '{merchant}',
    },
    unlisted: '!instalment',
    totalled: 'out',
    amountCells: '591> {amount:- $ #;+ $ #}',
    table: { alignment: 'amount-last' },
  },
  {
    bank: 'hey',
    legalName: 'Hey Banco, S.A., Banregio Grupo Financiero',
    datePattern: 'dd-mmm-yyyy',
    wording: { purchase: 'Virtual #4741740000000417 {merchant}', instalment: '{merchant} (3/6)' },
    amountCells: '505 {amount:+;-} | 591>@4 {amount:$#;$#}',
  },
  {
    bank: 'plata',
    legalName: 'Banco Plata, S.A., Institución de Banca Múltiple',
    datePattern: 'dd-mmm-yyyy',
    title: 'Cargos, abonos y compras regulares (no a meses)',
    wording: { purchase: '0417 {merchant}', foreign: '0417 {merchant}' },
    amountCells:
      '470> {amount:+;-} {originalAmount} {currency} | 510> {rate:1.00} | 591> {amount:+ $#;- $#}',
    table: { textWidth: 180 },
  },
];

export const UNIVERSAL_CARDS = [BBVA_CARD, ...OTHER_DIALECTS.map(createUniversalCard)];
