import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Mail from 'lucide-react-native/icons/mail';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportDataRow } from '../../components/account/ExportDataRow';
import { FormScreenLayout } from '../../components/layouts/FormScreenLayout';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { LegalSections } from '../../components/legal/LegalSections';
import { Button } from '../../components/ui/Button';
import { ListGroup } from '../../components/ui/ListGroup';
import { useConfirm } from '../../context/ConfirmDialogContext';
import { useSession } from '../../context/SessionContext';
import { useDeleteAccountMutation } from '../../hooks/account/useDeleteAccountMutation';
import { useLegalTexts } from '../../hooks/account/useLegalTexts';

const SECTION_ICONS = [UserRoundX, Hourglass, Mail];

/** In both navigators: an account can be deleted before it has a profile. */
export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { status } = useSession();
  const { deletion } = useLegalTexts();
  const { mutate, isPending } = useDeleteAccountMutation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('account.deletion.confirmTitle'),
      message: `${deletion.summary} ${t('account.deletion.device')}`,
      confirmLabel: t('account.deletion.confirm'),
      destructive: true,
    });
    if (isConfirmed) mutate();
  }

  return (
    <FormScreenLayout
      header={<ScreenHeader title={t('account.deletion.title')} onBack={navigation.goBack} />}
      footer={
        <Button
          variant="danger"
          size="large"
          label={t('account.deletion.submit')}
          loading={isPending}
          onPress={() => void confirmDeletion()}
        />
      }
    >
      <LegalSections document={deletion} icons={SECTION_ICONS} />
      {status === 'signedIn' && (
        <ListGroup>
          <ExportDataRow />
        </ListGroup>
      )}
    </FormScreenLayout>
  );
}
