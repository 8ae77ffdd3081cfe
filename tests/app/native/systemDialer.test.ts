import { systemDialer } from '@nearwell/app/src/services/native/systemDialer';
import { Linking } from 'react-native';

const openUrl = jest.spyOn(Linking, 'openURL');

describe('systemDialer', () => {
  it('opens a tel: URL', async () => {
    openUrl.mockResolvedValueOnce(true);

    await systemDialer.dialNumber('+34600000001');

    expect(openUrl).toHaveBeenLastCalledWith('tel:+34600000001');
  });

  it('rejects when no app handles the URL', async () => {
    openUrl.mockRejectedValueOnce(new Error('No Activity found'));

    await expect(systemDialer.dialNumber('+34600000001')).rejects.toThrow('No Activity found');
  });

  it('rejects when openURL resolves to false', async () => {
    openUrl.mockResolvedValueOnce(false);

    await expect(systemDialer.dialNumber('+34600000001')).rejects.toThrow('did not open');
  });
});
