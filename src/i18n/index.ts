// Hermes has no Intl.PluralRules, which i18next needs to choose a plural form.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { LANGUAGES, type Language, type Settings } from '@/lib/domain/settings-schema';

import { MESSAGES } from './messages';

type EnglishMessages = { [Feature in keyof typeof MESSAGES]: (typeof MESSAGES)[Feature]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: EnglishMessages };
  }
}

function collectMessages(language: Language) {
  return Object.fromEntries(
    Object.entries(MESSAGES).map(([feature, messages]) => [feature, messages[language]]),
  );
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { translation: collectMessages(language) }]),
  ),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** The system language is the first of `deviceLanguageCodes` that the app has, or English. */
export function resolveLanguage(
  setting: Settings['language'],
  deviceLanguageCodes: string[],
): Language {
  if (setting !== 'system') return setting;
  const isSupported = (code: string): code is Language => LANGUAGES.some((name) => name === code);
  return deviceLanguageCodes.find(isSupported) ?? 'en';
}
