import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoPicker, PickedPhoto } from '../appServices';

/** The size at which the server stores a photo. */
const PHOTO_WIDTH_PX = 512;
const JPEG_QUALITY = 0.9;

export const libraryPhotoPicker: PhotoPicker = {
  // The system's picker needs no permission, so none is requested.
  pickPhoto: async () => {
    try {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsEditing: true,
        aspect: [1, 1],
      });
      const asset = assets?.[0];
      if (!asset) return { status: 'cancelled' };
      return { status: 'picked', photo: await encodeJpeg(asset.uri) };
    } catch (error) {
      if (isPermissionError(error)) return { status: 'denied' };
      throw error;
    }
  },
};

/** The picker can return many megabytes, in a format that the server cannot read, such as HEIC. */
async function encodeJpeg(sourceUri: string): Promise<PickedPhoto> {
  const image = await ImageManipulator.manipulate(sourceUri)
    .resize({ width: PHOTO_WIDTH_PX })
    .renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // React Native's FormData takes a file as this descriptor, where its types expect a Blob.
  const file = { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
  return { localPhotoUri: uri, file };
}

/** Expo derives an error's code from its native class, as in ERR_USER_REJECTED_PERMISSIONS. */
function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && /_PERMISSIONS?$/.test(String(error.code));
}
