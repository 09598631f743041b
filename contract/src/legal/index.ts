import type { Locale } from '../locale';
import { englishLegalTexts } from './en';
import type { LegalTexts } from './legalTexts';
import { turkishLegalTexts } from './tr';

export const LEGAL_TEXTS: Record<Locale, LegalTexts> = {
  tr: turkishLegalTexts,
  en: englishLegalTexts,
};
