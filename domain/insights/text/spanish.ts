import { yearOf } from '../../day';
import type { FeeCause } from '../../entities/advice';
import { divide, isPositive } from '../../money';
import type { Templates } from './templates';

const FEE_NAMES = { interest: 'intereses', fees: 'comisiones', both: 'intereses y comisiones' };

const FEE_RECOMMENDATIONS: Record<FeeCause, string> = {
  'card-interest':
    'Cubre completo el “pago para no generar intereses” antes de la fecha límite, y evita sacar efectivo con la tarjeta.',
  'loan-interest':
    'Pregunta a tu banco si puedes abonar a capital sin penalización: así bajan los intereses que faltan.',
  'late-payment':
    'Activa el recordatorio de pago en el calendario, o domicilia al menos el pago mínimo.',
  'annual-fee':
    'Llama a tu banco y pide que te bonifiquen la anualidad. Si no aceptan, hay tarjetas que no la cobran.',
  atm: 'Retira con tu tarjeta de débito en cajeros de tu banco, o pide efectivo al pagar en el súper.',
  'account-fee':
    'Pregunta a tu banco qué saldo te libra de esa comisión, o cámbiate a una cuenta que no la cobre.',
  other: 'Pregunta a tu banco cómo evitar ese cobro. Si no lo reconoces, levanta una aclaración.',
};

