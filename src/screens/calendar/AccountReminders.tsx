import { closingDates, dueDates, statementsOf } from '@alcorte/domain/calendar/cycle';
import { editReminder, reminderRange } from '@alcorte/domain/calendar/reminders';
import type { Account } from '@alcorte/domain/entities/account';
import { reminderOf, type Reminder } from '@alcorte/domain/entities/reminder';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChipChoice } from '../../components/Chip';
import { SwitchRow } from '../../components/SwitchRow';
import { useRecords } from '../../hooks/useLedger';
import { useSave } from '../../hooks/useSave';
import { useToday } from '../../hooks/useToday';
import { AccountSheet } from '../accounts/AccountSheet';

const DAYS_BEFORE_OPTIONS = [0, 1, 3, 5, 7];

interface AccountRemindersProps {
  account: Account;
  disabled: boolean;
  onEnable: () => unknown;
}

export function AccountReminders({ account, disabled, onEnable }: AccountRemindersProps) {
  const { t } = useTranslation('calendar');
  const save = useSave();
  const reminders = useRecords('reminders');
  const statements = statementsOf(account, useRecords('anchors'));
  const range = reminderRange(useToday());
  const [isEditingAccount, setIsEditingAccount] = useState(false);
  const kinds: Reminder['kind'][] = account.type === 'credit' ? ['due', 'statement'] : ['due'];
  const hasDates = {
    due: dueDates(account, statements, range).length > 0,
    statement: closingDates(account, statements, range).length > 0,
  };

  async function setEnabled(reminder: Reminder, enabled: boolean) {
    const isSaved = await save([editReminder(reminders, reminder, { enabled })]);
    if (isSaved && enabled) onEnable();
  }

  return (
    <Card list role="group" aria-label={account.name} title={account.name}>
      {kinds.map((kind) => {
        const reminder = reminderOf(reminders, account.id, kind);
        const isAvailable = !disabled && hasDates[kind];
        const isOn = isAvailable && reminder.enabled;
        return (
          <Fragment key={kind}>
            <SwitchRow
              label={t(`reminders.${kind}`)}
              detail={t(hasDates[kind] ? `reminders.${kind}Hint` : 'reminders.missingDate')}
              value={isOn}
              disabled={!isAvailable}
              onChange={(enabled) => setEnabled(reminder, enabled)}
            />
            {isOn && (
              <ChipChoice
                label={t(`reminders.leadTime.${kind}`)}
                options={DAYS_BEFORE_OPTIONS.map((count) => ({
                  value: count,
                  label: t('reminders.daysBefore', { count }),
                }))}
                value={reminder.daysBefore}
                onChange={(daysBefore) => save([editReminder(reminders, reminder, { daysBefore })])}
              />
            )}
          </Fragment>
        );
      })}
      {kinds.some((kind) => !hasDates[kind]) && (
        <Button
          kind="link"
          label={t('reminders.addDates')}
          onPress={() => setIsEditingAccount(true)}
        />
      )}
      {isEditingAccount && (
        <AccountSheet account={account} onClose={() => setIsEditingAccount(false)} />
      )}
    </Card>
  );
}
