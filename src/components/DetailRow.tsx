import { StyleSheet } from 'react-native';
import { Row } from './Layout';
import { Text } from './Text';

/** A label and its formatted value on one line. The value wraps below when both don't fit. */
export function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <Row accessible spread wrap style={styles.row}>
      <Text color="muted">{label}</Text>
      <Text variant="strong" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { rowGap: 0 }, value: { flexShrink: 1 } });
