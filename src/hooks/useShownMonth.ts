import type { Month } from '@alcorte/domain/day';
import { useAppDispatch, useAppSelector } from '../store';
import { selectShownMonth } from '../store/selectors';
import { monthChosen } from '../store/slices/viewSlice';

/** The month that the dashboard and the budgets show. */
export function useShownMonth(): [Month, (month: Month) => void] {
  const dispatch = useAppDispatch();
  return [useAppSelector(selectShownMonth), (month) => dispatch(monthChosen(month))];
}
