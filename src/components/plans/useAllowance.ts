import { monthOf } from '@alcorte/domain/day';
import { countGuestReads } from '@alcorte/domain/guestUsage';
import { ALLOWANCES, usageIn, type Allowance } from '@alcorte/domain/plans';
import { useTier } from '../../hooks/useUser';
import { useAppSelector } from '../../store';
import { selectToday, selectUser } from '../../store/selectors';

/** Usage of `kind`, for display only. The server enforces the limit. */
export function useAllowance(kind: Allowance) {
  const tier = useTier();
  const allowed = ALLOWANCES[tier][kind];
  const used = useAppSelector((state) =>
    tier === 'guest'
      ? Math.min(allowed, countGuestReads(state.records.flags, kind))
      : usageIn(selectUser(state), monthOf(selectToday(state)))[kind],
  );
  return { tier, used, allowed, left: Math.max(0, allowed - used) };
}
