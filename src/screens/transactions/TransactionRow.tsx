import type { Transaction } from '@alcorte/domain/entities/transaction';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { MoneyText } from '../../components/MoneyText';
import { Text } from '../../components/Text';
import { TitleRow } from '../../components/TitleRow';
import { Touchable } from '../../components/Touchable';
import { useCategoryLookup } from '../../hooks/useCategories';
import { useRecords } from '../../hooks/useLedger';
import { useShortDay } from '../../hooks/useShortDay';
import { space } from '../../theme';

interface TransactionRowProps {
  transaction: Transaction;
  onPress?: (transaction: Transaction) => void;
  /** Shows the day in place of the account, for a list with no day headings. */
  showDate?: boolean;
}

export const TransactionRow = memo(function TransactionRow({
  transaction,
  onPress,
  showDate,
}: TransactionRowProps) {
  const { t } = useTranslation('transactions');
  const shortDay = useShortDay();
  const { description, amount, date, instalment, note, deductible, receiptPath } = transaction;
  const category = useCategoryLookup()(transaction.categoryId);
  const account = useRecords('accounts').find(({ id }) => id === transaction.accountId);
  const details = [
    showDate && shortDay(date),
    instalment && t('instalment', instalment),
    category.name,
    !showDate && account?.name,
  ];

  const content = (
    <Row gap="md" style={styles.row}>
      <IconTile icon={category.icon} hue={category.hue} />
      <Column fill>
        <TitleRow title={description} numberOfLines={1}>
          <MoneyText signed amount={amount} currency={account?.currency} />
        </TitleRow>
        <Row gap="xs">
          <Text variant="caption" color="muted" numberOfLines={1} style={styles.fill}>
            {details.filter(Boolean).join(' · ')}
          </Text>
          {note !== '' && <Mark icon="note-text-outline" label={t('hasNote')} />}
          {receiptPath !== null && <Mark icon="paperclip" label={t('hasReceipt')} />}
          {deductible && <Mark icon="file-percent-outline" label={t('deductible')} />}
        </Row>
      </Column>
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress(transaction)}>{content}</Touchable> : content;
});

function Mark({ icon, label }: { icon: IconName; label: string }) {
  return (
    <View role="img" aria-label={label}>
      <Icon name={icon} size={16} color="muted" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, paddingVertical: space.sm },
  fill: { flex: 1 },
});
