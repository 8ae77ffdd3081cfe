import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';
import which from 'which';

import type { PhoneOptions } from './support/fixtures';

function findChromium() {
  const candidates = [
    process.env.CHROMIUM_PATH ?? '',
    'chromium',
    'chromium-browser',
    'google-chrome',
  ];
  const executablePath = candidates
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

export default defineConfig<PhoneOptions>({
  testMatch: ['journeys/*.spec.ts', 'states/*.spec.ts'],
  globalSetup: './support/servePreview.ts',
  fullyParallel: true,
  // Each worker runs a server, and PostgreSQL allows 100 connections by default.
  workers: Math.min(3, availableParallelism()),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
});
