import { FakePushSender } from '@nearwell/dev/server/FakePushSender';
import { describe, expect, it } from 'vitest';

import { countRows } from './support';
import { createCaregiver, createPairedDevice } from '../../support/factories';
import { raiseAlert, SOS } from '../alerts/support';
import { startTestServer } from '../support/testServer';

const server = await startTestServer({ pushSenders: { android: new FakePushSender() } });

describe('an iOS token on a server without an iOS sender', () => {
  it('is reported as not deliverable', async () => {
    const { client, pushToken } = await createCaregiver(server);

    const response = await client.post('/push-tokens').send({ token: pushToken, platform: 'ios' });

    expect(response.body).toEqual({ isDeliverable: false });
  });

  it('does not qualify for a test notification', async () => {
    const { client } = await createCaregiver(server);

    const response = await client.post('/account/test-notification').expect(409);

    expect(response.body.error.code).toBe('push_token_missing');
  });

  it('leaves no delivery in the outbox', async () => {
    const paired = await createPairedDevice(server);

    await raiseAlert(server, paired, SOS);

    expect(await countRows(server, 'push_deliveries', paired.owner)).toBe(0);
  });

  it('adds no "sent" event to the timeline', async () => {
    const alert = await raiseAlert(server, await createPairedDevice(server), SOS);

    expect(alert.events.map(({ type }) => type)).toEqual(['raised']);
  });
});
