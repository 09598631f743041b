import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../context/PreferencesContext';
import { Button } from '../ui/Button';

/** Switches to the other language, for a reader who cannot reach Settings yet. */
export function LanguageButton(): ReactElement {
  const { t } = useTranslation();
  const { locale, setLocale } = usePreferences();
  const otherLocale = locale === 'tr' ? 'en' : 'tr';
  return (
    <Button
      variant="plain"
      size="small"
      icon={Languages}
      label={t(`settings.languages.${otherLocale}`)}
      accessibilityLanguage={otherLocale}
      onPress={() => setLocale(otherLocale)}
    />
  );
}
