import { getCalendars } from 'expo-localization';
import { changeLanguage } from 'i18next';
import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { useRecords } from '../hooks/useLedger';
import { useSaveProfile, useUser } from '../hooks/useUser';
import { languageOf } from '../i18n/language';
import { useSession } from '../session/useSession';

/** Applies the user's language, and keeps it and the phone's time zone in the profile for the server. */
export function usePhoneLocale(): void {
  const user = useUser();
  const saveProfile = useSaveProfile();
  const { status } = useSession();
  // A member's profile comes from the server, and must arrive before it is edited.
  const editable = useRecords('users').length > 0 || status === 'guest';
  const language = languageOf(user);

  useLayoutEffect(() => void changeLanguage(language), [language]);

  // Once a launch, or two phones in different zones would overwrite each other for ever.
  const record = useEffectEvent(() => {
    const timeZone = getCalendars()[0].timeZone ?? user.timeZone;
    if (timeZone !== user.timeZone || language !== user.language)
      void saveProfile({ timeZone, language });
  });
  useEffect(() => {
    if (editable) record();
  }, [editable]);
}
