import type { Review, StatementImport } from '@alcorte/domain/entities/statementImport';
import { resolveTargetAccount } from '@alcorte/domain/imports/targetAccount';
import type { Part } from '@alcorte/domain/imports/unfinished';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useLedger';

/** The account that Confirm would save `part` to, and whether Confirm would create it. */
export function useTargetAccount(upload: StatementImport, part: Part, target: Review['target']) {
  const accounts = useRecords('accounts');
  const imports = useRecords('imports');
  const { language } = useFormat();
  const account = resolveTargetAccount({ upload, part, target, language }, { accounts, imports });
  return { account, isNewAccount: !accounts.includes(account) };
}
