import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, themedStyles } from '../../theme';
import { FormScrollView } from '../FormScrollView';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Text } from '../Text';
import { useConfirmDiscard } from './ConfirmProvider';
import { Overlay } from './Overlay';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** When it answers true, closing asks first. */
  hasEdits?: () => boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet. It is open for as long as it is mounted. */
export function Sheet({ title, onClose, hasEdits, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  async function requestClose() {
    if (!hasEdits?.() || (await confirmDiscard())) onClose();
  }

  return (
    <Overlay
      label={title}
      justifyContent="flex-end"
      onDismiss={() => void requestClose()}
      style={[styles.sheet, { paddingBottom: insets.bottom }]}
    >
      <Row style={styles.header}>
        <Text role="heading" aria-level={2} variant="title" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" label={t('close')} onPress={requestClose} />
      </Row>
      <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
      {footer && (
        <Row wrap gap="md" style={styles.footer}>
          {footer}
        </Row>
      )}
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  sheet: { borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl },
  header: { padding: space.sm, paddingLeft: space.lg },
  title: { flex: 1 },
  content: { gap: space.md, padding: space.lg, paddingTop: 0 },
  footer: {
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
