import { createKeyPinning } from '@nearwell/app/src/services/native/createKeyPinning';
import * as PinningLibrary from 'react-native-ssl-public-key-pinning';

jest.mock('react-native-ssl-public-key-pinning');

const library = jest.mocked(PinningLibrary);
const PINS = ['current-pin', 'backup-pin'];
const keyPinning = createKeyPinning('https://api.nearwell.example:8443/v1', PINS);

beforeEach(() => {
  jest.clearAllMocks();
  library.isSslPinningAvailable.mockReturnValue(true);
});

describe('key pinning', () => {
  it("pins the API's host name, with no expiry", async () => {
    await keyPinning.initialize();

    expect(library.initializeSslPinning).toHaveBeenCalledWith({
      'api.nearwell.example': { publicKeyHashes: PINS },
    });
  });

  it('rejects when the library refuses the pins', async () => {
    library.initializeSslPinning.mockRejectedValueOnce(new Error('Invalid pin'));

    await expect(keyPinning.initialize()).rejects.toThrow('Invalid pin');
  });

  it('rejects when the native module is missing', async () => {
    library.isSslPinningAvailable.mockReturnValue(false);

    await expect(keyPinning.initialize()).rejects.toThrow('not linked');
  });

  it('does not subscribe to a missing native module', () => {
    library.isSslPinningAvailable.mockReturnValue(false);

    keyPinning.onMismatch(jest.fn());

    expect(library.addSslPinningErrorListener).not.toHaveBeenCalled();
  });

  it('reports a mismatch', () => {
    const handler = jest.fn();
    keyPinning.onMismatch(handler);
    const [emitError] = library.addSslPinningErrorListener.mock.lastCall!;

    emitError({ serverHostname: 'api.nearwell.example' });

    expect(handler).toHaveBeenCalledTimes(1);
  });
});
