import { libraryPhotoPicker } from '@nearwell/app/src/services/native/libraryPhotoPicker';
import { launchImageLibraryAsync } from 'expo-image-picker';

const mockSave = jest.fn(({ format }: { format: string }) => ({ uri: `file:///photo.${format}` }));
const mockResize = jest.fn(() => ({ renderAsync: () => ({ saveAsync: mockSave }) }));

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => ({ resize: mockResize }) },
}));

const launchPicker = jest.mocked(launchImageLibraryAsync);

function buildCodedError(code: string) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  jest.clearAllMocks();
  launchPicker.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///original.heic', width: 3024, height: 3024 }],
  });
});

describe('libraryPhotoPicker', () => {
  it('returns a HEIC photo as a JPEG file for FormData', async () => {
    expect(await libraryPhotoPicker.pickPhoto()).toEqual({
      status: 'picked',
      photo: {
        localPhotoUri: 'file:///photo.jpeg',
        file: { uri: 'file:///photo.jpeg', name: 'photo.jpg', type: 'image/jpeg' },
      },
    });
  });

  it('scales the photo to 512 px', async () => {
    await libraryPhotoPicker.pickPhoto();

    expect(mockResize).toHaveBeenCalledWith({ width: 512 });
  });

  it('reports a cancelled picker', async () => {
    launchPicker.mockResolvedValue({ canceled: true, assets: null });

    expect(await libraryPhotoPicker.pickPhoto()).toEqual({ status: 'cancelled' });
  });

  it('reports a refused permission as denied', async () => {
    launchPicker.mockRejectedValue(buildCodedError('ERR_USER_REJECTED_PERMISSIONS'));

    expect(await libraryPhotoPicker.pickPhoto()).toEqual({ status: 'denied' });
  });

  it('rejects on any other failure', async () => {
    launchPicker.mockRejectedValue(buildCodedError('ERR_FAILED_TO_READ_IMAGE'));

    await expect(libraryPhotoPicker.pickPhoto()).rejects.toThrow('ERR_FAILED_TO_READ_IMAGE');
  });
});
