import type { Device, Fix } from '@nearwell/shared';
import { useMemo } from 'react';

import { useWearerPhoto } from '../queries/photos';
import type { MapCamera, MapPin, PinTone } from '../services/map';

export type PinnedFix = Pick<Fix, 'lat' | 'lng' | 'accuracyM'>;

/** The space around the accuracy circle, as a multiple of its radius. */
const ACCURACY_MARGIN_RATIO = 1.4;

/** Returns a pin that stays the same object until the position or its appearance changes. */
export function useMapPin(
  device: Device,
  { lat, lng, accuracyM }: PinnedFix,
  tone: PinTone,
): MapPin {
  const { wearerName } = device;
  const localPhotoUri = useWearerPhoto(device);
  return useMemo(
    () => ({ lat, lng, accuracyM, tone, wearerName, localPhotoUri }),
    [lat, lng, accuracyM, tone, wearerName, localPhotoUri],
  );
}

/** Returns a camera that shows the whole accuracy circle, and at least `minRadiusM` around the fix. */
export function useFixCamera({ lat, lng, accuracyM }: PinnedFix, minRadiusM: number): MapCamera {
  const radiusM = Math.max(minRadiusM, accuracyM * ACCURACY_MARGIN_RATIO);
  return useMemo(() => ({ center: { lat, lng }, radiusM }), [lat, lng, radiusM]);
}
