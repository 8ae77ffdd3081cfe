import { randomUUID } from 'node:crypto';

import { FakePushGateway, RefusingPushGateway } from '@nearwell/dev/services/FakePushGateway';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createFamily } from '../../support/family';
import type { Family } from '../../support/family';
import { sendMessages } from '../../support/gateway';
import { getAlerts, getPushes } from '../../support/queries';
import { goOffline, pressButton, resumeApp } from '../support/actions';
import { backend } from '../support/backend';
import { network } from '../support/network';
import { renderApp, waitForPushRegistration } from '../support/renderApp';

const ALERTS_OFF = 'Emergency alerts are off';

function buildGatewayOptions() {
  return { apiUrl: backend.url, token: randomUUID() };
}

/** Raises an alert with `message`, and returns the data of a push for it. */
async function raiseAlert(family: Family, message: object) {
  await sendMessages(backend, family.device, message);
  const [alert] = await getAlerts(family);
  return {
    deliveryId: randomUUID(),
    type: alert!.type,
    deviceId: alert!.deviceId,
    alertId: alert!.id,
  };
}

describe('notification permission', () => {
  it('shows the banner when it is denied', async () => {
    const { owner } = await createFamily(backend);

    renderApp(owner, { pushGateway: new RefusingPushGateway(buildGatewayOptions()) });

    expect(await screen.findByText(ALERTS_OFF)).toBeOnTheScreen();
  });

  it('links the banner to system settings', async () => {
    const { owner } = await createFamily(backend);
    const pushGateway = new RefusingPushGateway(buildGatewayOptions());
    const openSettings = jest.spyOn(pushGateway, 'openSettings');
    renderApp(owner, { pushGateway });

    await pressButton('Turn on');

    await waitFor(() => expect(openSettings).toHaveBeenCalled());
  });

  it('hides the banner once it is granted', async () => {
    const { owner } = await createFamily(backend);
    renderApp(owner, {
      pushGateway: new FakePushGateway({ ...buildGatewayOptions(), permission: 'requestable' }),
    });

    await pressButton('Turn on');

    await waitFor(() => expect(screen.queryByText(ALERTS_OFF)).not.toBeOnTheScreen());
  });

  it('is checked again on every foreground', async () => {
    const { pushGateway } = renderApp((await createFamily(backend)).owner);
    await waitForPushRegistration();

    pushGateway.setPermission('denied');
    resumeApp();

    expect(await screen.findByText(ALERTS_OFF)).toBeOnTheScreen();
  });

  it('warns when an emergency would make no sound', async () => {
    const pushGateway = new FakePushGateway({ ...buildGatewayOptions(), permission: 'silent' });

    renderApp((await createFamily(backend)).owner, { pushGateway });

    expect(await screen.findByText('The emergency alarm sound is off')).toBeOnTheScreen();
  });

  it('shows the banner when the phone cannot get a token', async () => {
    const pushGateway = new FakePushGateway(buildGatewayOptions());
    jest.spyOn(pushGateway, 'register').mockRejectedValue(new Error('No push service'));

    renderApp((await createFamily(backend)).owner, { pushGateway });

    expect(await screen.findByText(ALERTS_OFF)).toBeOnTheScreen();
  });

  it('still offers "Turn on" when it is denied and the phone cannot get a token', async () => {
    const pushGateway = new RefusingPushGateway(buildGatewayOptions());
    const register = jest
      .spyOn(pushGateway, 'register')
      .mockRejectedValue(new Error('No push service'));

    renderApp((await createFamily(backend)).owner, { pushGateway });
    await waitFor(() => expect(register).toHaveBeenCalled());
    await screen.findByText('Carmen');

    expect(screen.getByRole('button', { name: 'Turn on' })).toBeOnTheScreen();
  });

  it('does not stop the server from sending an SOS while it is denied', async () => {
    const { owner, device } = await createFamily(backend);
    const gatewayOptions = buildGatewayOptions();
    renderApp(owner, { pushGateway: new RefusingPushGateway(gatewayOptions) });
    await waitFor(() => expect(network.requests.map(({ path }) => path)).toContain('/push-tokens'));
    await waitFor(() => expect(network.pendingCount).toBe(0));

    await sendMessages(backend, device, { type: 'sos' });

    const pushes = await getPushes(backend, { ...owner, pushToken: gatewayOptions.token });
    expect(pushes).toMatchObject([{ data: { type: 'sos' } }]);
  });

  it('tells the other caregivers when it is denied', async () => {
    const { owner, member, device } = await createFamily(backend);

    renderApp(member, {
      pushGateway: new RefusingPushGateway({ apiUrl: backend.url, token: member.pushToken }),
    });

    await waitFor(async () => {
      const response = await owner.client.get(`/devices/${device.id}/members`);
      expect(response.body.items[1]).toMatchObject({ displayName: 'Marc', receivesPushes: false });
    });
  });
});

