import { LOCALES } from '@derkenar/contract';
import Constants from 'expo-constants';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Contrast from 'lucide-react-native/icons/contrast';
import Languages from 'lucide-react-native/icons/languages';
import Lock from 'lucide-react-native/icons/lock';
import Moon from 'lucide-react-native/icons/moon';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportDataRow } from '../../components/account/ExportDataRow';
import { SignOutRow } from '../../components/auth/SignOutRow';
import { FormScreenLayout } from '../../components/layouts/FormScreenLayout';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { LegalRows } from '../../components/legal/LegalLinks';
import { ChoiceRow } from '../../components/settings/ChoiceRow';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Switch } from '../../components/ui/Switch';
import { Text } from '../../components/ui/Text';
import { usePreferences } from '../../context/PreferencesContext';
import { useCurrentUser } from '../../hooks/users/useCurrentUser';
import type { RootStackScreenProps } from '../../navigation/types';
import { THEME_PREFERENCES } from '../../services/preferences';

export function SettingsScreen({ navigation }: RootStackScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const { themePreference, setThemePreference, isTrueBlack, setIsTrueBlack, locale, setLocale } =
    usePreferences();
  const { navigate, goBack } = navigation;

  return (
    <FormScreenLayout header={<ScreenHeader title={t('settings.title')} onBack={goBack} />}>
      <ListGroup title={t('settings.sections.account')}>
        <ListRow
          icon={UserRound}
          label={t('auth.profile.editTitle')}
          description={email}
          onPress={() => navigate('EditProfile')}
        />
        <ListRow
          icon={Bell}
          label={t('settings.notifications')}
          onPress={() => navigate('NotificationSettings')}
        />
        <ListRow
          icon={Smartphone}
          label={t('settings.devices.title')}
          onPress={() => navigate('Devices')}
        />
      </ListGroup>
      <ListGroup title={t('settings.sections.appearance')}>
        <ChoiceRow
          icon={Moon}
          label={t('settings.theme')}
          options={THEME_PREFERENCES}
          value={themePreference}
          getOptionLabel={theme => t(`settings.themes.${theme}`)}
          onChange={setThemePreference}
        />
        {themePreference !== 'light' && (
          <Switch
            icon={Contrast}
            label={t('settings.trueBlack.label')}
            description={t('settings.trueBlack.description')}
            checked={isTrueBlack}
            onChange={setIsTrueBlack}
          />
        )}
        <ChoiceRow
          icon={Languages}
          label={t('settings.language')}
          options={LOCALES}
          value={locale}
          getOptionLabel={language => t(`settings.languages.${language}`)}
          onChange={setLocale}
        />
      </ListGroup>
      <ListGroup title={t('settings.sections.privacy')}>
        <ListRow
          icon={Lock}
          label={t('settings.privacy')}
          onPress={() => navigate('PrivacySettings')}
        />
        <ListRow
          icon={Ban}
          label={t('settings.blockedReaders')}
          onPress={() => navigate('BlockedReaders')}
        />
        <ListRow
          icon={VolumeX}
          label={t('settings.mutedReaders')}
          onPress={() => navigate('MutedReaders')}
        />
        <ListRow
          icon={ShieldCheck}
          label={t('account.status.title')}
          onPress={() => navigate('AccountStatus')}
        />
      </ListGroup>
      <ListGroup title={t('account.sections.data')}>
        <ExportDataRow />
        <ListRow
          icon={UserRoundX}
          destructive
          label={t('account.deletion.title')}
          onPress={() => navigate('DeleteAccount')}
        />
      </ListGroup>
      <LegalRows />
      <ListGroup>
        <SignOutRow />
      </ListGroup>
      <Text variant="caption" tone="secondary" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </FormScreenLayout>
  );
}
