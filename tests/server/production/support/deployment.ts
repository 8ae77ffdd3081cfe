import { once } from 'node:events';
import { createServer } from 'node:net';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { createTemporaryDatabase } from '@nearwell/dev/server/databases';
import { SMTPServer } from 'smtp-server';
import supertest from 'supertest';
import { expect, onTestFinished } from 'vitest';

import { startApnsMock } from './apnsMock';
import { certificate } from './credentials';
import { createEnvironment } from './environment';
import { startFcmMock } from './fcmMock';
import { spawnServer } from './release';

/** Runs the release over TLS until the end of the test, on a new database and loopback mocks. */
export async function startDeployment(releaseDirectory: string) {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  const apns = await startApnsMock();
  const fcm = await startFcmMock();
  const smtp = await startSmtpMock();
  const environment = await createEnvironment({
    databaseUrl: database.url,
    apnsUrl: apns.url,
    fcmUrl: fcm.url,
    smtpUrl: smtp.url,
    port: await findFreePort(),
  });

  const server = spawnServer(releaseDirectory, {
    ...environment,
    NODE_EXTRA_CA_CERTS: environment.TLS_CERT_FILE,
  });
  await expect.poll(server.getOutput).toContain('Server started');

  function createClient() {
    return supertest.agent(`https://127.0.0.1:${environment.PORT}`).ca(certificate.cert);
  }
  return { ...server, apns, fcm, smtp, environment, createClient };
}

async function startSmtpMock() {
  const emails: string[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, callback) => {
      void text(stream).then((email) => {
        emails.push(email);
        callback();
      });
    },
  });
  const server = smtpServer.listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => new Promise<void>((resolve) => smtpServer.close(resolve)));
  return { url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`, emails };
}

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
