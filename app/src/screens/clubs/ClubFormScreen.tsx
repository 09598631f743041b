import type { Club } from '@derkenar/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SuspensionState } from '../../components/account/StatusNotices';
import { ClubFormFields } from '../../components/club/ClubFormFields';
import { ClubLoader } from '../../components/club/ClubLoader';
import { FormScreenLayout } from '../../components/layouts/FormScreenLayout';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { Button } from '../../components/ui/Button';
import { FieldError } from '../../components/ui/FieldError';
import { useIsSuspended } from '../../hooks/account/useAccountStatus';
import { useClubForm } from '../../hooks/clubs/useClubForm';
import { useDiscardGuard } from '../../hooks/forms/useDiscardGuard';
import { useToast } from '../../hooks/ui/useToast';
import type { RootStackScreenProps } from '../../navigation/types';

type ClubFormProps = RootStackScreenProps<'ClubForm'>;

function ClubForm({ club, navigation }: ClubFormProps & { club?: Club }): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const [savedClubId, setSavedClubId] = useState<string>();
  const isNew = !club;
  const form = useClubForm(club, clubId => {
    showSuccess(t(isNew ? 'clubs.form.created' : 'clubs.form.saved'));
    setSavedClubId(clubId);
  });

  useDiscardGuard(form.isDirty && !savedClubId);
  useEffect(() => {
    if (!savedClubId) return;
    if (isNew) navigation.replace('ClubHome', { clubId: savedClubId });
    else navigation.goBack();
  }, [isNew, navigation, savedClubId]);

  return (
    <FormScreenLayout
      failedSubmitCount={form.failedSubmitCount}
      header={
        <ScreenHeader
          title={t(isNew ? 'clubs.create' : 'common.edit')}
          onCancel={navigation.goBack}
        />
      }
      footer={
        <>
          <FieldError message={form.errorSummary} />
          <Button
            size="large"
            label={t(isNew ? 'clubs.form.submit' : 'common.save')}
            disabled={!isNew && !form.isDirty}
            loading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <ClubFormFields form={form} savedName={club?.name} />
    </FormScreenLayout>
  );
}

export function ClubFormScreen(props: ClubFormProps): ReactElement {
  const { t } = useTranslation();
  const clubId = props.route.params?.clubId;
  if (useIsSuspended()) {
    return (
      <FormScreenLayout
        header={<ScreenHeader title={t('clubs.title')} onCancel={props.navigation.goBack} />}
      >
        <SuspensionState />
      </FormScreenLayout>
    );
  }
  if (!clubId) return <ClubForm {...props} />;
  return (
    <ClubLoader clubId={clubId} requiresAdmin>
      {club => <ClubForm {...props} club={club} />}
    </ClubLoader>
  );
}
