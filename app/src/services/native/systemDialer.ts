import { Linking } from 'react-native';

import type { Dialer } from '../appServices';

export const systemDialer: Dialer = {
  // `canOpenURL` is not consulted: it denies any scheme that the app's manifest does not list.
  dialNumber: async (phone) => {
    const wasOpened: unknown = await Linking.openURL(`tel:${phone}`);
    if (wasOpened === false) throw new Error('Linking.openURL did not open the tel: URL');
  },
};
