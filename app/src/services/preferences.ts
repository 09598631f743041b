import { DEFAULT_LOCALE, LOCALES, type Locale } from '@derkenar/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { z } from 'zod';

const STORAGE_KEY = 'preferences';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

const preferencesSchema = z.object({
  theme: z.enum(THEME_PREFERENCES).catch('system'),
  /** Replaces the dark theme with the black one. */
  isTrueBlack: z.boolean().catch(false),
  /** Null until the reader chooses a language. */
  locale: z.enum(LOCALES).nullable().catch(null),
});

/** Also converts the earlier format, in which `black` was a value of `theme`. */
const storedPreferencesSchema = preferencesSchema
  .extend({ theme: z.literal('black') })
  .transform(stored => ({ ...stored, theme: 'dark' as const, isTrueBlack: true }))
  .or(preferencesSchema);

/** The settings of this device; they outlive a session. */
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  theme: 'system',
  isTrueBlack: false,
  locale: null,
};

export async function loadPreferences(): Promise<Preferences> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  return json ? storedPreferencesSchema.parse(JSON.parse(json)) : DEFAULT_PREFERENCES;
}

export function savePreferences(preferences: Preferences): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(preferences));
}

/** Returns the chosen language, else the device's first language if supported, else Turkish. */
export function resolveLocale(preferences: Preferences): Locale {
  const deviceLanguage = getLocales()[0].languageCode;
  return preferences.locale ?? LOCALES.find(locale => locale === deviceLanguage) ?? DEFAULT_LOCALE;
}
