import { useQueryClient } from '@tanstack/react-query';

import { useAfterSuccess } from './useAfterSuccess';
import { useCurrentDevice } from './useCurrentDevice';
import { showSuccessToast } from '../components/toast';
import { useAppNavigation } from '../navigation/routes';
import { evictDevice } from '../queries/devices';

/** Returns to the Device list, without the current device, once `hasAccessEnded` is true. */
export function useExitDevice(hasAccessEnded: boolean, confirmationText: string): void {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const deviceId = useCurrentDevice().id;

  useAfterSuccess(hasAccessEnded, () => {
    // Both take effect in one render, so DeviceGate never renders without its device.
    navigation.popTo('DeviceList');
    void evictDevice(queryClient, deviceId);
    showSuccessToast(confirmationText);
  });
}