describe('a tapped push', () => {
  it('opens Alert detail from a cold start', async () => {
    const family = await createFamily(backend);
    const pushGateway = new FakePushGateway(buildGatewayOptions());
    pushGateway.openPush(await raiseAlert(family, { type: 'battery', bat: 19 }));

    renderApp(family.owner, { pushGateway });

    expect(await screen.findByRole('heading', { name: 'Low battery' })).toBeOnTheScreen();
  });

  it('names the emergency when nothing is cached and the server is unreachable', async () => {
    const family = await createFamily(backend);
    const pushGateway = new FakePushGateway(buildGatewayOptions());
    pushGateway.openPush(await raiseAlert(family, { type: 'sos' }));
    network.failure = 'error';

    renderApp(family.owner, { pushGateway });

    expect(await screen.findByText('SOS alert')).toBeOnTheScreen();
  });

  it('leaves the dialer one tap away, even for a caller who is not auto-answered', async () => {
    const family = await createFamily(backend);
    const pushGateway = new FakePushGateway(buildGatewayOptions());
    pushGateway.openPush(await raiseAlert(family, { type: 'sos' }));
    const { dialNumber } = renderApp(family.member, { pushGateway });
    await screen.findByRole('heading', { name: 'Carmen pressed SOS' });

    await pressButton('Call anyway');

    expect(dialNumber).toHaveBeenCalledWith(family.device.simNumber);
  });
});

describe('a push in the foreground', () => {
  it('acceptance check 6: shows the battery alert at 19%, and no second one at 18%', async () => {
    const { owner, device } = await createFamily(backend);
    renderApp(owner);
    await waitForPushRegistration();

    for (const bat of [21, 19, 18]) await sendMessages(backend, device, { type: 'battery', bat });
    await screen.findByRole('button', { name: /low on battery/ });
    resumeApp();

    expect(
      await screen.findByRole('button', { name: /^Carmen, .*18% battery, 1 open alert$/ }),
    ).toBeOnTheScreen();
  });

  it('is shown once when it is delivered twice', async () => {
    const { owner, device } = await createFamily(backend);
    const { pushGateway } = renderApp(owner);
    await waitForPushRegistration();
    const data = { deliveryId: randomUUID(), type: 'device_offline' as const, deviceId: device.id };
    const push = { title: 'Device offline', body: 'No signal', data };
    act(() => pushGateway.emitPush(push));

    act(() => pushGateway.emitPush({ ...push, title: 'Second attempt' }));

    expect(screen.getByText('Device offline')).toBeOnTheScreen();
    expect(screen.queryByText('Second attempt')).not.toBeOnTheScreen();
  });

  it('says who pressed SOS and offers the call even when the server is unreachable', async () => {
    const { owner, device } = await createFamily(backend);
    const { pushGateway, dialNumber } = renderApp(owner);
    await screen.findByText('Carmen');
    await goOffline();
    const data = {
      deliveryId: randomUUID(),
      type: 'sos' as const,
      deviceId: device.id,
      alertId: randomUUID(),
    };

    act(() => pushGateway.emitPush({ title: 'SOS', body: '', data }));
    await screen.findByText('Carmen pressed SOS');
    await pressButton('Call device');

    expect(dialNumber).toHaveBeenCalledWith(device.simNumber);
  });
});
