import type { ChatDetail, ChatLink, ChatMessage } from '@alcorte/domain/entities/chatMessage';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { TitleRow } from '../../components/TitleRow';
import { Touchable } from '../../components/Touchable';
import { gradients, radius, space, TARGET, themedStyles, useColors } from '../../theme';

/** The capture group makes `split` return the amounts at its odd indexes. */
const AMOUNT_PATTERN = /(−?[$€£¥][\d,]+\.\d\d)/;

/** Keeps an answer's opening sentence in view on a small phone. */
const COLLAPSED_DETAIL_COUNT = 3;

export function QuestionBubble({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.question}>
      <Text selectable color="onDark">
        {text}
      </Text>
    </View>
  );
}

export function PendingBubble() {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const colors = useColors();
  return (
    <Card list style={styles.answer}>
      <Row style={styles.paragraph}>
        <ActivityIndicator color={colors.brand} aria-hidden />
        <Text color="muted">{t('answering')}</Text>
      </Row>
    </Card>
  );
}

export function AnswerBubble({
  message: { text, details, link, isModelReply },
}: {
  message: ChatMessage;
}) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const navigation = useNavigation();
  const [isExpanded, setExpanded] = useState(details.length <= COLLAPSED_DETAIL_COUNT + 1);
  const visibleDetails = isExpanded ? details : details.slice(0, COLLAPSED_DETAIL_COUNT);

  function openLink(target: ChatLink) {
    if (target.route === 'Rows')
      navigation.navigate('Rows', { title: target.title, filter: target.filter });
    else if (target.route === 'Account')
      navigation.navigate('Account', { accountId: target.accountId });
    else navigation.navigate(target.route);
  }

  return (
    <Card list style={styles.answer}>
      <Column gap="xs" style={styles.paragraph}>
        <Text selectable>
          {text.split(AMOUNT_PATTERN).map((part, index) =>
            index % 2 === 0 ? (
              part
            ) : (
              <Text key={index} variant="strong">
                {part}
              </Text>
            ),
          )}
        </Text>
        {isModelReply && (
          <Text variant="small" color="muted">
            {t('modelReply')}
          </Text>
        )}
      </Column>
      {visibleDetails.map((detail, index) => (
        <DetailButton key={index} detail={detail} onPress={() => openLink(detail.link)} />
      ))}
      {visibleDetails.length < details.length && (
        <LinkButton
          icon="chevron-down"
          label={t('showMore', { hiddenCount: details.length - visibleDetails.length })}
          onPress={() => setExpanded(true)}
        />
      )}
      {link && (
        <LinkButton
          icon="chevron-right"
          label={t(`links.${link.route}`)}
          onPress={() => openLink(link)}
        />
      )}
    </Card>
  );
}

function DetailButton({ detail, onPress }: { detail: ChatDetail; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.linkRow}>
      <Column fill>
        <TitleRow title={detail.label}>
          <Text variant="strong" style={styles.value}>
            {detail.value}
          </Text>
        </TitleRow>
        {!!detail.note && (
          <Text variant="caption" color="muted">
            {detail.note}
          </Text>
        )}
      </Column>
      <Icon name="chevron-right" size={20} color="muted" />
    </Touchable>
  );
}

function LinkButton({
  label,
  icon,
  onPress,
}: {
  label: string;
  icon: IconName;
  onPress: () => void;
}) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.linkRow}>
      <Text variant="strong" color="brandText" style={styles.label}>
        {label}
      </Text>
      <Icon name={icon} size={20} color="brandText" />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    borderBottomRightRadius: space.xs,
    backgroundColor: gradients.headline[1],
  },
  answer: { marginRight: space.xl, paddingVertical: 0, borderBottomLeftRadius: space.xs },
  paragraph: { paddingVertical: space.md },
  linkRow: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  label: { flex: 1 },
  value: { fontVariant: ['tabular-nums'] },
}));
