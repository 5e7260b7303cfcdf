import { createFamily, joinFamily } from '@alcorte/domain/calls/groups';
import { FAMILY_CODE_LENGTH } from '@alcorte/domain/groups/inviteCode';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { JoinSheet } from '../../components/groups/JoinSheet';
import { useGroupCall } from '../../components/groups/useGroupCall';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useConfirm } from '../../components/overlays/ConfirmProvider';
import { useUpgradePrompt } from '../../components/plans/useUpgradePrompt';
import { EmptyState } from '../../components/States';
import { useTier } from '../../hooks/useUser';
import type { AppState } from '../../store';
import { findFamily } from './useFamily';

const FEATURES = [
  { key: 'household', icon: 'home-analytics', hue: 'blue' },
  { key: 'budgets', icon: 'chart-donut', hue: 'amber' },
  { key: 'privacy', icon: 'shield-lock-outline', hue: 'green' },
] as const;

const hasFamily = (records: AppState['records']) => findFamily(records) !== undefined;

export function FamilyIntro() {
  const { t } = useTranslation(['family', 'groups']);
  const tier = useTier();
  const confirm = useConfirm();
  const promptUpgrade = useUpgradePrompt();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { sendRequest, isPending, errorMessage } = useGroupCall(createFamily, hasFamily);

  async function confirmAndCreate() {
    if (tier !== 'family') return promptUpgrade('needs-family-plan');
    const isConfirmed = await confirm({
      title: t('intro.confirmTitle'),
      message: t('disclosure'),
      confirmLabel: t('intro.confirm'),
    });
    if (isConfirmed) await sendRequest({});
  }

  return (
    <>
      <EmptyState
        icon="account-group-outline"
        hue="plum"
        title={t('intro.title')}
        message={t('pitch')}
      />
      <Card list>
        {FEATURES.map(({ key, ...look }) => (
          <ListRow
            key={key}
            look={look}
            title={t(`features.${key}.title`)}
            detail={t(`features.${key}.detail`)}
          />
        ))}
      </Card>
      {errorMessage && <Notice tone="danger">{errorMessage}</Notice>}
      <Button label={t('intro.create')} busy={isPending} onPress={confirmAndCreate} />
      <Button kind="secondary" label={t('groups:haveCode')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <JoinFamilySheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function JoinFamilySheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('family');
  const { sendRequest, errorMessage } = useGroupCall(joinFamily, hasFamily);

  async function submitCode(code: string) {
    if (await sendRequest({ code })) onClose();
  }

  return (
    <JoinSheet
      title={t('intro.join')}
      codeLength={FAMILY_CODE_LENGTH}
      disclosure={t('disclosure')}
      errorMessage={errorMessage}
      onJoin={submitCode}
      onClose={onClose}
    />
  );
}
