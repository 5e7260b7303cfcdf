import type { Transaction } from '@alcorte/domain/entities/transaction';
import type { RowFilter } from '@alcorte/domain/ledger/filter';
import { isFilterActive } from '@alcorte/domain/ledger/listing';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SearchField } from '../../components/fields/SearchField';
import { EmptyState, LoadingState } from '../../components/States';
import { SyncIndicator } from '../../components/sync/SyncIndicator';
import { useDelayedValue } from '../../hooks/useDelayedValue';
import { useLedgerComplete } from '../../hooks/useLedger';
import { space, themedStyles } from '../../theme';
import { DayList } from './DayList';
import { FilterBar } from './filters/FilterBar';
import { ListTotal } from './ListTotal';
import { TransactionSheet } from './TransactionSheet';
import { useListing } from './useListing';

const EMPTY_FILTER: RowFilter = {};

/** The rows of `scope`, which the user can search, filter and edit. */
export function TransactionList({ scope = EMPTY_FILTER }: { scope?: RowFilter }) {
  const { t } = useTranslation(['transactions', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const isLoaded = useLedgerComplete();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [editing, setEditing] = useState<Transaction | 'new' | null>(null);
  const query = useDelayedValue(searchText.trim());
  const listing = useListing(scope, filter, query);
  const isFiltering = query !== '' || isFilterActive(filter);
  const hasRows = listing.rows.length > 0;
  const accountId = scope.accountIds?.[0];
  const add = { label: t('common:addTransaction'), onPress: () => setEditing('new') };

  function clearFilters() {
    setSearchText('');
    setFilter(EMPTY_FILTER);
  }

  const emptyState = isFiltering ? (
    <EmptyState
      icon="magnify"
      hue="slate"
      title={t('noMatch.title')}
      message={t('noMatch.message')}
      action={{ label: t('noMatch.clear'), onPress: clearFilters }}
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
      {(hasRows || isFiltering) && (
        <View style={styles.toolbar}>
          <View style={styles.search}>
            <SyncIndicator />
            <SearchField
              label={t('search')}
              value={searchText}
              onChange={setSearchText}
              maxLength={100}
            />
          </View>
          <FilterBar scope={scope} filter={filter} onChange={setFilter} />
          {hasRows && <ListTotal listing={listing} />}
        </View>
      )}
      {hasRows ? (
        <DayList
          rows={listing.rows}
          queryKey={JSON.stringify([query, filter])}
          onOpen={setEditing}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
          {isLoaded ? emptyState : <LoadingState />}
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
  toolbar: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  search: { gap: space.sm, padding: space.md, paddingBottom: 2 },
  empty: { flexGrow: 1 },
}));
