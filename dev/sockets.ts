import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Rejects with EADDRINUSE when another program listens on `port`. */
export async function assertPortIsFree(port: number): Promise<void> {
  const server = createServer();
  await once(server.listen(port), 'listening');
  await once(server.close(), 'close');
}

/** Forwards TCP connections from `port` to `targetPort`, both on the loopback interface. */
export async function forwardPort(port: number, targetPort: number): Promise<void> {
  const server = createServer((socket) => {
    pipeline(socket, connect(targetPort, '127.0.0.1'), socket, () => socket.destroy());
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
}
