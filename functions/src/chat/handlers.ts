import { chat, clearChat } from '@alcorte/domain/calls/chat';
import { dayAt } from '@alcorte/domain/day';
import { chatMessageSchema } from '@alcorte/domain/entities/chatMessage';
import { hasActiveFamily } from '@alcorte/domain/groups/familyPlan';
import { defineCallable } from '../callable';
import type { Dependencies } from '../dependencies';
import { HOUR_MS, spendTry, type RateLimit } from '../rateLimit';
import { answerQuestion } from './answerQuestion';
import { createFirestoreSource } from './firestoreSource';
import { deleteMessages, saveMessages } from './thread';

export const CHAT_RATE_LIMIT: RateLimit = { name: 'chat', tries: 60, windowMs: HOUR_MS };

export function createChatFunctions(dependencies: Dependencies) {
  const { db, now, languageModel } = dependencies;
  return {
    ...defineCallable(
      dependencies,
      chat,
      async ({ id, question, previousQuestions }, { uid, user }) => {
        await spendTry(dependencies, CHAT_RATE_LIMIT, uid);
        const createdAt = now();
        const answer = await answerQuestion(question, {
          source: createFirestoreSource(db, uid),
          today: dayAt(createdAt, user.timeZone),
          language: user.language,
          displayCurrency: user.displayCurrency,
          isFamilyActive: hasActiveFamily(user, createdAt),
          previousQuestions,
          languageModel,
        });
        const messages = [
          { id, role: 'user', text: question, createdAt },
          { ...answer, id: `${id}-answer`, role: 'assistant', createdAt: createdAt + 1 },
        ].map((message) => chatMessageSchema.parse(message));
        await saveMessages(db, uid, messages);
        return { messages };
      },
      { memory: '1GiB' },
    ),
    ...defineCallable(dependencies, clearChat, async (_input, { uid }) => {
      await deleteMessages(db, uid);
      return {};
    }),
  };
}
