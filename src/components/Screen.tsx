import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedStyles } from '../theme';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Leaves the end of a list clear of a floating button. */
export const FLOATING_CLEARANCE = 88;

interface ScreenProps {
  /** Text, or a control that fills the header. */
  title: ReactNode;
  /** Icon buttons at the header's end. */
  actions?: ReactNode;
  /** Buttons that stay in view at the bottom. */
  footer?: ReactNode;
  floating?: ReactNode;
  /** False when the content scrolls by itself, as a long list does. */
  scroll?: boolean;
  children: ReactNode;
}

export function Screen({ title, actions, footer, floating, scroll = true, children }: ScreenProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = navigation.getState()?.type === 'tab';
  const bottomInsetStyle = { paddingBottom: space.md + (isTab ? 0 : insets.bottom) };
  // The content mounts in a later, interruptible render, so navigation starts without waiting for it.
  const isContentMounted = useDeferredValue(true, false);

  return (
    <View style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top + space.sm }]}>
        {!isTab && (
          <IconButton icon="arrow-left" label={t('back')} onPress={() => navigation.goBack()} />
        )}
        {typeof title === 'string' ? (
          <Text
            role="heading"
            variant="title"
            numberOfLines={2}
            style={[styles.fill, isTab && styles.tabTitle]}
          >
            {title}
          </Text>
        ) : (
          <View style={styles.fill}>{title}</View>
        )}
        {actions}
      </View>
      {scroll ? (
        <FormScrollView
          contentContainerStyle={[
            styles.content,
            !footer && bottomInsetStyle,
            !!floating && styles.underFloating,
          ]}
        >
          {isContentMounted && children}
        </FormScrollView>
      ) : (
        <View style={[styles.fill, !footer && !isTab && { paddingBottom: insets.bottom }]}>
          {isContentMounted && children}
        </View>
      )}
      {footer && <View style={[styles.footer, bottomInsetStyle]}>{footer}</View>}
      {floating}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  header: {
    minHeight: 57,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  fill: { flex: 1 },
  tabTitle: { paddingLeft: space.md, paddingVertical: 10 },
  content: { flexGrow: 1, gap: space.md, padding: space.md },
  underFloating: { paddingBottom: FLOATING_CLEARANCE },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.md,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
