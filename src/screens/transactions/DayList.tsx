import { addDays, yearOf, type Day } from '@alcorte/domain/day';
import type { Transaction } from '@alcorte/domain/entities/transaction';
import { groupBy } from '@alcorte/domain/lists';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { FlashListCell } from '../../components/FlashListCell';
import { FLOATING_CLEARANCE } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { space, themedStyles } from '../../theme';
import { TransactionRow } from './TransactionRow';

/** FlashList lays out all of its data on each change, so rows are passed to it in pages. */
const PAGE_SIZE = 300;

type Item = Day | Transaction;

interface DayListProps {
  /** Newest first. */
  rows: readonly Transaction[];
  /** Identifies the query behind `rows`. A change resets the paging and the scroll offset. */
  queryKey: string;
  onOpen: (row: Transaction) => void;
}

export function DayList({ rows, queryKey, onOpen }: DayListProps) {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<Item>>(null);
  const [paging, setPaging] = useState({ queryKey, rowCount: PAGE_SIZE });
  const rowCount = paging.queryKey === queryKey ? paging.rowCount : PAGE_SIZE;
  const items = useMemo(
    (): Item[] => [...groupBy(rows.slice(0, rowCount), ({ date }) => date)].flat(2),
    [rows, rowCount],
  );
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [queryKey]);

  return (
    <FlashList
      CellRendererComponent={FlashListCell}
      ref={listRef}
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <DayHeading day={item} />
        ) : (
          <View style={styles.row}>
            <TransactionRow transaction={item} onPress={onOpen} />
          </View>
        )
      }
      onEndReached={() =>
        rowCount < rows.length && setPaging({ queryKey, rowCount: rowCount + PAGE_SIZE })
      }
      onEndReachedThreshold={4}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      contentContainerStyle={styles.content}
    />
  );
}

function DayHeading({ day }: { day: Day }) {
  const { t } = useTranslation('transactions');
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();
  const near = { [today]: t('today'), [addDays(today, -1)]: t('yesterday') };
  return (
    <View style={styles.heading}>
      <SectionTitle>
        {near[day] ??
          format.day(day, yearOf(day) === yearOf(today) ? 'weekday' : 'weekdayWithYear')}
      </SectionTitle>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  content: { paddingBottom: FLOATING_CLEARANCE },
  heading: { paddingHorizontal: space.md, paddingVertical: space.sm },
  row: {
    paddingHorizontal: space.lg,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
