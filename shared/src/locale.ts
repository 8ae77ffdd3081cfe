export const LOCALES = ['en', 'es'] as const;
export type Locale = (typeof LOCALES)[number];

/** Returns the supported locale for a language tag such as "es-MX"; English for any other tag. */
export function resolveLocale(languageTag: string | undefined): Locale {
  const languageCode = languageTag?.toLowerCase().split(/[^a-z]/)[0];
  return LOCALES.find((locale) => locale === languageCode) ?? 'en';
}
