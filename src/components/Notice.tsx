import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { radius, space, TARGET, useColors } from '../theme';
import type { Tone } from './Badge';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  children: ReactNode;
  tone?: Tone;
  icon?: IconName;
  /** A link under the text. */
  action?: Action;
  /** Makes the whole banner a button. */
  onPress?: () => void;
}

/** A tinted banner. In the `danger` tone it is announced as an alert. */
export function Notice({ children, tone = 'brand', icon, action, onPress }: NoticeProps) {
  const colors = useColors();
  const isAlert = tone === 'danger' && !onPress;
  useAnnouncement(isAlert && typeof children === 'string' ? children : undefined);
  const style = [styles.notice, { backgroundColor: colors[`${tone}Tint`] }];
  const content = (
    <>
      <Icon
        name={icon ?? (tone === 'danger' ? 'alert-circle-outline' : 'information-outline')}
        color={tone}
      />
      <Column fill>
        <Text variant="caption">{children}</Text>
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <Text variant="strong" color="brandText">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Column>
      {onPress && <Icon name="chevron-right" size={20} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View
      role={isAlert ? 'alert' : undefined}
      aria-live={isAlert ? 'assertive' : undefined}
      style={style}
    >
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.sm,
  },
  action: {
    minHeight: TARGET,
    justifyContent: 'center',
    paddingVertical: space.sm,
    marginTop: -space.xs,
    marginBottom: -space.md,
  },
});
