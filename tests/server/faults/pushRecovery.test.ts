import { SECOND_MS } from '@nearwell/shared';
import { describe, expect, it } from 'vitest';

import { addMember, createPairedDevice } from '../../support/factories';
import type { Caregiver } from '../../support/factories';
import { getPushes } from '../../support/queries';
import { LOW_BATTERY, raiseAlert, SOS } from '../alerts/support';
import { RETRY } from '../push/support';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function getPushTypes(caregiver: Caregiver) {
  return (await getPushes(server, caregiver)).map(({ data }) => data.type);
}

describe('while an SOS push waits for its retry', () => {
  it('a routine push to the same phone follows it', async () => {
    const paired = await createPairedDevice(server);
    server.pushSender.queueResults(paired.owner.pushToken, RETRY);
    await raiseAlert(server, paired, SOS);

    await raiseAlert(server, paired, LOW_BATTERY);
    await server.advanceClock(SECOND_MS);

    expect(await getPushTypes(paired.owner)).toEqual(['sos', 'battery']);
  });

  it('a routine push to another phone does not wait', async () => {
    const paired = await createPairedDevice(server);
    const member = await addMember(server, paired);
    server.pushSender.queueResults(paired.owner.pushToken, RETRY);
    await raiseAlert(server, paired, SOS);

    await raiseAlert(server, paired, LOW_BATTERY);

    expect(await getPushTypes(member)).toEqual(['sos', 'battery']);
  });
});
