import { readFile } from 'node:fs/promises';
import { join, relative, resolve, sep } from 'node:path';

import { describe, expect, it } from 'vitest';

import { startDeployment } from './support/deployment';
import { createEnvironment } from './support/environment';
import { buildRelease, ROOT_DIRECTORY, spawnServer } from './support/release';
import { buildClaim, PASSWORD } from '../../support/factories';
import { HOME } from '../../support/gateway';

const ACCOUNT = { email: 'laura@example.com', password: PASSWORD, phone: '+34600000001' };
const PENDANT = { imei: '356938035643809', simNumber: '+34611000001' };
const PUSH_TOKENS = { ios: 'iphone-push-token', android: 'android-push-token' };

const releaseDirectory = await buildRelease();

/** Starts the release, pairs a pendant for an owner with two phones, and waits for an SOS on both. */
async function startDeploymentWithSos() {
  const deployment = await startDeployment(releaseDirectory);
  const { createClient, environment, apns, fcm } = deployment;
  const gateway = createClient().auth(environment.GATEWAY_TOKEN, { type: 'bearer' });
  const session = await createClient().post('/auth/signup').send(ACCOUNT).expect(201);
  const owner = createClient().auth(session.body.token, { type: 'bearer' });
  for (const [platform, token] of Object.entries(PUSH_TOKENS)) {
    await owner.post('/push-tokens').send({ token, platform }).expect(201, { isDeliverable: true });
  }
  await gateway.put(`/gateway/devices/${PENDANT.imei}`).send(PENDANT).expect(201);
  const device = await owner.post('/devices').send(buildClaim(PENDANT)).expect(201);

  await gateway
    .post('/gateway/messages')
    .send({ imei: PENDANT.imei, type: 'sos', ...HOME })
    .expect(200);
  await expect.poll(() => [apns.requests.length, fcm.requests.length]).toEqual([1, 1]);
  return {
    ...deployment,
    owner,
    deviceId: String(device.body.id),
    sessionToken: session.body.token,
  };
}

describe('the build', () => {
  it.each(['main.js', 'passwordWorker.js'])('has nothing from dev/ in %s', async (fileName) => {
    const outputDirectory = join(releaseDirectory, 'dist');
    const sourceMap = JSON.parse(await readFile(join(outputDirectory, `${fileName}.map`), 'utf8'));

    const topDirectories = (sourceMap.sources as string[]).map(
      (source) => relative(ROOT_DIRECTORY, resolve(outputDirectory, source)).split(sep)[0],
    );

    expect(topDirectories).toContain('server');
    expect(['server', 'shared', 'node_modules']).toEqual(expect.arrayContaining(topDirectories));
  });
});

describe('the built server, outside the checkout and over TLS', () => {
  it('carries an SOS from the gateway to APNs and FCM', async () => {
    const { owner, deviceId, apns, fcm } = await startDeploymentWithSos();

    const [{ id: alertId }] = (await owner.get('/alerts').expect(200)).body.items;
    expect(apns.requests).toMatchObject([
      {
        headers: { ':path': `/3/device/${PUSH_TOKENS.ios}`, 'apns-topic': 'com.example.nearwell' },
        payload: {
          aps: { alert: { title: 'Carmen pressed SOS' }, 'interruption-level': 'time-sensitive' },
          body: { type: 'sos', deviceId, alertId },
        },
      },
    ]);
    expect(fcm.requests[0]!.payload).toMatchObject({
      message: {
        token: PUSH_TOKENS.android,
        notification: { title: 'Carmen pressed SOS' },
        android: { priority: 'HIGH', notification: { tag: alertId } },
      },
    });
  });

  it('exits with 0 on SIGTERM, while its push connections are open', async () => {
    const { child, exitCode } = await startDeploymentWithSos();

    child.kill('SIGTERM');

    expect(await exitCode).toBe(0);
  });

  it('logs no secret and no personal data', async () => {
    const deployment = await startDeploymentWithSos();
    const { owner, deviceId, smtp, environment, sessionToken } = deployment;
    await owner
      .post(`/devices/${deviceId}/members`)
      .send({ email: 'marc@example.com' })
      .expect(201);
    const [inviteCode] = /\b\d{8}\b/.exec(smtp.emails[0]!.replace(/^.*?\r\n\r\n/s, ''))!;

    deployment.child.kill('SIGTERM');
    await deployment.exitCode;

    const values = [ACCOUNT, PENDANT, PUSH_TOKENS, HOME].flatMap((record) => Object.values(record));
    values.push(inviteCode, sessionToken, environment.GATEWAY_TOKEN, environment.DATABASE_URL);
    expect(values.filter((value) => deployment.getOutput().includes(String(value)))).toEqual([]);
  });

  it('serves process metrics', async () => {
    const { createClient, environment } = await startDeployment(releaseDirectory);

    const response = await createClient()
      .get('/metrics')
      .auth(environment.METRICS_TOKEN, { type: 'bearer' });

    expect(response.text).toMatch(/^process_resident_memory_bytes \d+/m);
  });

  it('refuses to start without TLS or a declared TLS proxy', async () => {
    const environment = { ...(await createEnvironment()), TLS_CERT_FILE: '', TLS_KEY_FILE: '' };

    const { exitCode, getOutput } = spawnServer(releaseDirectory, environment);

    expect(await exitCode).toBe(1);
    expect(getOutput()).toContain('TLS_CERT_FILE and TLS_KEY_FILE must be set, or TLS_PROXY_COUNT');
  });
});
