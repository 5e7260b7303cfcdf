import type { ChatMessage } from '@alcorte/domain/entities/chatMessage';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { EmptyState } from '../../components/States';
import type { Look } from '../../constants/looks';
import { space } from '../../theme';

export const CHAT_LOOK: Look = { icon: 'chat-processing-outline', hue: 'violet' };

const SUGGESTIONS = [
  { key: 'breakdown', icon: 'chart-bar', hue: 'blue' },
  { key: 'leftOver', icon: 'piggy-bank-outline', hue: 'green' },
  { key: 'due', icon: 'credit-card-clock-outline', hue: 'indigo' },
  { key: 'budget', icon: 'chart-donut', hue: 'amber' },
  { key: 'subscriptions', icon: 'autorenew', hue: 'pink' },
] as const;

/** A suggestion is hidden while it is among this many latest messages. */
const RECENT_MESSAGE_COUNT = 4;

interface SuggestionProps {
  onSelect: (question: string) => void;
}

/** The empty thread. */
export function SuggestionList({ onSelect }: SuggestionProps) {
  const { t } = useTranslation('chat');
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
      <EmptyState {...CHAT_LOOK} title={t('intro.title')} message={t('intro.message')} />
      <Card list>
        {SUGGESTIONS.map(({ key, ...look }) => (
          <ListRow
            key={key}
            look={look}
            title={t(`suggestions.${key}`)}
            onPress={() => onSelect(t(`suggestions.${key}`))}
          />
        ))}
      </Card>
    </ScrollView>
  );
}

export function SuggestionChips({
  messages,
  onSelect,
}: SuggestionProps & { messages: readonly ChatMessage[] }) {
  const { t } = useTranslation('chat');
  const recentTexts = messages.slice(-RECENT_MESSAGE_COUNT).map(({ text }) => text);
  const questions = SUGGESTIONS.map(({ key }) => t(`suggestions.${key}`)).filter(
    (question) => !recentTexts.includes(question),
  );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.chipScroller}
      contentContainerStyle={styles.chips}
    >
      {questions.map((question) => (
        <Chip key={question} label={question} onPress={() => onSelect(question)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: space.md },
  chipScroller: { marginHorizontal: -space.md, marginBottom: -space.sm },
  chips: { gap: space.sm, paddingHorizontal: space.md },
});
