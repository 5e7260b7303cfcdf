import type { ChatMessage } from '@alcorte/domain/entities/chatMessage';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, FlatList, StyleSheet } from 'react-native';
import { useIsHidden } from '../../components/Hideable';
import { Column } from '../../components/Layout';
import { space } from '../../theme';
import { AnswerBubble, PendingBubble, QuestionBubble } from './Bubbles';

interface MessageListProps {
  /** Oldest first. */
  messages: readonly ChatMessage[];
  pendingQuestion: string | undefined;
  /** Shown after the last message while no question is pending. */
  suggestions: ReactElement;
}

const renderMessage = ({ item }: { item: ChatMessage }) =>
  item.role === 'user' ? <QuestionBubble text={item.text} /> : <AnswerBubble message={item} />;

/** The list is inverted, so the newest message stays above the keyboard when it opens. */
export function MessageList({ messages, pendingQuestion, suggestions }: MessageListProps) {
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const newestFirst = useMemo(() => [...messages].reverse(), [messages]);
  const [newestMessage] = newestFirst;
  const announcedId = useRef(newestMessage?.id);
  const isHidden = useIsHidden();

  useEffect(() => {
    if (pendingQuestion !== undefined) listRef.current?.scrollToOffset({ offset: 0 });
  }, [pendingQuestion]);

  useEffect(() => {
    if (isHidden || !newestMessage || newestMessage.id === announcedId.current) return;
    announcedId.current = newestMessage.id;
    AccessibilityInfo.announceForAccessibility(newestMessage.text);
  }, [isHidden, newestMessage]);

  const listEnd =
    pendingQuestion === undefined ? (
      suggestions
    ) : (
      <Column gap="md">
        <QuestionBubble text={pendingQuestion} />
        <PendingBubble />
      </Column>
    );

  return (
    <FlatList
      ref={listRef}
      inverted
      data={newestFirst}
      renderItem={renderMessage}
      ListHeaderComponent={listEnd}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.md },
});
