import { fireEvent, screen } from '@testing-library/react-native';

import { fireMapEvent } from '../native/mapSupport';

/** Lays out the map with the label `name` and reports it ready, so that its overlays mount. */
export async function loadMap(name: string | RegExp) {
  const frame = await screen.findByRole('img', { name });
  fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
  fireMapEvent('mapReady');
}
