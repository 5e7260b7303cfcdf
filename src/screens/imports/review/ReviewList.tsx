import type { Day } from '@alcorte/domain/day';
import { insertDayHeaders } from '@alcorte/domain/imports/reviewList';
import type { ReviewRow } from '@alcorte/domain/imports/reviewRows';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlashListCell } from '../../../components/FlashListCell';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { space } from '../../../theme';
import { ReviewListItem, type RowHandlers } from './ReviewListItem';

interface ReviewListProps extends RowHandlers {
  rows: readonly ReviewRow[];
  currency: string;
  /** A change of `query` scrolls the list to its top. */
  query: string | null;
  emptyMessage: string;
  selection: ReadonlySet<number> | null;
  /** The header, which scrolls with the rows. */
  children: ReactNode;
}

export function ReviewList({
  rows,
  currency,
  query,
  emptyMessage,
  selection,
  children,
  ...handlers
}: ReviewListProps) {
  const format = useFormat();
  const list = useRef<FlashListRef<Day | ReviewRow>>(null);
  const items = useMemo(() => insertDayHeaders(rows), [rows]);
  useEffect(() => {
    list.current?.scrollToTop({ animated: false });
  }, [query]);

  return (
    <FlashList
      CellRendererComponent={FlashListCell}
      ref={list}
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : String(item.position))}
      getItemType={(item) => typeof item}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      ListEmptyComponent={
        <Text color="muted" centered style={styles.empty}>
          {emptyMessage}
        </Text>
      }
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <View style={styles.day}>
            <SectionTitle>{format.day(item, 'weekday')}</SectionTitle>
          </View>
        ) : (
          <ReviewListItem
            row={item}
            currency={currency}
            isSelected={selection?.has(item.position)}
            {...handlers}
          />
        )
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, padding: space.md, paddingBottom: 0 },
  day: { paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: space.sm },
  empty: { padding: space.xxl },
});
