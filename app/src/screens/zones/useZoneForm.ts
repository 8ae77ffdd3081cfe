import { zodResolver } from '@hookform/resolvers/zod';
import { APPROXIMATE_ACCURACY_M, getZoneCenter, zoneInputSchema } from '@nearwell/shared';
import type { Coordinates, Device, Zone, ZoneInput } from '@nearwell/shared';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { hasLivePosition } from '../../domain/deviceStatus';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { useServerNow } from '../../hooks/useNow';

const NEW_ZONE_SETTINGS = { radiusM: 200, notifyEntry: true, notifyExit: true };

const centerSchema = z.object({ lat: z.number(), lng: z.number() });

const formSchema = zoneInputSchema
  .omit({ centerLat: true, centerLng: true })
  // The form holds null until a center is set, and cannot be submitted with it.
  .extend({ center: centerSchema.nullable().pipe(centerSchema) })
  .transform(({ center, ...values }): ZoneInput => ({
    ...values,
    centerLat: center.lat,
    centerLng: center.lng,
  }));

type ZoneFormValues = z.input<typeof formSchema>;

/** A new zone with a `suggestedName` starts centered on the wearer, if their position is exact. */
export function useZoneForm(
  zone: Zone | undefined,
  suggestedName: string | undefined,
): UseFormReturn<ZoneFormValues, unknown, ZoneInput> {
  const device = useCurrentDevice();
  const nowMs = useServerNow();
  const [defaultValues] = useState((): ZoneFormValues => {
    if (zone) return { ...zone, center: getZoneCenter(zone) };
    const center = suggestedName ? getExactPosition(device, nowMs) : null;
    return { ...NEW_ZONE_SETTINGS, name: suggestedName ?? '', center };
  });
  return useForm({ resolver: zodResolver(formSchema), defaultValues });
}

function getExactPosition(device: Device, nowMs: number): Coordinates | null {
  const fix = hasLivePosition(device, nowMs) ? device.lastFix : null;
  return fix && fix.accuracyM <= APPROXIMATE_ACCURACY_M ? { lat: fix.lat, lng: fix.lng } : null;
}
