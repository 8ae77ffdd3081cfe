import type { DevServer } from '@nearwell/dev/server/startDevServer';
import { resolveLocale } from '@nearwell/shared';
import { test as baseTest, expect } from '@playwright/test';

import { createTranslator } from './createTranslator';
import type { Translate } from './createTranslator';
import { Phone } from './Phone';
import { connectToDevServer } from '../../support/backend';
import type { DevBackend } from '../../support/backend';
import { createFamily, DEFAULT_NAMES } from '../../support/family';
import type { Family } from '../../support/family';
import { startTemporaryDevServer } from '../../support/temporaryDevServer';

export interface PhoneOptions {
  /** The safe area, as "top,bottom". */
  insets: string;
  names: typeof DEFAULT_NAMES;
  /** Where `testState` writes its pictures; null writes none. */
  screenshotDirectory: string | null;
}

export interface Fixtures {
  /** The real server, on a database of this test's own. */
  backend: DevBackend;
  /** Translates a key of the app into the browser's language. */
  t: Translate;
  phone: Phone;
  /** Another caregiver's phone, with its own storage. */
  secondPhone: Phone;
  family: Family;
}

interface ServerFixtures {
  isSeeded: boolean;
  devServer: DevServer;
}

export const test = baseTest.extend<PhoneOptions & Fixtures & ServerFixtures>({
  isSeeded: [false, { option: true }],
  insets: ['47,34', { option: true }],
  names: [DEFAULT_NAMES, { option: true }],
  screenshotDirectory: [null, { option: true }],

  devServer: async ({ isSeeded }, provide) => {
    const server = await startTemporaryDevServer({ isSeeded });
    await provide(server);
    await server.stop();
  },

  backend: async ({ devServer }, provide) => {
    await provide(connectToDevServer(devServer.url));
  },

  family: async ({ backend, names }, provide) => {
    await provide(await createFamily(backend, names));
  },

  t: async ({ locale }, provide) => {
    await provide(await createTranslator(resolveLocale(locale)));
  },

  phone: async ({ page, backend, insets, t }, provide) => {
    await provide(new Phone(page, { apiUrl: backend.url, insets, t }));
    expect(await page.pageErrors()).toEqual([]);
  },

  secondPhone: async ({ browser, backend, insets, t }, provide) => {
    const page = await browser.newPage();
    await provide(new Phone(page, { apiUrl: backend.url, insets, t }));
    await page.close();
  },
});
