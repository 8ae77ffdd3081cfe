import { screen } from '@testing-library/react-native';

import { createFamily } from '../../support/family';
import { goOffline, openDevice, pressButton } from '../support/actions';
import { backend } from '../support/backend';
import { renderApp } from '../support/renderApp';

describe('Call device', () => {
  it('acceptance check 12: opens the dialer with the SIM number for an allowed caller', async () => {
    const { owner, device } = await createFamily(backend);
    const { dialNumber } = renderApp(owner);
    await openDevice();

    await pressButton('Call device');

    expect(dialNumber).toHaveBeenCalledWith(device.simNumber);
  });

  it('warns a caller who is not on the auto-answer list before dialing', async () => {
    const { member } = await createFamily(backend);
    const { dialNumber } = renderApp(member);
    await openDevice();

    await pressButton('Call device');

    expect(
      await screen.findByText('Your number is not on the auto-answer list.'),
    ).toBeOnTheScreen();
    expect(dialNumber).not.toHaveBeenCalled();
  });

  it('dials after "Call anyway"', async () => {
    const { member, device } = await createFamily(backend);
    const { dialNumber } = renderApp(member);
    await openDevice();
    await pressButton('Call device');

    await pressButton('Call anyway');

    expect(dialNumber).toHaveBeenCalledWith(device.simNumber);
  });

  it('offers to add a phone number when the profile has none', async () => {
    const { member } = await createFamily(backend);
    await member.client.patch('/account').send({ phone: null }).expect(200);
    renderApp(member);
    await openDevice();

    await pressButton('Call device');

    expect(await screen.findByRole('button', { name: 'Add my phone number' })).toBeOnTheScreen();
  });

  it('leads an owner whose number is missing to the auto-answer list', async () => {
    const { owner } = await createFamily(backend);
    await owner.client.patch('/account').send({ phone: '+34633000001' }).expect(200);
    renderApp(owner);
    await openDevice();
    await pressButton('Call device');

    await pressButton('Allow my number');

    expect(await screen.findByRole('heading', { name: 'Auto-answer' })).toBeOnTheScreen();
  });

  it('dials while the app is offline', async () => {
    const { owner, device } = await createFamily(backend);
    const { dialNumber } = renderApp(owner);
    await openDevice();
    await goOffline();

    await pressButton('Call device');

    expect(dialNumber).toHaveBeenCalledWith(device.simNumber);
  });

  it('shows the number when the phone has no dialer', async () => {
    const { owner } = await createFamily(backend);
    renderApp(owner, { dialer: { dialNumber: () => Promise.reject(new Error('No dialer')) } });
    await openDevice();

    await pressButton('Call device');

    expect(await screen.findByText(/^Call \+34 611 .* from a phone\.$/)).toBeOnTheScreen();
  });
});
