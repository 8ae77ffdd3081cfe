import { MINUTE_MS, SECOND_MS } from '@nearwell/shared';
import { describe, expect, it } from 'vitest';

import { FALL, SOS } from './support';
import { createFamily } from '../../support/family';
import { buildPosition, getPointNorthOfHome, sendMessages } from '../../support/gateway';
import { getAlerts, getPushes } from '../../support/queries';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

/** Sends `emergency` 14 min after a fix at Home, and a fix from 1.2 km away 5 s later. */
async function sendFixAfter(emergency: object) {
  const family = await createFamily(server);
  await server.advanceClock(14 * MINUTE_MS);
  await sendMessages(server, family.device, emergency);
  await server.advanceClock(5 * SECOND_MS);
  await sendMessages(server, family.device, buildPosition(1200));
  await server.advanceClock(MINUTE_MS);
  return family;
}

describe('a fix that follows an emergency', () => {
  it.each([FALL, SOS])(
    'is named in the next push of a $type without coordinates',
    async (emergency) => {
      const { owner } = await sendFixAfter(emergency);

      expect((await getPushes(server, owner)).at(-1)?.body).toContain('1.2 km north of Home');
    },
  );

  it('replaces a cell position that came with the emergency', async () => {
    const family = await sendFixAfter(buildPosition(300, { ...SOS, src: 'cell', acc: 2000 }));

    expect(await getAlerts(family)).toMatchObject([getPointNorthOfHome(1200)]);
  });

  it('does not replace a GPS position that came with the emergency', async () => {
    const family = await sendFixAfter(buildPosition(300, SOS));

    expect(await getAlerts(family)).toMatchObject([getPointNorthOfHome(300)]);
  });
});
