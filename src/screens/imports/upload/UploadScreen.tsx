import { Refusal } from '@alcorte/domain/calls/refusal';
import { patch } from '@alcorte/domain/changes';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { AllowanceNotice } from '../../../components/plans/AllowanceNotice';
import { useUpgradePrompt } from '../../../components/plans/useUpgradePrompt';
import { Screen } from '../../../components/Screen';
import { useOnline } from '../../../hooks/useOnline';
import { useSave } from '../../../hooks/useSave';
import type { ScreenProps } from '../../../navigation/types';
import { AccountPicker, type AccountPickerSheet } from './AccountPicker';
import { BatchList } from './BatchList';
import { FailureCard } from './FailureCard';
import { FileCard } from './FileCard';
import { PasswordCard } from './PasswordCard';
import { PickCard } from './PickCard';
import { ProgressCard } from './ProgressCard';
import { isPasswordError } from './uploadErrors';
import { UploadHelp } from './UploadHelp';
import { usePickStatements } from './usePickStatements';
import { useUploadQueue, type UploadJob } from './useUploadQueue';

/** Offers the account or plan that would lift the first refusal among `jobs`. */
function useRefusalPrompt(jobs: UploadJob[]): void {
  const promptUpgrade = useEffectEvent(useUpgradePrompt());
  const reason = jobs.map(({ error }) => error).find((error) => error instanceof Refusal)?.reason;
  useEffect(() => {
    if (reason) void promptUpgrade(reason);
  }, [reason]);
}

export function UploadScreen({ route, navigation }: ScreenProps<'Upload'>) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const isFocused = useIsFocused();
  const save = useSave();
  const pickStatements = usePickStatements();
  const { jobs, replaceJobs, runJobs, cancelJobs } = useUploadQueue();
  const [accountId, setAccountId] = useState(route.params?.accountId ?? null);
  const [accountSheet, setAccountSheet] = useState<AccountPickerSheet>(null);
  useRefusalPrompt(jobs);

  const isBatch = jobs.length > 1;
  const singleJob = isBatch ? undefined : jobs[0];
  const unreadJobs = jobs.filter(({ status }) => status !== 'ready');
  const lockedJobs = jobs.filter(({ error }) => isPasswordError(error));
  const isRunning = unreadJobs.some(({ status }) => status !== 'failed');

  const readyId = singleJob?.status === 'ready' ? singleJob.importId : null;
  useEffect(() => {
    if (readyId && isFocused && !accountSheet) navigation.replace('Review', { importId: readyId });
  }, [readyId, isFocused, accountSheet, navigation]);

  async function pickFiles() {
    const assets = await pickStatements();
    if (assets.length === 0) return;
    // Each file of a batch is matched to its own account, by bank and last digits.
    const targetId = assets.length > 1 ? null : accountId;
    setAccountId(targetId);
    replaceJobs(assets, { accountId: targetId });
  }

  function selectAccount(selectedId: string | null) {
    setAccountId(selectedId);
    if (singleJob) void save([patch('uploads', singleJob.importId, { accountId: selectedId })]);
  }

  function cancelUpload() {
    void cancelJobs(unreadJobs);
    navigation.goBack();
  }

  return (
    <Screen
      title={t('uploadStatement')}
      footer={
        isRunning &&
        !isBatch && <Button fill kind="secondary" label={t('cancel')} onPress={cancelUpload} />
      }
    >
      {jobs.length === 0 && <PickCard isOnline={isOnline} onPick={pickFiles} />}
      {singleJob && (
        <FileCard fileName={singleJob.fileName} size={singleJob.size} onChange={pickFiles} />
      )}
      {lockedJobs.length > 0 && !isRunning && (
        <PasswordCard
          fileCount={lockedJobs.length}
          wasRejected={lockedJobs.some(({ error }) => error === 'wrong-password')}
          onSubmit={(password) => runJobs(lockedJobs, { accountId, password })}
        />
      )}
      {singleJob?.error && lockedJobs.length === 0 && (
        <FailureCard
          error={singleJob.error}
          onRetry={() => runJobs(jobs, { accountId })}
          onPickAnother={pickFiles}
        />
      )}
      {isBatch ? (
        <BatchList
          jobs={jobs}
          onCancel={isRunning ? cancelUpload : undefined}
          onRetry={(job) => runJobs([job], { accountId })}
        />
      ) : (
        <AccountPicker
          accountId={accountId}
          onChange={selectAccount}
          sheet={accountSheet}
          onSheetChange={setAccountSheet}
        />
      )}
      {singleJob && !singleJob.error && (
        <ProgressCard uploadBytes={singleJob.size} isReady={readyId !== null} />
      )}
      <AllowanceNotice kind="statements" />
      {jobs.length === 0 && <UploadHelp />}
    </Screen>
  );
}
