import { put, remove } from '@alcorte/domain/changes';
import type { CategoryRule } from '@alcorte/domain/entities/category';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CategoryTag } from '../../components/CategoryTag';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { useToast } from '../../components/overlays/ToastProvider';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSave } from '../../hooks/useSave';
import { space } from '../../theme';

export function RuleRow({ rule }: { rule: CategoryRule }) {
  const { t } = useTranslation(['categories', 'common']);
  const navigation = useNavigation();
  const save = useSave();
  const showToast = useToast();
  const { merchant, merchantKey, categoryId } = rule;

  function openMerchantRows() {
    navigation.navigate('Rows', { title: merchant, filter: { merchantKeys: [merchantKey] } });
  }

  async function deleteRule() {
    if (!(await save([remove('categoryRules', rule.id)]))) return;
    showToast(t('ruleRemoved'), {
      label: t('common:undo'),
      onPress: () => save([put('categoryRules', rule)]),
    });
  }

  return (
    <Row style={styles.row}>
      <Touchable
        accessibilityHint={t('seeTransactions')}
        onPress={openMerchantRows}
        style={styles.summary}
      >
        <Text variant="strong" numberOfLines={2}>
          {merchant}
        </Text>
        <CategoryTag categoryId={categoryId} />
      </Touchable>
      <IconButton
        icon="trash-can-outline"
        color="muted"
        label={t('removeRule', { merchant })}
        onPress={deleteRule}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -space.sm },
  summary: { flex: 1, gap: 2, paddingVertical: space.sm },
});
