import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/ConfirmDialogContext';

/** Asks before the screen is left while `isDirty`, by a button, Android's back or a swipe. */
export function useDiscardGuard(isDirty: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(isDirty, ({ data }) => {
    void confirm({
      title: t('composer.discard.title'),
      message: t('composer.discard.message'),
      confirmLabel: t('composer.discard.confirm'),
      cancelLabel: t('composer.discard.cancel'),
      destructive: true,
    }).then(isConfirmed => isConfirmed && navigation.dispatch(data.action));
  });
}
