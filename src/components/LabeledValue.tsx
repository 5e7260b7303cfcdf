import { StyleSheet } from 'react-native';
import { Row } from './Layout';
import { Text } from './Text';

/** A label with its value at the end of the line. A long value wraps below the label. */
export function LabeledValue({ label, value }: { label: string; value: string }) {
  return (
    <Row accessible spread wrap style={styles.row}>
      <Text color="muted">{label}</Text>
      <Text variant="strong" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  value: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
