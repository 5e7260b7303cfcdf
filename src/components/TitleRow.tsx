import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../theme';
import { Row } from './Layout';
import { Text } from './Text';

const MIN_TITLE_WIDTH = 96;

interface TitleRowProps {
  title: string;
  numberOfLines?: number;
  /** An amount or a badge, which is never truncated. */
  children?: ReactNode;
}

/** The first line of a list item. `children` wrap below `title` when wide, or with large text. */
export function TitleRow({ title, numberOfLines = 2, children }: TitleRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <Row wrap style={styles.row}>
      <Text
        variant="strong"
        numberOfLines={isLargeText ? 2 * numberOfLines : numberOfLines}
        style={[styles.title, isLargeText && styles.fullWidth]}
      >
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TITLE_WIDTH },
  fullWidth: { flexBasis: '100%' },
});
