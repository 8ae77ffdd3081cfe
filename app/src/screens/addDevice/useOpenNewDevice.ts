import type { Device } from '@nearwell/shared';

import { useAfterSuccess } from '../../hooks/useAfterSuccess';
import { useAppNavigation } from '../../navigation/routes';
import { usePushStatusStore } from '../../stores/pushStatusStore';

export function useLacksPushPermission(): boolean {
  return usePushStatusStore(({ status }) => status === 'requestable' || status === 'denied');
}

/** Once `device` is defined, replaces the screen with its Live map, or first with EnableAlerts. */
export function useOpenNewDevice(device: Device | undefined): void {
  const navigation = useAppNavigation();
  const nextRoute = useLacksPushPermission() ? 'EnableAlerts' : 'Device';

  useAfterSuccess(device !== undefined, () => {
    if (device) navigation.replace(nextRoute, { deviceId: device.id });
  });
}
