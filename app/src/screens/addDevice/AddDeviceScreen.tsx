import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { t } from 'i18next';
import { useEffect } from 'react';
import type { ReactElement } from 'react';

import { DeviceStep } from './DeviceStep';
import { SosStep } from './SosStep';
import type { StepRoutes } from './steps';
import { useOpenNewDevice } from './useOpenNewDevice';
import { usePairingDraft } from './usePairingDraft';
import { WearerStep } from './WearerStep';
import { DiscardGuard } from '../../components/DiscardGuard';
import { showToast } from '../../components/toast';
import { useClaimDevice } from '../../queries/devices';
import { useChangePhoto } from '../../queries/photos';
import type { PickedPhoto } from '../../services/appServices';

const Stack = createNativeStackNavigator<StepRoutes>();

/** Each step is a route, so Android's back button and the iOS swipe return to the previous one. */
export function AddDeviceScreen(): ReactElement {
  const draft = usePairingDraft();
  const claim = useClaimDevice();

  usePhotoUpload(claim.data?.id, draft.photo);
  useOpenNewDevice(claim.data);

  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="DeviceStep">
          {() => <DeviceStep draft={draft} claim={claim} />}
        </Stack.Screen>
        <Stack.Screen name="WearerStep">{() => <WearerStep draft={draft} />}</Stack.Screen>
        <Stack.Screen name="SosStep">{() => <SosStep draft={draft} claim={claim} />}</Stack.Screen>
      </Stack.Navigator>
      <DiscardGuard hasUnsavedChanges={draft.isDirty && !claim.isSuccess} />
    </>
  );
}

/** Uploads `photo` once the device exists. Pairing neither waits for the upload nor fails with it. */
function usePhotoUpload(deviceId: string | undefined, photo: PickedPhoto | null): void {
  // Unlike the callbacks of `mutate`, this promise still settles after the screen has unmounted.
  const { mutateAsync: changePhoto } = useChangePhoto();

  useEffect(() => {
    if (deviceId && photo) changePhoto({ deviceId, photo }).catch(showUploadFailure);
  }, [deviceId, photo, changePhoto]);
}

function showUploadFailure(): void {
  showToast({
    icon: 'no-photography',
    tone: 'warning',
    title: t('addDevice.photoFailed'),
    message: t('addDevice.photoFailedHint'),
  });
}
