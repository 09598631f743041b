import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormFooter } from '../../components/forms/FormFooter';
import { FormScreenLayout } from '../../components/layouts/FormScreenLayout';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { ProfileForm } from '../../components/profile/ProfileForm';
import { useConfirm } from '../../context/ConfirmDialogContext';
import { useProfileForm } from '../../hooks/auth/useProfileForm';
import { useToast } from '../../hooks/ui/useToast';
import { useCurrentUser } from '../../hooks/users/useCurrentUser';
import { useSaveProfileMutation } from '../../hooks/users/useProfileMutations';
import type { RootStackScreenProps } from '../../navigation/types';

export function EditProfileScreen({
  navigation,
}: RootStackScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showSuccess } = useToast();
  const saveMutation = useSaveProfileMutation();
  const [isSaved, setIsSaved] = useState(false);

  const form = useProfileForm(useCurrentUser(), async profile => {
    await saveMutation.mutateAsync(profile);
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
      failedSubmitCount={form.failedSubmitCount}
      header={<ScreenHeader title={t('auth.profile.editTitle')} onBack={navigation.goBack} />}
      footer={
        <FormFooter form={form} submitLabel={t('common.save')} isSubmitDisabled={!form.isDirty} />
      }
    >
      <ProfileForm form={form} mode="edit" />
    </FormScreenLayout>
  );
}
