import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radius, space, themedStyles } from '../../theme';

/** A photo is a JPEG in base64, from the picker to the call and the screen. */
export const photoSource = (photo: string) => ({ uri: `data:image/jpeg;base64,${photo}` });

/** A strip of the photo, which opens to the whole of it. */
export function PhotoCard({ photo }: { photo: string }) {
  const styles = useStyles();
  const { t } = useTranslation('receipts');
  const { height } = useWindowDimensions();
  const [open, setOpen] = useState(false);
  const label = t(open ? 'photo.shrink' : 'photo.enlarge');
  return (
    <Touchable
      aria-label={label}
      aria-expanded={open}
      onPress={() => setOpen(!open)}
      style={styles.card}
    >
      <Image
        source={photoSource(photo)}
        accessibilityLabel={t('photo.label')}
        resizeMode={open ? 'contain' : 'cover'}
        style={{ height: open ? height * 0.6 : 104 }}
      />
      <Row spread style={styles.caption}>
        <Text variant="label" color="brandText">
          {label}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} color="brandText" />
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.mutedTint,
    overflow: 'hidden',
  },
  caption: { paddingHorizontal: space.lg, paddingVertical: space.sm, backgroundColor: colors.card },
}));
