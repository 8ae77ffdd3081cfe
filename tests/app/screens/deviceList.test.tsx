import { HOUR_MS } from '@nearwell/shared';
import { screen } from '@testing-library/react-native';

import { pairDevice } from '../../support/factories';
import { createFamily } from '../../support/family';
import { sendMessages } from '../../support/gateway';
import { pressButton } from '../support/actions';
import { backend } from '../support/backend';
import { renderApp } from '../support/renderApp';

describe('Device list', () => {
  it('moves a wearer with an emergency to the top', async () => {
    const { owner } = await createFamily(backend);
    const { device } = await pairDevice(backend, owner, { wearerName: 'Josep' });
    await sendMessages(backend, device, { type: 'sos' });
    renderApp(owner);

    await pressButton('Close');

    const [firstCard] = await screen.findAllByRole('button', { name: /^(Carmen|Josep),/ });
    expect(firstCard).toHaveAccessibleName(/^Josep/);
  });

  it('says for how long a device has been offline', async () => {
    const { owner } = await createFamily(backend);
    await backend.advanceClock(2.5 * HOUR_MS);

    renderApp(owner);

    expect(await screen.findByText('Offline for 2 h')).toBeOnTheScreen();
  });
});
