import type { Club } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SuspensionState } from '../../components/account/StatusNotices';
import { ClubFormFields } from '../../components/club/ClubFormFields';
import { ClubLoader } from '../../components/club/ClubLoader';
import { FormFooter } from '../../components/forms/FormFooter';
import { FormScreenLayout } from '../../components/layouts/FormScreenLayout';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { useIsSuspended } from '../../hooks/account/useAccountStatus';
import { useClubForm } from '../../hooks/clubs/useClubForm';
import { useToast } from '../../hooks/ui/useToast';
import type { RootStackScreenProps } from '../../navigation/types';

type ClubFormProps = RootStackScreenProps<'ClubForm'>;

function ClubForm({ club, navigation }: ClubFormProps & { club?: Club }): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const isNew = !club;
  const form = useClubForm(club, clubId => {
    showSuccess(t(isNew ? 'clubs.form.created' : 'clubs.form.saved'));
    if (isNew) navigation.replace('ClubHome', { clubId });
    else navigation.goBack();
  });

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
        <FormFooter
          form={form}
          submitLabel={t(isNew ? 'clubs.form.submit' : 'common.save')}
          isSubmitDisabled={!isNew && !form.isDirty}
        />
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
