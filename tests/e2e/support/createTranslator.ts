import { createRequire } from 'node:module';

import type { Locale } from '@nearwell/shared';
import { createInstance } from 'i18next';

export type Translate = (key: string, values?: Record<string, unknown>) => string;

// The app is a CommonJS package, whose named exports Node cannot detect in TypeScript source.
const requireModule = createRequire(import.meta.url);

/** Returns a function that gives the app's own text for a key. */
export async function createTranslator(locale: Locale): Promise<Translate> {
  const translation = requireModule(`../../../app/src/localization/${locale}`)[locale];
  const t = await createInstance().init({
    resources: { [locale]: { translation } },
    lng: locale,
    interpolation: { escapeValue: false },
  });
  return (key, values) => t(key, values);
}
