import { usePreventRemove } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreenLayout } from '../../components/layouts/FormScreenLayout';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { ProfileForm } from '../../components/profile/ProfileForm';
import { Button } from '../../components/ui/Button';
import { FieldError } from '../../components/ui/FieldError';
import { useConfirm } from '../../context/ConfirmDialogContext';
import { useProfileForm } from '../../hooks/auth/useProfileForm';
import { useToast } from '../../hooks/ui/useToast';
import { useCurrentUser } from '../../hooks/users/useCurrentUser';
import { userKeys } from '../../hooks/users/userKeys';
import type { RootStackScreenProps } from '../../navigation/types';

export function EditProfileScreen({
  navigation,
}: RootStackScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showSuccess } = useToast();
  const queryClient = useQueryClient();
  const [isSaved, setIsSaved] = useState(false);

  const form = useProfileForm(useCurrentUser(), user => {
    // Any cached post, comment or list can hold the previous name and avatar.
    void queryClient.invalidateQueries();
    queryClient.setQueryData(userKeys.current, user);
    showSuccess(t('auth.profile.saved'));
    setIsSaved(true);
  });

  usePreventRemove(form.isDirty && !isSaved, ({ data }) => {
    void confirm({
      title: t('auth.profile.discard.title'),
      message: t('auth.profile.discard.message'),
      confirmLabel: t('auth.profile.discard.confirm'),
      cancelLabel: t('auth.profile.discard.cancel'),
      destructive: true,
    }).then(isConfirmed => isConfirmed && navigation.dispatch(data.action));
  });

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <FormScreenLayout
      header={<ScreenHeader title={t('auth.profile.editTitle')} onBack={navigation.goBack} />}
      footer={
        <>
          <FieldError message={form.errorSummary} />
          <Button
            label={t('common.save')}
            size="large"
            disabled={!form.isDirty}
            loading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <ProfileForm form={form} mode="edit" />
    </FormScreenLayout>
  );
}
