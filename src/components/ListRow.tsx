import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Look } from '../constants/looks';
import { space } from '../theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  detail?: string;
  look?: Look;
  /** Replaces the chevron of a row that can be pressed. */
  trailing?: ReactNode;
  onPress?: () => unknown;
}

export function ListRow({ title, detail, look, trailing, onPress }: ListRowProps) {
  const content = (
    <>
      {look && <IconTile icon={look.icon} hue={look.hue} />}
      <Column fill>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-right" color="muted" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
});
