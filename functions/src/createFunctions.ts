import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createAdviceFunctions } from './advice/handlers';
import { createChatFunctions } from './chat/handlers';
import type { Dependencies } from './dependencies';
import { createGroupFunctions } from './groups/handlers';
import { createImportFunctions } from './imports/handlers';
import { languageModelFrom } from './languageModel';
import { membershipFunctions } from './membership/handlers';
import type { PushSender } from './push/pushSender';
import { createReceiptFunctions } from './receipts/handlers';
import { createSignInFunctions } from './signIn/handlers';

export function connect(push: PushSender): Dependencies {
  const app = initializeApp();
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    now: Date.now,
    push,
    languageModel: languageModelFrom(process.env),
  };
}

/** Every Cloud Function, by its deployed name. */
export function createFunctions(dependencies: Dependencies) {
  return {
    ...createImportFunctions(dependencies),
    ...createReceiptFunctions(dependencies),
    ...createChatFunctions(dependencies),
    ...createAdviceFunctions(dependencies),
    ...membershipFunctions(dependencies),
    ...createGroupFunctions(dependencies),
    ...createSignInFunctions(dependencies),
  };
}
