import { once } from 'node:events';
import { createSecureServer } from 'node:http2';
import type {
  Http2ServerRequest,
  Http2ServerResponse,
  Http2Session,
  IncomingHttpHeaders,
} from 'node:http2';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

import { certificate } from './credentials';

type ApnsResponse = { status: number; reason: string; timestamp?: number } | 'no_response';

/** Runs until the end of the test. It answers from `queuedResponses` first, and then with 200. */
export async function startApnsMock() {
  const requests: { headers: IncomingHttpHeaders; payload: unknown }[] = [];
  const queuedResponses: ApnsResponse[] = [];
  const connections: Http2Session[] = [];

  async function handleRequest(request: Http2ServerRequest, response: Http2ServerResponse) {
    requests.push({ headers: request.headers, payload: await json(request) });
    const queuedResponse = queuedResponses.shift();
    if (queuedResponse === undefined) {
      response.end();
    } else if (queuedResponse !== 'no_response') {
      const { status, ...body } = queuedResponse;
      response.writeHead(status).end(JSON.stringify(body));
    }
  }

  const server = createSecureServer(certificate);
  server.on('request', (request, response) => void handleRequest(request, response));
  server.on('session', (connection) => connections.push(connection));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function stopMock() {
    server.close();
    for (const connection of connections) connection.destroy();
  }
  onTestFinished(stopMock);

  const url = `https://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { url, requests, queuedResponses, connections, stop: stopMock };
}
