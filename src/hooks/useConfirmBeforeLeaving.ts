import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirmDiscard } from '../components/overlays/ConfirmProvider';

/** While `hasUnsavedInput`, leaving the screen by button, gesture or link requires confirmation. */
export function useConfirmBeforeLeaving(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  usePreventRemove(hasUnsavedInput, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}
