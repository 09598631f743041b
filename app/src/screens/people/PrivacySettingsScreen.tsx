import CheckCheck from 'lucide-react-native/icons/check-check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreenLayout } from '../../components/layouts/FormScreenLayout';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { OfflineBanner } from '../../components/network/OfflineBanner';
import { FollowRequestsRow } from '../../components/profile/FollowRequestsRow';
import { ListGroup } from '../../components/ui/ListGroup';
import { Switch } from '../../components/ui/Switch';
import { useConfirm } from '../../context/ConfirmDialogContext';
import { useCurrentUser } from '../../hooks/users/useCurrentUser';
import { useUpdateSettingsMutation } from '../../hooks/users/useProfileMutations';
import type { RootStackScreenProps } from '../../navigation/types';

export function PrivacySettingsScreen({
  navigation,
}: RootStackScreenProps<'PrivacySettings'>): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const user = useCurrentUser();
  const { mutate: updateSettings } = useUpdateSettingsMutation();

  async function setPrivacy(isPrivate: boolean): Promise<void> {
    const isConfirmed =
      isPrivate ||
      (await confirm({
        title: t('people.privacy.confirmTitle'),
        message: t('people.privacy.confirmMessage'),
        confirmLabel: t('people.privacy.confirmLabel'),
      }));
    if (isConfirmed) updateSettings({ isPrivate });
  }

  return (
    <FormScreenLayout
      header={
        <>
          <ScreenHeader title={t('settings.privacy')} onBack={navigation.goBack} />
          <OfflineBanner />
        </>
      }
    >
      <ListGroup footnote={t('people.privacy.footnote')}>
        <Switch
          icon={Lock}
          label={t('people.privacy.privateAccount')}
          description={t('people.privacy.description')}
          checked={user.isPrivate}
          onChange={isPrivate => void setPrivacy(isPrivate)}
        />
        {user.isPrivate && <FollowRequestsRow count={user.followRequestCount} />}
      </ListGroup>
      <ListGroup>
        <Switch
          icon={CheckCheck}
          label={t('messages.readReceipts.label')}
          description={t('messages.readReceipts.description')}
          checked={user.sendsReadReceipts}
          onChange={sendsReadReceipts => updateSettings({ sendsReadReceipts })}
        />
      </ListGroup>
    </FormScreenLayout>
  );
}
