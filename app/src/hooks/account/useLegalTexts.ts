import { LEGAL_TEXTS, type Locale } from '@derkenar/contract';
import { usePreferences } from '../../context/PreferencesContext';

export function useLegalTexts(): (typeof LEGAL_TEXTS)[Locale] {
  return LEGAL_TEXTS[usePreferences().locale];
}
