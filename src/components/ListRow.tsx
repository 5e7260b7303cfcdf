import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Look } from '../constants/looks';
import { space } from '../theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';
import { TitleRow } from './TitleRow';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  detail?: string;
  look?: Look;
  /** Ends the title's line in place of the chevron, so `detail` keeps the row's full width. */
  value?: ReactNode;
  /** Replaces the chevron of a row that can be pressed. */
  trailing?: ReactNode;
  onPress?: () => unknown;
}

export function ListRow({ title, detail, look, value, trailing, onPress }: ListRowProps) {
  const content = (
    <>
      {look && <IconTile icon={look.icon} hue={look.hue} />}
      <Column fill>
        <TitleRow title={title}>{value}</TitleRow>
        {!!detail && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </Column>
      {trailing ?? (onPress && !value && <Icon name="chevron-right" color="muted" />)}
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
