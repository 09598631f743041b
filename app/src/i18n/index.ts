// Hermes has no Intl.PluralRules, which i18next needs to select plural keys.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/tr.js';
import { DEFAULT_LOCALE, LOCALES, type Locale } from '@derkenar/contract';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { englishTranslation } from './en/translation';
import { turkishTranslation } from './tr/translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof turkishTranslation };
  }
}

/** The app's i18next instance: initialized synchronously, in Turkish until changeLanguage. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { tr: { translation: turkishTranslation }, en: { translation: englishTranslation } },
  lng: 'tr',
  fallbackLng: 'tr',
  supportedLngs: ['tr', 'en'],
  initAsync: false,
  // React renders interpolated values as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

export function getLocale(): Locale {
  return LOCALES.find(locale => locale === i18n.language) ?? DEFAULT_LOCALE;
}
