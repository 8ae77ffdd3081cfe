import { HOUR_MS } from '@nearwell/shared';

import { sendMessages } from '../../support/gateway';
import { testState } from '../support/testState';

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

testState(
  'alert-detail/push-only-server-unreachable',
  async ({ backend, family, names, phone, t }) => {
    const registration = phone.page.waitForResponse(`${backend.url}/push-tokens`);
    await phone.launchApp(family.owner);
    await phone.getText(names.wearer).waitFor();
    await registration;
    await phone.failRequests('/alerts{*,/*}');
    await sendMessages(backend, family.device, { type: 'sos' });
    await phone.getButton(t('common.tryAgain')).waitFor();
  },
);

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
