import type { Fix } from '@nearwell/shared';
import type { ReactElement } from 'react';

import { hasLivePosition } from '../../domain/deviceStatus';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { useMapPin } from '../../hooks/useMapPin';
import { useServerNow } from '../../hooks/useNow';
import { useServices } from '../../services/appServices';
import type { MapProps } from '../../services/map';

/** A map with the wearer's pin, once the device has reported a position. */
export function ZoneMap(mapProps: MapProps): ReactElement {
  const { MapView } = useServices();
  const { lastFix } = useCurrentDevice();
  return lastFix ? <PinnedMap fix={lastFix} {...mapProps} /> : <MapView {...mapProps} />;
}

function PinnedMap({ fix, ...mapProps }: MapProps & { fix: Fix }): ReactElement {
  const { MapView } = useServices();
  const device = useCurrentDevice();
  const isLive = hasLivePosition(device, useServerNow());
  const pin = useMapPin(device, fix, isLive ? 'live' : 'stale');
  return <MapView {...mapProps} pin={pin} />;
}
