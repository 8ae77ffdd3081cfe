// The server cannot load under Jest's React Native environment, so it runs as a child process.
import { startTemporaryDevServer } from '../../support/temporaryDevServer';

const server = await startTemporaryDevServer();
process.once('disconnect', () => void server.stop());
process.send!(server.url);
