import type { Transaction } from '@alcorte/domain/entities/transaction';
import type { RowFilter } from '@alcorte/domain/ledger/filter';
import { narrows } from '@alcorte/domain/ledger/listing';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SearchField } from '../../components/fields/SearchField';
import { EmptyState, LoadingState } from '../../components/States';
import { useLedgerComplete } from '../../hooks/useLedger';
import { space, themedStyles } from '../../theme';
import { DayList } from './DayList';
import { ListTotal } from './ListTotal';
import { TransactionSheet } from './TransactionSheet';
import { useListing } from './useListing';

const EVERYTHING: RowFilter = {};

/** The rows of `scope`, which the user can search, filter and edit. */
export function TransactionList({ scope = EVERYTHING }: { scope?: RowFilter }) {
  const { t } = useTranslation(['transactions', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const complete = useLedgerComplete();
  const [typedQuery, setTypedQuery] = useState('');
  const [filter, setFilter] = useState(EVERYTHING);
  const [editing, setEditing] = useState<Transaction | 'new' | null>(null);
  const query = useDeferredValue(typedQuery.trim());
  const listing = useListing(scope, filter, query);
  const asking = query !== '' || narrows(filter);
  const hasRows = listing.rows.length > 0;
  const accountId = scope.accountIds?.[0];
  const add = { label: t('common:addTransaction'), onPress: () => setEditing('new') };

  function showAll() {
    setTypedQuery('');
    setFilter(EVERYTHING);
  }

  const emptyState = asking ? (
    <EmptyState
      icon="magnify"
      hue="slate"
      title={t('noMatch.title')}
      message={t('noMatch.message')}
      action={{ label: t('noMatch.clear'), onPress: showAll }}
      otherAction={add}
    />
  ) : (
    <EmptyState
      icon="format-list-bulleted"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        label: t('common:uploadStatement'),
        onPress: () => navigation.navigate('Upload', accountId ? { accountId } : undefined),
      }}
      otherAction={add}
    />
  );

  return (
    <>
      {(hasRows || asking) && (
        <View style={styles.tools}>
          <View style={styles.search}>
            <SearchField
              label={t('search')}
              value={typedQuery}
              onChange={setTypedQuery}
              maxLength={100}
            />
          </View>
          {hasRows && <ListTotal listing={listing} />}
        </View>
      )}
      {hasRows ? (
        <DayList
          rows={listing.rows}
          question={JSON.stringify([query, filter])}
          onOpen={setEditing}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
          {complete ? emptyState : <LoadingState />}
        </ScrollView>
      )}
      {editing && (
        <TransactionSheet
          transaction={editing === 'new' ? undefined : editing}
          accountId={accountId}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  tools: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  search: { padding: space.md, paddingBottom: space.xs },
  empty: { flexGrow: 1 },
}));
