import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../theme';
import { Row } from '../Layout';

const MIN_FIELD_WIDTH = 155;

/** Lays short fields out side by side. They stack on a narrow screen or with large text. */
export function FieldRow({ children }: { children: ReactNode }) {
  const fontScale = useFontScale();
  return (
    <Row wrap gap="md" style={styles.row}>
      {Children.map(children, (field) => (
        <View style={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>{field}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexShrink: 1 },
});
