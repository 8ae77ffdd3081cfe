import type { Device } from '@nearwell/shared';
import { skipToken, useQuery } from '@tanstack/react-query';

import { getDeviceKey, useDeviceMutation } from './devices';
import type { Mutation } from './queryClient';
import { deletePhoto, downloadPhoto, uploadPhoto } from '../api/endpoints/photos';
import type { PickedPhoto } from '../services/appServices';

interface PhotoChange {
  deviceId: string;
  /** Null removes the photo. */
  photo: PickedPhoto | null;
}

/** Returns the wearer's photo as a data: URI, or undefined while there is none to show. */
export function useWearerPhoto({ id, wearerPhotoUrl }: Device): string | undefined {
  return useQuery({
    queryKey: getDeviceKey(id, 'photo', wearerPhotoUrl ?? ''),
    queryFn: wearerPhotoUrl ? ({ signal }) => downloadPhoto(wearerPhotoUrl, signal) : skipToken,
    // The URL changes with the photo.
    staleTime: Infinity,
  }).data;
}

export function useChangePhoto(): Mutation<Device, PhotoChange> {
  return useDeviceMutation(({ deviceId, photo }: PhotoChange) =>
    photo ? uploadPhoto(deviceId, photo.file) : deletePhoto(deviceId),
  );
}
