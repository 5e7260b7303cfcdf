import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../theme';
import { Row } from './Layout';
import { Text } from './Text';

const MIN_LABEL_WIDTH = 104;

export interface LabeledValueProps {
  label: string;
  value: string;
  /** Emphasises the label of a total. */
  strong?: boolean;
  /** For a row inside a HeadlineCard. */
  onDark?: boolean;
}

/** A label and its value. The value wraps below when wide, or with large text. */
export function LabeledValue({ label, value, strong, onDark }: LabeledValueProps) {
  const isLargeText = useIsLargeText();
  const textColor = onDark ? 'onDark' : 'text';
  const mutedColor = onDark ? 'onDarkMuted' : 'muted';
  return (
    <Row accessible wrap style={styles.row}>
      <Text
        variant={strong ? 'strong' : 'body'}
        color={strong ? textColor : mutedColor}
        style={[styles.label, isLargeText && styles.fullWidth]}
      >
        {label}
      </Text>
      <Text variant="strong" color={textColor} style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_LABEL_WIDTH },
  fullWidth: { flexBasis: '100%' },
  value: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
