import { fileURLToPath } from 'node:url';

import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';
import type { PhoneOptions } from './support/fixtures';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));

const LONG_SPANISH_NAMES = {
  owner: 'Inmaculada Fernández de la Torre',
  member: 'Francisco Javier Echeverría',
  contact: 'Rosa María Villalobos',
  wearer: 'María del Carmen Santisteban',
  secondWearer: 'José Antonio Bartolomé',
  thirdWearer: 'Ramón Hermenegildo Ruiz',
  homeZone: 'Casa de la calle Mallorca',
  secondZone: 'Centro de día Nuestra Señora del Pilar',
};

export default defineConfig<PhoneOptions>(baseConfig, {
  testMatch: 'states/*.spec.ts',
  use: { screenshotDirectory: OUTPUT_DIRECTORY, deviceScaleFactor: 2 },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    {
      name: 'spanish-small',
      use: {
        locale: 'es-ES',
        viewport: { width: 320, height: 568 },
        insets: '20,0',
        names: LONG_SPANISH_NAMES,
      },
    },
  ],
});
