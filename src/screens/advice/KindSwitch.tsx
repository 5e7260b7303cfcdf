import type { InsightKind } from '@alcorte/domain/entities/advice';
import { SwitchRow } from '../../components/SwitchRow';
import { useSaveProfile, useUser } from '../../hooks/useUser';

/** Mutes or unmutes the notifications of one kind. */
export function KindSwitch({ kind, label }: { kind: InsightKind; label: string }) {
  const { mutedAdvice, notifyAdvice } = useUser();
  const saveProfile = useSaveProfile();
  const otherMutedKinds = mutedAdvice.filter((mutedKind) => mutedKind !== kind);
  return (
    <SwitchRow
      label={label}
      value={notifyAdvice && !mutedAdvice.includes(kind)}
      disabled={!notifyAdvice}
      onChange={(isEnabled) =>
        saveProfile({ mutedAdvice: isEnabled ? otherMutedKinds : [...otherMutedKinds, kind] })
      }
    />
  );
}
