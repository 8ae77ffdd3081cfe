import type { Device } from '@nearwell/shared';
import { createContext, use } from 'react';

export const CurrentDeviceContext = createContext<Device | null>(null);

/** Returns the device whose screens are open. DeviceNavigator keeps it up to date. */
export function useCurrentDevice(): Device {
  const device = use(CurrentDeviceContext);
  if (!device) throw new Error('useCurrentDevice must be called inside DeviceNavigator');
  return device;
}
