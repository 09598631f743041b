import { useTranslation } from 'react-i18next';
import { i18n } from '../../i18n/index';
import { createFormatters, type Formatters } from '../../utils/formatters';

// Intl constructors are slow on Hermes, so all components share one set for each language.
const formattersByLanguage: Record<string, Formatters> = {};

function getFormatters(language: string): Formatters {
  return (formattersByLanguage[language] ??= createFormatters(language, i18n.getFixedT(language)));
}

/** Returns number and date formatters for the active language. */
export function useFormatters(): Formatters {
  return getFormatters(useTranslation().i18n.language);
}
