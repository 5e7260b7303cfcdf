import { includesPro } from '@alcorte/domain/plans';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Gate } from '../../components/Gate';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { useConfirm } from '../../components/overlays/ConfirmProvider';
import { Screen } from '../../components/Screen';
import { SyncIndicator } from '../../components/sync/SyncIndicator';
import { useConfirmBeforeLeaving } from '../../hooks/useConfirmBeforeLeaving';
import { useOnline } from '../../hooks/useOnline';
import { useTier } from '../../hooks/useUser';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { CHAT_LOOK, SuggestionChips, SuggestionList } from './Suggestions';
import { useThread } from './useThread';

export function ChatScreen() {
  const { t } = useTranslation(['chat', 'common']);
  const confirm = useConfirm();
  const isOnline = useOnline();
  const isPro = includesPro(useTier());
  const { messages, pendingQuestion, isBusy, errorMessage, sendQuestion, clearThread } =
    useThread();
  const [draft, setDraft] = useState('');
  useConfirmBeforeLeaving(draft.trim() !== '');
  const canSend = isOnline && !isBusy;

  function askQuestion(question: string) {
    // A question that fails returns to the field, unless the user has started another.
    if (canSend) sendQuestion(question, () => setDraft((current) => current || question));
  }

  function submitDraft(question: string) {
    setDraft('');
    askQuestion(question);
  }

  async function confirmClear() {
    const isConfirmed = await confirm({
      title: t('clear.title'),
      message: t('clear.message'),
      confirmLabel: t('clear.action'),
      destructive: true,
    });
    if (isConfirmed) clearThread();
  }

  const errorNotice = errorMessage !== undefined && <Notice tone="danger">{errorMessage}</Notice>;
  const footer = (
    <Column fill gap="sm">
      {isOnline ? (
        errorNotice || <SyncIndicator />
      ) : (
        <Notice tone="muted" icon="cloud-off-outline">
          {t('common:refusals.offline')}
        </Notice>
      )}
      {isPro && (
        <Composer value={draft} onChange={setDraft} onSubmit={submitDraft} canSend={canSend} />
      )}
    </Column>
  );

  return (
    <Screen
      title={t('title')}
      scroll={false}
      actions={
        messages.length > 0 && (
          <IconButton
            icon="trash-can-outline"
            label={t('clear.action')}
            onPress={confirmClear}
            disabled={isBusy}
          />
        )
      }
      footer={(isPro || errorNotice) && footer}
    >
      <Gate needs="pro" icon={CHAT_LOOK.icon} pitch={t('pitch')}>
        {messages.length === 0 && pendingQuestion === undefined ? (
          <SuggestionList onSelect={askQuestion} />
        ) : (
          <MessageList
            messages={messages}
            pendingQuestion={pendingQuestion}
            suggestions={<SuggestionChips messages={messages} onSelect={askQuestion} />}
          />
        )}
      </Gate>
    </Screen>
  );
}
