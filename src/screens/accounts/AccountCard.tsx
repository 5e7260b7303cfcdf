import type { Account } from '@alcorte/domain/entities/account';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { MoneyText } from '../../components/MoneyText';
import { Text } from '../../components/Text';
import { TitleRow } from '../../components/TitleRow';
import { Touchable } from '../../components/Touchable';
import { ACCOUNT_LOOKS } from '../../constants/looks';
import { useAccountSummary } from './useAccountSummary';
import { UtilizationBar } from './UtilizationBar';

interface AccountCardProps {
  account: Account;
  onOpen: (accountId: string) => void;
}

export function AccountCard({ account, onOpen }: AccountCardProps) {
  const { balance, shown, caption, kind } = useAccountSummary(account);
  return (
    <Touchable onPress={() => onOpen(account.id)}>
      <Card>
        <Row gap="md">
          <IconTile {...ACCOUNT_LOOKS[account.type]} />
          <Column fill>
            <TitleRow title={account.name}>
              <MoneyText amount={shown} currency={account.currency} />
            </TitleRow>
            <Row spread wrap style={styles.line}>
              <Text variant="caption" color="muted">
                {kind}
              </Text>
              <Text variant="caption" color="muted">
                {caption}
              </Text>
            </Row>
          </Column>
        </Row>
        {account.type === 'credit' && !account.archived && (
          <UtilizationBar account={account} debt={balance} />
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ line: { rowGap: 0 } });
