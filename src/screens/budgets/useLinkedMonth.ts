import { MONTH_PATTERN } from '@alcorte/domain/day';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import type { TabRoutes } from '../../navigation/types';
import { useAppDispatch } from '../../store';
import { monthChosen } from '../../store/slices/viewSlice';

type BudgetsTabProps = BottomTabScreenProps<TabRoutes, 'Budgets'>;

/** Applies the `month` parameter of an alert's link, since the tab may be on another month. */
export function useLinkedMonth(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<BudgetsTabProps['navigation']>();
  const month = useRoute<BudgetsTabProps['route']>().params?.month;
  useEffect(() => {
    if (!month || !MONTH_PATTERN.test(month)) return;
    dispatch(monthChosen(month));
    navigation.setParams({ month: undefined });
  }, [month, dispatch, navigation]);
}
