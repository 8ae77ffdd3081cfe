import { addMs, MINUTE_MS, SECOND_MS } from '@nearwell/shared';
import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { createPairedDevice } from '../../support/factories';
import { createFamily } from '../../support/family';
import { buildPosition, sendMessages } from '../../support/gateway';
import { pressButton } from '../support/actions';
import { backend } from '../support/backend';
import { renderApp } from '../support/renderApp';

describe('Alert detail', () => {
  it('shows the age of the last known position for an SOS without one', async () => {
    const { owner, device } = await createFamily(backend);
    await backend.advanceClock(25 * MINUTE_MS + 15 * SECOND_MS);
    await sendMessages(backend, device, { type: 'sos' });

    renderApp(owner);

    expect(await screen.findByText(/^25 min ago · Within 12 m/)).toBeOnTheScreen();
    expect(screen.getByText('Last known position: at Home')).toBeOnTheScreen();
  });

  it('follows the wearer while an SOS is open', async () => {
    const { owner, device } = await createFamily(backend);
    await sendMessages(backend, device, { type: 'sos' });
    await sendMessages(backend, device, buildPosition(450));

    renderApp(owner);
    await screen.findByRole('button', { name: 'Acknowledge' });

    expect(screen.getByText('450 m north of Home')).toBeOnTheScreen();
  });

  it("keeps an SOS's exact position when a newer cell fix covers it", async () => {
    const { owner, device } = await createFamily(backend);
    await sendMessages(backend, device, buildPosition(450, { type: 'sos' }));
    await sendMessages(backend, device, buildPosition(900, { src: 'cell', acc: 2000 }));

    renderApp(owner);
    await screen.findByRole('button', { name: 'Acknowledge' });

    expect(screen.getByText('450 m north of Home')).toBeOnTheScreen();
  });

  it("follows a newer cell fix that excludes an SOS's position", async () => {
    const { owner, device } = await createFamily(backend);
    await sendMessages(backend, device, buildPosition(450, { type: 'sos' }));
    await sendMessages(backend, device, buildPosition(4000, { src: 'cell', acc: 2000 }));

    renderApp(owner);
    await screen.findByRole('button', { name: 'Acknowledge' });

    expect(screen.getByText('About 4 km north of Home')).toBeOnTheScreen();
  });

  it("follows a cell fix that is 6 min newer than an SOS's position", async () => {
    const { owner, device } = await createFamily(backend);
    await sendMessages(backend, device, buildPosition(450, { type: 'sos' }));
    await backend.advanceClock(6 * MINUTE_MS);
    await sendMessages(backend, device, buildPosition(900, { src: 'cell', acc: 2000 }));

    renderApp(owner);
    await screen.findByRole('button', { name: 'Acknowledge' });

    expect(screen.getByText('Near Home')).toBeOnTheScreen();
  });

  it('says so when the device has never had a position', async () => {
    const { owner, device } = await createPairedDevice(backend);
    await sendMessages(backend, device, { type: 'sos' });

    renderApp(owner);

    expect(await screen.findByText('No position yet')).toBeOnTheScreen();
  });

  it('says how late a delayed SOS arrived', async () => {
    const { owner, device } = await createFamily(backend);
    await sendMessages(backend, device, {
      type: 'sos',
      at: addMs(await backend.getNow(), -25 * MINUTE_MS),
    });

    renderApp(owner);

    expect(await screen.findByText('This alert arrived 25 min late')).toBeOnTheScreen();
  });

  it('shows the emergency notes on an SOS', async () => {
    const { owner, member, device } = await createFamily(backend);
    await owner.client.patch(`/devices/${device.id}`).send({ emergencyNotes: 'Takes warfarin' });
    await sendMessages(backend, device, { type: 'sos' });

    renderApp(member);

    expect(await screen.findByText('Takes warfarin')).toBeOnTheScreen();
  });

  it('shares the coordinates as text', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const { owner, device } = await createFamily(backend);
    await sendMessages(backend, device, buildPosition(0, { type: 'sos' }));
    renderApp(owner);

    await pressButton('Share the position');

    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('41.38740,2.16860') });
  });
});