export const SPANISH_TEMPLATES: Templates = {
  'payment-shortfall': (facts, { money, day }, value) => ({
    title: `Te faltan ${money(value)} para pagar ${facts.accountName}`,
    privateTitle: 'Revisa tu próximo pago',
    body:
      `El ${day(facts.dueDate)} vence tu pago de ${money(facts.amountDue)}. ` +
      `En débito tienes ${money(facts.debitBalance)}, según tu saldo del ${day(facts.balanceDate)} y lo que registraste después.` +
      (isPositive(facts.earlierBills)
        ? ` Además tienes otros pagos por ${money(facts.earlierBills)}.`
        : ''),
    recommendation: facts.minimumDue
      ? `Si ya pagaste, márcalo en el calendario. Si no, junta la diferencia antes de esa fecha o paga todo lo que puedas, y nunca menos del mínimo: ${money(facts.minimumDue)}.`
      : 'Si ya pagaste, márcalo en el calendario. Si no, junta la diferencia antes de esa fecha o paga todo lo que puedas para generar menos intereses.',
    valueLabel: 'Te faltan',
  }),
  'interest-and-fees': (facts, { money, day }, value) => ({
    title: `Te cobraron ${money(value)} de ${FEE_NAMES[facts.composition]}`,
    privateTitle: 'Hay un cobro que puedes evitar',
    body:
      `Fue en ${facts.accountName}, ` +
      (facts.firstDate === facts.lastDate
        ? `el ${day(facts.lastDate)}.`
        : `entre el ${day(facts.firstDate)} y el ${day(facts.lastDate)}.`) +
      (facts.includesTax ? ' El monto ya incluye el IVA.' : ''),
    recommendation: FEE_RECOMMENDATIONS[facts.mainCause],
    valueLabel: 'Te costó',
  }),
  'double-charge': (facts, { money, day }) => ({
    title: `¿${facts.merchant} te cobró de más?`,
    privateTitle: 'Vimos un posible cargo duplicado',
    body: `El ${day(facts.chargeDate)} aparecen ${facts.chargeCount} cargos iguales de ${money(facts.amount)} en ${facts.accountName}.`,
    recommendation:
      'Si compraste una sola vez, pide el reembolso al comercio o levanta una aclaración con tu banco. Hazlo pronto, porque hay un plazo.',
    valueLabel: 'Podrías recuperar',
  }),
  'high-utilization': (facts, { money, day }, value) => ({
    title: `${facts.accountName} llegó al ${facts.percent}% de su límite`,
    privateTitle: 'Revisa el uso de tu tarjeta',
    body: `Al ${day(facts.balanceDate)} debías ${money(facts.debt)} de una línea de ${money(facts.creditLimit)}. Un uso tan alto puede pesar en tu historial de crédito.`,
    recommendation: `Deja descansar la tarjeta y abona lo que puedas antes del corte. Con ${money(value)} bajas al 30%.`,
    valueLabel: 'Para bajar al 30%',
  }),
  'instalment-load': (facts, { money, wholeMoney, month }, value) => ({
    title: `Tus mensualidades se llevan el ${facts.percent}% de tu ingreso`,
    privateTitle: 'Revisa tus compras a meses',
    body:
      `Pagas ${money(value)} al mes por ${facts.planCount === 1 ? 'una compra' : `${facts.planCount} compras`} a meses, ` +
      `y a tus cuentas entran unos ${wholeMoney(facts.monthlyIncome)}. Aún debes ${money(facts.pending)}.`,
    recommendation: `Evita otra compra a meses hasta ${month(facts.firstPayoffMonth)} de ${yearOf(facts.firstPayoffMonth)}, cuando terminas de pagar ${facts.planCount === 1 ? 'esta' : 'la primera'}.`,
    valueLabel: 'Cada mes',
  }),
  'price-rise': (facts, { money, day }, value) => ({
    title: `${facts.merchant} subió a ${money(facts.newPrice)}`,
    privateTitle: 'Un servicio que pagas subió de precio',
    body: `Pagabas ${money(facts.oldPrice)} y el ${day(facts.riseDate)} te cobró ${money(facts.newPrice)}. Son ${money(value)} más al año.`,
    recommendation:
      'Revisa si tiene un plan más barato o una promoción. Si ya casi no lo usas, es buen momento para cancelar.',
    valueLabel: 'Extra al año',
  }),
  'new-subscription': (facts, { money, day }, value) => ({
    title: `Nuevo cargo recurrente: ${facts.merchant}`,
    privateTitle: 'Tienes un nuevo cargo recurrente',
    body: `Desde el ${day(facts.firstDate)} lleva ${facts.chargeCount} cobros de ${money(facts.price)}. En un año serían ${money(value)}.`,
    recommendation: 'Si era una prueba gratis o ya no lo usas, cancélalo antes del próximo cobro.',
    valueLabel: 'Costo al año',
  }),
  'category-spike': (facts, { money, wholeMoney, month, category }, value) => ({
    title: `Gastaste ${wholeMoney(value)} más de lo normal en ${category(facts)}`,
    privateTitle: 'Un gasto se salió de lo normal',
    body:
      `En ${month(facts.month)} fueron ${money(facts.spent)}, contra un promedio de ${wholeMoney(facts.average)} en ${facts.baselineMonthCount} meses anteriores. ` +
      `Lo que más pesó fue ${facts.topMerchant}, con ${money(facts.topMerchantTotal)}.`,
    recommendation: `Si no fue algo de una sola vez, ponle un presupuesto de unos ${wholeMoney(facts.average)} y te avisamos al llegar al 80%.`,
    valueLabel: 'Sobre tu promedio',
  }),
  'small-purchases': (facts, { money, wholeMoney, month }, value) => ({
    title: `Se te fueron ${money(value)} en gastos hormiga`,
    privateTitle: 'Mira cuánto suman tus gastos hormiga',
    body: `En ${month(facts.month)} hiciste ${facts.purchaseCount} compras de ${money(facts.maxAmount)} o menos. A ese paso son ${wholeMoney(facts.yearlyCost)} al año.`,
    recommendation: `Sáltate una de cada tres y ahorras unos ${wholeMoney(divide(facts.yearlyCost, 3))} al año. Empieza por ${facts.topMerchant}, donde sumaron ${money(facts.topMerchantTotal)}.`,
    valueLabel: 'En un mes',
  }),
  'budget-pace': (facts, { money, wholeMoney, day, category }, value) => ({
    title: `Tu presupuesto de ${category(facts)} se acabaría el ${day(facts.runOutDate)}`,
    privateTitle: 'Un presupuesto va más rápido que el mes',
    body: `Llevas ${money(facts.spent)} de ${money(facts.limit)}. A este paso cierras el mes unos ${wholeMoney(value)} arriba.`,
    recommendation: `Para llegar a fin de mes, gasta máximo ${money(facts.dailyAllowance)} al día en esta categoría.`,
    valueLabel: 'Te pasarías por',
  }),
  'missing-statement': (facts, { wholeMoney, month }) => ({
    title:
      facts.firstMonth === facts.lastMonth
        ? `Falta tu estado de cuenta de ${month(facts.firstMonth)}`
        : `Faltan tus estados de cuenta de ${month(facts.firstMonth)} a ${month(facts.lastMonth)}`,
    privateTitle: 'Ya puedes subir tu estado de cuenta',
    body: `Con ${facts.accountName} sueles gastar unos ${wholeMoney(facts.averageSpending)} al mes. Sin esos movimientos, tus totales se quedan cortos.`,
    recommendation:
      'Descarga el PDF en la app de tu banco y súbelo. Así revisamos si hubo intereses o cargos duplicados.',
    valueLabel: 'Gasto estimado',
  }),
};
