import { strings } from './strings';

export const taxes = strings(
  {
    title: 'Deducibles',
    year: 'Año',
    total: 'Marcado como deducible en {{year}}',
    invoiceNotice:
      'Es una estimación. El SAT pide la factura (CFDI) de cada gasto con tu RFC y aplica topes anuales.',
    paidInCash: 'Pagado en efectivo: el SAT pide tarjeta, transferencia o cheque.',
    suggestions: 'Podrían ser deducibles',
    suggestionsDetail: 'Agrega los que tengan factura.',
    mark: 'Marcar {{description}} como deducible',
    emptyTitle: 'Sin deducibles en {{year}}',
    emptyMessage:
      'Abre un movimiento y márcalo como deducible: consultas médicas, dentista, colegiaturas, seguro médico o donativos.',
    openTransactions: 'Ver mis movimientos',
    export: 'Exportar CSV',
    exportFailed: 'No se pudo exportar. Intenta de nuevo.',
    csv: {
      fileName: 'deducibles-{{year}}.csv',
      yes: 'Sí',
      no: 'No',
      columns: {
        category: 'Categoría',
        date: 'Fecha',
        description: 'Descripción',
        amount: 'Monto',
        currency: 'Moneda',
        account: 'Cuenta',
        paidInCash: 'En efectivo',
        note: 'Nota',
      },
    },
  },
  {
    title: 'Tax report',
    year: 'Year',
    total: 'Marked deductible in {{year}}',
    invoiceNotice:
      'This is an estimate. SAT needs an invoice (CFDI) with your RFC for each expense, and applies yearly caps.',
    paidInCash: 'Paid in cash: SAT asks for a card, transfer or check.',
    suggestions: 'These may be deductible',
    suggestionsDetail: 'Add those that have an invoice.',
    mark: 'Mark {{description}} as deductible',
    emptyTitle: 'No deductions in {{year}}',
    emptyMessage:
      'Open a transaction and mark it deductible: doctors, dentists, tuition, medical insurance or donations.',
    openTransactions: 'See my transactions',
    export: 'Export CSV',
    exportFailed: 'Could not export. Try again.',
    csv: {
      fileName: 'deductibles-{{year}}.csv',
      yes: 'Yes',
      no: 'No',
      columns: {
        category: 'Category',
        date: 'Date',
        description: 'Description',
        amount: 'Amount',
        currency: 'Currency',
        account: 'Account',
        paidInCash: 'Paid in cash',
        note: 'Note',
      },
    },
  },
);
