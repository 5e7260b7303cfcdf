import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/types';
import { TransactionList } from './TransactionList';

export function RowsScreen({ route: { params } }: ScreenProps<'Rows'>) {
  return (
    <Screen title={params.title} scroll={false}>
      <TransactionList scope={params.filter} />
    </Screen>
  );
}
