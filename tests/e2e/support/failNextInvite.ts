import { SERVER_TIME_HEADER } from '@nearwell/shared';
import type { Page } from '@playwright/test';

import type { TestBackend } from '../../support/backend';

/** Answers the next invite as the server does when its mail server is down. */
export async function failNextInvite(page: Page, backend: TestBackend) {
  let hasFailed = false;
  await page.route(`${backend.url}/devices/*/members`, async (route) => {
    if (hasFailed || route.request().method() !== 'POST') return route.fallback();
    hasFailed = true;
    return route.fulfill({
      status: 502,
      headers: {
        [SERVER_TIME_HEADER]: (await backend.getNow()).toISOString(),
        'access-control-expose-headers': SERVER_TIME_HEADER,
      },
      json: { error: { code: 'mail_failed', message: 'The email could not be sent' } },
    });
  });
}
