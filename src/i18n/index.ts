// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from '@/core/model';
import { en, pt } from '@/src/i18n/wording';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const deviceLanguage: Language = getLocales()[0].languageCode === 'pt' ? 'pt-PT' : 'en-GB';

export const i18n = createInstance().use(initReactI18next);

void i18n.init({
  lng: deviceLanguage,
  resources: { 'pt-PT': { translation: pt }, 'en-GB': { translation: en } },
  interpolation: { escapeValue: false },
});

/** For stores and services. Components take `t` from `useTranslation`, so that they follow a change of language. */
export const t = i18n.getFixedT(null, 'translation');
