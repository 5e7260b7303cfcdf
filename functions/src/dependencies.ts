import type { Instant } from '@alcorte/domain/day';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { LanguageModel } from './languageModel';
import type { PushSender } from './push/pushSender';

/** What an entry point hands to the functions. */
export interface Dependencies {
  db: Firestore;
  auth: Auth;
  now: () => Instant;
  push: PushSender;
  /** Null unless the operator hosts one. */
  languageModel: LanguageModel | null;
}
