import { userRoutes } from '@derkenar/contract';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormFooter } from '../../components/forms/FormFooter';
import { FormScreenLayout } from '../../components/layouts/FormScreenLayout';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { ProfileForm } from '../../components/profile/ProfileForm';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Checkbox } from '../../components/ui/Checkbox';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { useSession } from '../../context/SessionContext';
import { useLegalTexts } from '../../hooks/account/useLegalTexts';
import { useConfirmSignOut } from '../../hooks/auth/useConfirmSignOut';
import { useProfileForm } from '../../hooks/auth/useProfileForm';
import { createStyles } from '../../hooks/ui/createStyles';
import type { AuthStackScreenProps } from '../../navigation/types';

export function ProfileSetupScreen({
  navigation,
}: AuthStackScreenProps<'ProfileSetup'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { apiClient, saveUser } = useSession();
  const { titles, rules } = useLegalTexts();
  const confirmSignOut = useConfirmSignOut();
  const form = useProfileForm(null, async body =>
    saveUser(await apiClient.call(userRoutes.saveProfile, { body })),
  );

  return (
    <FormScreenLayout
      failedSubmitCount={form.failedSubmitCount}
      header={
        <ScreenHeader
          title={t('auth.profile.setupTitle')}
          actions={
            <IconButton
              icon={LogOut}
              variant="outlined"
              label={t('settings.signOut.action')}
              onPress={confirmSignOut}
            />
          }
        />
      }
      footer={<FormFooter form={form} submitLabel={t('auth.profile.setupSubmit')} />}
    >
      <ProfileForm form={form} mode="setup" />
      <Card style={styles.rules}>
        <Text role="heading" variant="subheading">
          {titles.rules}
        </Text>
        <Text tone="secondary">{rules.summary}</Text>
        <View style={styles.links}>
          <Button
            label={t('auth.rules.readAll')}
            variant="link"
            onPress={() => navigation.navigate('CommunityRules')}
          />
          <Button
            label={titles.terms}
            variant="link"
            onPress={() => navigation.navigate('LegalDocument', { name: 'terms' })}
          />
        </View>
        <Checkbox
          label={t('auth.profile.acceptRules')}
          checked={form.values.acceptsRules}
          error={form.getError('acceptsRules')}
          onChange={isChecked => form.selectValue('acceptsRules', isChecked)}
        />
      </Card>
      <Button
        variant="plain"
        label={t('account.deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </FormScreenLayout>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  rules: { gap: spacing.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
}));
