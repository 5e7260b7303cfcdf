import { isActiveCharge, type RecurringCharge } from '@alcorte/domain/recurring/charges';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { MoneyText } from '../../components/MoneyText';
import { useCategoryLookup } from '../../hooks/useCategories';
import { useFormat } from '../../hooks/useFormat';
import { useShortDay } from '../../hooks/useShortDay';

/** A price rise keeps its badge for this many charges. */
const RECENT_CHARGE_COUNT = 3;

export function ChargeRow({ charge, onPress }: { charge: RecurringCharge; onPress: () => void }) {
  const { t } = useTranslation('recurring');
  const format = useFormat();
  const formatShortDay = useShortDay();
  const getCategory = useCategoryLookup();
  const { currency, last, rise, rows } = charge;
  const cadence = t(`cadences.${charge.cadence}`);
  const hasRecentRise = rise !== null && rows.slice(-RECENT_CHARGE_COUNT).includes(rise.after);
  const detailLines = isActiveCharge(charge)
    ? [
        t('nextOn', { cadence, day: formatShortDay(charge.nextDate) }),
        t('perYear', { amount: format.money(charge.yearlyCost, { currency, whole: true }) }),
      ]
    : [t('lastOn', { cadence, day: formatShortDay(last.date) })];

  return (
    <ListRow
      title={charge.name}
      detail={detailLines.join('\n')}
      look={getCategory(last.categoryId)}
      onPress={onPress}
      value={
        <>
          {hasRecentRise && <Badge tone="danger" label={t('priceRose')} />}
          <MoneyText amount={charge.amount} currency={currency} />
        </>
      }
    />
  );
}
