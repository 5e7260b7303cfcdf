import { createContext, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useProvided } from '../../hooks/useProvided';
import { radius, space } from '../../theme';
import { Button } from '../Button';
import { Column } from '../Layout';
import { Text } from '../Text';
import { Overlay } from './Overlay';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type Asked = Question & { answer: (yes: boolean) => void };

const AskContext = createContext<((question: Question) => Promise<boolean>) | null>(null);
const AskedContext = createContext<Asked | null>(null);

/** Asks a yes-or-no question in a dialog. Dismissing it answers no. */
export const useConfirm = () => useProvided(AskContext);

export function useConfirmDiscard() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('unsaved.title'),
      message: t('unsaved.message'),
      confirmLabel: t('unsaved.discard'),
      cancelLabel: t('unsaved.keep'),
      destructive: true,
    });
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [asked, setAsked] = useState<Asked | null>(null);
  const ask = useCallback(
    (question: Question) =>
      new Promise<boolean>((answer) => setAsked({ ...question, answer })).finally(() =>
        setAsked(null),
      ),
    [],
  );
  return (
    <AskContext value={ask}>
      <AskedContext value={asked}>{children}</AskedContext>
    </AskContext>
  );
}

/** Goes inside the portal host, while the provider goes around it so that sheets can ask too. */
export function ConfirmDialog() {
  const { t } = useTranslation();
  return (
    <AskedContext.Consumer>
      {(asked) =>
        asked && (
          <Overlay
            label={asked.title}
            justifyContent="center"
            onDismiss={() => asked.answer(false)}
            style={styles.dialog}
          >
            <ScrollView contentContainerStyle={styles.content}>
              <Column gap="sm">
                <Text role="heading" aria-level={2} variant="title">
                  {asked.title}
                </Text>
                <Text color="muted">{asked.message}</Text>
              </Column>
              <Column gap="sm">
                <Button
                  kind={asked.destructive ? 'danger' : 'primary'}
                  label={asked.confirmLabel}
                  onPress={() => asked.answer(true)}
                />
                <Button
                  kind="secondary"
                  label={asked.cancelLabel ?? t('cancel')}
                  onPress={() => asked.answer(false)}
                />
              </Column>
            </ScrollView>
          </Overlay>
        )
      }
    </AskedContext.Consumer>
  );
}

const styles = StyleSheet.create({
  dialog: { margin: space.xl, borderRadius: radius.xl },
  content: { gap: space.xl, padding: space.xl },
});
