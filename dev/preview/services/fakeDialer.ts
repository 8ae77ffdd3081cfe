import type { Dialer } from '@nearwell/app/src/services/appServices';

import { showSystemNotice } from '../showSystemNotice';

export const fakeDialer: Dialer = {
  dialNumber: (phone) => {
    showSystemNotice(`Dialer: ${phone}`);
    return Promise.resolve();
  },
};
