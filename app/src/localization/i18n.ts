// i18next selects plural forms with Intl.PluralRules, which Hermes does not provide.
import 'intl-pluralrules';
import 'dayjs/locale/es';

import { resolveLocale } from '@nearwell/shared';
import type { Locale } from '@nearwell/shared';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { es } from './es';

void i18next.use(initReactI18next).init({
  resources: { en: { translation: en }, es: { translation: es } },
  lng: resolveLocale(getLocales()[0].languageTag),
  fallbackLng: 'en',
  // Texts are rendered as text, never as HTML.
  interpolation: { escapeValue: false },
});

export function getLocale(): Locale {
  return resolveLocale(i18next.language);
}

/** Returns the phone's country, which is assumed for a number typed in national format. */
export function getUserRegion(): string | undefined {
  return getLocales()[0].regionCode ?? undefined;
}
