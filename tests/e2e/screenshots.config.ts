import { fileURLToPath } from 'node:url';

import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';
import type { PhoneOptions } from './support/fixtures';
import { SMALL_SPANISH_PHONE } from './support/smallSpanishPhone';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));

export default defineConfig<PhoneOptions>(baseConfig, {
  testMatch: 'states/*.spec.ts',
  use: { screenshotDirectory: OUTPUT_DIRECTORY, deviceScaleFactor: 2 },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'spanish-small', use: SMALL_SPANISH_PHONE },
  ],
});
