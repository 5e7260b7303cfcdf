import type { Profile } from '@alcorte/domain/entities/user';
import type { Language } from '@alcorte/domain/text';
import { getLocales } from 'expo-localization';

export const PHONE_LANGUAGE: Language = getLocales()[0].languageCode === 'en' ? 'en' : 'es';

export const languageOf = (profile: Profile): Language =>
  profile.languageFollowsPhone ? PHONE_LANGUAGE : profile.language;
