import { HOUR_MS } from '@nearwell/shared';
import { expect } from '@playwright/test';

import { sendMessages } from '../../support/gateway';
import { test } from '../support/fixtures';
import { SMALL_SPANISH_PHONE } from '../support/smallSpanishPhone';

test.use(SMALL_SPANISH_PHONE);

test('the collapsed sheet explains an offline device', async ({
  backend,
  family,
  names,
  phone,
  t,
}) => {
  await backend.advanceClock(HOUR_MS);
  await phone.launchApp(family.owner);

  await phone.openDevice(names.wearer);

  await expect(phone.getText(t('liveMap.explanations.offline'))).toBeInViewport({ ratio: 1 });
});

test('an SOS keeps its position in view after a failed acknowledgement', async ({
  backend,
  family,
  phone,
  t,
}) => {
  await sendMessages(backend, family.device, { type: 'sos' });
  await phone.launchApp(family.owner);
  await phone.getButton(t('alertDetail.acknowledge')).waitFor();
  await phone.goOffline();

  await phone.pressButton(t('alertDetail.acknowledge'));

  await phone.getText(t('alertDetail.notAcknowledged')).waitFor();
  await expect(phone.getText(/Margen de 12\sm/)).toBeInViewport({ ratio: 1 });
});
