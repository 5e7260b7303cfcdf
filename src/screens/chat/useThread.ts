import { chat, clearChat, MAX_PREVIOUS_QUESTIONS } from '@alcorte/domain/calls/chat';
import type { ChatMessage } from '@alcorte/domain/entities/chatMessage';
import { indexById } from '@alcorte/domain/lists';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { useCall } from '../../api/useCall';
import { useRecords } from '../../hooks/useLedger';

/** The saved thread. A call's result shows at once, without waiting for sync to bring it back. */
export function useThread() {
  const syncedMessages = useRecords('chatMessages');
  const [receivedMessages, setReceivedMessages] = useState<ChatMessage[]>([]);
  const [deletedIds, setDeletedIds] = useState<ReadonlySet<string>>(new Set());
  const chatCall = useCall(chat);
  const clearCall = useCall(clearChat);

  const messages = useMemo(
    () =>
      [...indexById([...syncedMessages, ...receivedMessages]).values()]
        .filter(({ id }) => !deletedIds.has(id))
        .sort((a, b) => a.createdAt - b.createdAt),
    [syncedMessages, receivedMessages, deletedIds],
  );

  function sendQuestion(question: string, onError: () => void) {
    const failedInput = chatCall.isError ? chatCall.variables : undefined;
    const id = failedInput?.question === question ? failedInput.id : randomUUID();
    const previousQuestions = messages
      .filter((message) => message.role === 'user' && message.id !== id)
      .map(({ text }) => text)
      .slice(-MAX_PREVIOUS_QUESTIONS);
    clearCall.reset();
    chatCall.mutate(
      { id, question, previousQuestions },
      {
        onSuccess: (result) => setReceivedMessages((previous) => [...previous, ...result.messages]),
        onError,
      },
    );
  }

  function clearThread() {
    const ids = messages.map(({ id }) => id);
    chatCall.reset();
    clearCall.mutate(
      {},
      { onSuccess: () => setDeletedIds((previous) => new Set([...previous, ...ids])) },
    );
  }

  const pendingInput = chatCall.isPending ? chatCall.variables : undefined;
  const isPendingSynced = messages.some(({ id }) => id === pendingInput?.id);
  return {
    /** Oldest first. */
    messages,
    pendingQuestion: isPendingSynced ? undefined : pendingInput?.question,
    isBusy: chatCall.isPending || clearCall.isPending,
    errorMessage: chatCall.message ?? clearCall.message,
    sendQuestion,
    clearThread,
  };
}
