import { HOUR_MS } from '@nearwell/shared';

import { sendMessages } from '../../support/gateway';
import { testState } from '../support/testState';
import type { StateContext } from '../support/testState';

testState('recovery/keystore-unreadable', async ({ phone, t }) => {
  await phone.page.addInitScript(() => {
    const getItem = localStorage.getItem.bind(localStorage);
    Storage.prototype.getItem = (key) => {
      if (key === 'sessionToken') throw new Error('The keystore is locked');
      return getItem(key);
    };
  });
  await phone.launchApp(null);
  await phone.getButton(t('errors.recovery.signInAgain')).waitFor();
});

testState('recovery/render-error', async ({ backend, family, phone, t }) => {
  // Alert detail formats the time of the SOS while it renders.
  await phone.page.addInitScript(() => {
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', {
      value: () => {
        throw new RangeError('Invalid time value');
      },
    });
  });
  await sendMessages(backend, family.device, { type: 'sos' });
  await phone.launchApp(family.owner);
  await phone.getText(t('errors.recovery.renderError')).waitFor();
});

async function receiveSosPush({ backend, family, names, phone }: StateContext) {
  const registration = phone.page.waitForResponse(`${backend.url}/push-tokens`);
  await phone.launchApp(family.owner);
  await phone.getText(names.wearer).waitFor();
  await registration;
  await sendMessages(backend, family.device, { type: 'sos' });
}

// Alert detail starts from any cached list, so only a push can open it without data.
testState('alert-detail/loading', async (context) => {
  const { phone, t } = context;
  await phone.stallRequests('/alerts{*,/*}');
  await receiveSosPush(context);
  await phone.getText(t('alertDetail.title')).waitFor();
  await phone.page.getByRole('progressbar').waitFor();
});

testState('alert-detail/push-only-server-unreachable', async (context) => {
  const { phone, t } = context;
  await phone.failRequests('/alerts{*,/*}');
  await receiveSosPush(context);
  await phone.getText(t('errors.loadFailed')).waitFor();
});

for (const [state, method] of [
  ['loading', 'stallRequests'],
  ['error', 'failRequests'],
] as const) {
  // The Device list caches every device, so only a push can open a map that has no data yet.
  testState(`live-map/${state}`, async ({ backend, family, phone, t }) => {
    await phone[method]('/devices{,/**}');
    const registration = phone.page.waitForResponse(`${backend.url}/push-tokens`);
    await phone.launchApp(family.owner);
    await registration;
    await backend.advanceClock(HOUR_MS);
    await phone.page.getByRole('alert').getByRole('button').click();
    await phone.getText(t('common.appName')).waitFor();
  });
}
