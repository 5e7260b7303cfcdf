import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space, useColors, type Hue } from '../theme';
import { Button, type Action } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  hue?: Hue;
  title: string;
  message: string;
  action?: Action;
  otherAction?: Action;
}

export function EmptyState({
  icon,
  hue = 'amber',
  title,
  message,
  action,
  otherAction,
}: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} hue={hue} size={64} />
      <Column gap="xs">
        <Text role="heading" aria-level={2} variant="title" centered>
          {title}
        </Text>
        <Text color="muted" centered>
          {message}
        </Text>
      </Column>
      {action && (
        <Column gap="xs">
          <Button {...action} />
          {otherAction && <Button kind="link" {...otherAction} />}
        </Column>
      )}
    </View>
  );
}

export function ErrorState({
  title,
  message,
  onRetry,
}: {
  title?: string;
  message: string;
  onRetry: () => unknown;
}) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      hue="red"
      title={title ?? t('somethingFailed')}
      message={message}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}

export function LoadingState() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={colors.brand} />
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xl,
  },
});
