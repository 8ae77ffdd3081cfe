import type { PhotoPicker, PhotoPickResult } from '@nearwell/app/src/services/appServices';

export const filePhotoPicker: PhotoPicker = { pickPhoto };

export const deniedPhotoPicker: PhotoPicker = {
  pickPhoto: () => Promise.resolve({ status: 'denied' }),
};

async function pickPhoto(): Promise<PhotoPickResult> {
  const file = await chooseImageFile();
  if (!file) return { status: 'cancelled' };
  return { status: 'picked', photo: { localPhotoUri: URL.createObjectURL(file), file } };
}

function chooseImageFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}
