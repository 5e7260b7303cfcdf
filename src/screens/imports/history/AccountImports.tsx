import type { Account } from '@alcorte/domain/entities/account';
import type { StatementImport } from '@alcorte/domain/entities/statementImport';
import { listCoveredMonths } from '@alcorte/domain/imports/coverage';
import { compareText } from '@alcorte/domain/lists';
import { abs } from '@alcorte/domain/money';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { ACCOUNT_LOOKS } from '../../../constants/looks';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useToday';
import { formatAccountLabel } from '../formatAccountLabel';
import { CoverageGrid } from './CoverageGrid';
import { formatImportTitle } from './formatImportTitle';

const COLLAPSED_MONTH_COUNT = 12;
const COLLAPSED_IMPORT_COUNT = 3;

interface AccountImportsProps {
  account: Account;
  records: StatementImport[];
  onOpen: (importId: string) => void;
}

export function AccountImports({ account, records, onOpen }: AccountImportsProps) {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const newestFirst = [...records].sort((a, b) =>
    compareText(b.periodEnd ?? '', a.periodEnd ?? ''),
  );
  // No statement is expected after an archived account's last one.
  const months = listCoveredMonths(
    records,
    account.archived ? (newestFirst[0]?.periodEnd ?? today) : today,
  );
  const missingCount = months.filter(({ covered }) => !covered).length;
  const isCollapsed =
    !isExpanded &&
    (months.length > COLLAPSED_MONTH_COUNT || records.length > COLLAPSED_IMPORT_COUNT);

  function describeImport({ rowCount, gapAmount }: StatementImport) {
    const rowCountText = t('history.rows', { count: rowCount });
    if (gapAmount === null) return rowCountText;
    const amount = format.money(abs(gapAmount), { currency: account.currency });
    return `${rowCountText} · ${t('history.gap', { amount })}`;
  }

  return (
    <Card list>
      <ListRow
        look={ACCOUNT_LOOKS[account.type]}
        title={formatAccountLabel(account)}
        detail={
          missingCount > 0 ? t('history.missing', { count: missingCount }) : t('history.complete')
        }
      />
      <CoverageGrid
        months={isCollapsed ? months.slice(-COLLAPSED_MONTH_COUNT) : months}
        onUpload={() => navigation.navigate('Upload', { accountId: account.id })}
      />
      {(isCollapsed ? newestFirst.slice(0, COLLAPSED_IMPORT_COUNT) : newestFirst).map((record) => (
        <ListRow
          key={record.id}
          title={formatImportTitle(record, format)}
          detail={describeImport(record)}
          onPress={() => onOpen(record.id)}
        />
      ))}
      {isCollapsed && (
        <Button kind="link" label={t('history.showAll')} onPress={() => setIsExpanded(true)} />
      )}
    </Card>
  );
}
