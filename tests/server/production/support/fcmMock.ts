import { once } from 'node:events';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

import { certificate } from './credentials';

export interface FcmResponse {
  status: number;
  headers?: Record<string, string>;
  body?: object;
}

/**
 * Serves FCM and its OAuth token endpoint until the end of the test. It answers sends from
 * `queuedResponses` first, and then with 200.
 */
export async function startFcmMock() {
  const requests: { path?: string; authorization?: string; payload: unknown }[] = [];
  const tokenAssertions: string[] = [];
  const queuedResponses: FcmResponse[] = [];

  function issueAccessToken(form: URLSearchParams): FcmResponse {
    const tokenNumber = tokenAssertions.push(form.get('assertion') ?? '');
    return { status: 200, body: { access_token: `access-token-${tokenNumber}`, expires_in: 3600 } };
  }

  function acceptMessage({ url, headers }: IncomingMessage, body: string): FcmResponse {
    requests.push({ path: url, authorization: headers.authorization, payload: JSON.parse(body) });
    return queuedResponses.shift() ?? { status: 200, body: { name: 'projects/p/messages/1' } };
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse) {
    const requestBody = await text(request);
    const { status, headers, body } =
      request.url === '/token'
        ? issueAccessToken(new URLSearchParams(requestBody))
        : acceptMessage(request, requestBody);
    response.writeHead(status, { 'Content-Type': 'application/json', ...headers });
    response.end(JSON.stringify(body));
  }

  const server = createServer(certificate);
  server.on('request', (request, response) => void handleRequest(request, response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const url = `https://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { url, requests, tokenAssertions, queuedResponses };
}
