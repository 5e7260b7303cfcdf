import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { gradients, radius, shadow, space, themedStyles, useIsLargeText } from '../theme';
import { Button, type Action } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

interface CardProps extends ViewProps {
  title?: string;
  /** A link beside the title. */
  action?: Action;
  /** For a card of ListRows, which bring their own spacing. */
  list?: boolean;
}

export function Card({ title, action, list, children, style, ...props }: CardProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View {...props} style={[styles.card, list && styles.list, style]}>
      {title !== undefined && (
        <Row spread wrap={isLargeText} style={list && styles.listTitle}>
          <Text role="heading" aria-level={2} variant="strong" style={styles.title}>
            {title}
          </Text>
          {action && (
            <View style={styles.action}>
              <Button kind="link" {...action} />
            </View>
          )}
        </Row>
      )}
      {children}
    </View>
  );
}

/** The navy card for a screen's headline figure. Its text takes the `onDark` colours. */
export function HeadlineCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <LinearGradient colors={gradients.headline} start={[0, 0]} end={[1, 1]} style={styles.headline}>
      {children}
    </LinearGradient>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    padding: space.lg,
    gap: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadow.card,
  },
  list: { paddingVertical: space.sm, gap: 0 },
  listTitle: { paddingTop: space.sm, paddingBottom: space.xs },
  title: { flexShrink: 1 },
  action: { marginVertical: -space.md, marginHorizontal: -space.sm },
  headline: {
    padding: space.lg,
    gap: space.md,
    borderRadius: radius.lg,
    backgroundColor: gradients.headline[0],
  },
}));
