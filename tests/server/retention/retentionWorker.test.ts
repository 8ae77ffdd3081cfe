import { rateLimits } from '@nearwell/server/db/schema/index';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@nearwell/shared';
import { describe, expect, it } from 'vitest';

import { findTablesContaining } from './support';
import { createCaregiver, createPairedDevice } from '../../support/factories';
import { buildPosition, sendMessages } from '../../support/gateway';
import { getAlerts, getLatestState } from '../../support/queries';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { database } = server.getContext();

async function countFixes(imeiPattern: string) {
  const { rows } = await database.$client.query(
    'SELECT count(*)::integer FROM fixes JOIN devices ON key = device_key WHERE imei LIKE $1',
    [imeiPattern],
  );
  return rows[0].count;
}

/** Inserts devices whose IMEIs start with `imeiPrefix`, each with fixes up to the current time. */
async function insertDevicesWithFixes(imeiPrefix: string, deviceCount: number, fixCount: number) {
  await database.$client.query(
    `WITH new_pendants AS (
       INSERT INTO pendants (imei, sim_number)
       SELECT $1::text || index, '+34611000000' FROM generate_series(1, $2) AS index
       RETURNING imei
     ), new_devices AS (
       INSERT INTO devices (imei, wearer_name, time_zone)
       SELECT imei, 'Carmen', 'UTC' FROM new_pendants
       RETURNING key
     )
     INSERT INTO fixes (device_key, at, lat, lng, accuracy_m, source)
     SELECT key, $4::timestamptz - index * interval '1 second', 41, 2, 12, 'gps'
     FROM new_devices, generate_series(1, $3) AS index`,
    [imeiPrefix, deviceCount, fixCount, server.clock.now()],
  );
}

async function createDeviceWithExpiredFix() {
  const paired = await createPairedDevice(server);
  await sendMessages(server, paired.device, buildPosition(0));
  await server.advanceClock(91 * DAY_MS);
  return paired;
}

describe('retention of fixes', () => {
  it('deletes a fix after 90 days and keeps a younger one', async () => {
    const { device } = await createPairedDevice(server);
    await sendMessages(server, device, buildPosition(0));
    await server.advanceClock(2 * HOUR_MS);
    await sendMessages(server, device, buildPosition(100));

    await server.advanceClock(90 * DAY_MS - HOUR_MS);

    expect(await countFixes(device.imei)).toBe(1);
  });

  it('deletes the last known position too', async () => {
    const paired = await createDeviceWithExpiredFix();

    expect(await getLatestState(paired)).toMatchObject({ fix: null, device: { lastFixAt: null } });
  });

  it('leaves an SOS working once the last known position is deleted', async () => {
    const paired = await createDeviceWithExpiredFix();

    await sendMessages(server, paired.device, { type: 'sos' });

    expect(await getAlerts(paired)).toMatchObject([{ type: 'sos', state: 'open', lat: null }]);
  });

  it.each([
    { imeiPrefix: '98', deviceCount: 1, fixCount: 12_000 },
    { imeiPrefix: '99', deviceCount: 1200, fixCount: 1 },
  ])(
    'deletes $fixCount fixes of each of $deviceCount devices, over several batches',
    async ({ imeiPrefix, deviceCount, fixCount }) => {
      await insertDevicesWithFixes(imeiPrefix, deviceCount, fixCount);
      expect(await countFixes(`${imeiPrefix}%`)).toBe(deviceCount * fixCount);

      await server.advanceClock(91 * DAY_MS);

      expect(await countFixes(`${imeiPrefix}%`)).toBe(0);
    },
  );
});

describe('retention of credentials', () => {
  it('deletes a session with its push token after 365 days unused', async () => {
    const { account } = await createCaregiver(server);

    await server.advanceClock(365 * DAY_MS);

    expect(await findTablesContaining(server, [account.id])).toEqual(['accounts']);
  });

  it.each([
    { ageDays: 6, expected: ['invites'] },
    { ageDays: 7, expected: [] },
  ])(
    'leaves an invited address in $expected after $ageDays days',
    async ({ ageDays, expected }) => {
      const { owner, device } = await createPairedDevice(server);
      const email = `guest${ageDays}@example.com`;
      await owner.client.post(`/devices/${device.id}/members`).send({ email }).expect(201);

      await server.advanceClock(ageDays * DAY_MS);

      expect(await findTablesContaining(server, [email])).toEqual(expected);
    },
  );

  it('deletes an expired reset code', async () => {
    const { account } = await createCaregiver(server);
    await server.anonymous.post('/auth/reset').send({ email: account.email }).expect(202);

    await server.advanceClock(30 * MINUTE_MS);

    expect(await findTablesContaining(server, [account.id])).not.toContain('password_resets');
  });

  it.each([
    { key: 'expired-counter', expire: 0, expected: [] },
    { key: 'current-counter', expire: Number.MAX_SAFE_INTEGER, expected: ['rate_limits'] },
  ])('leaves the rate limit $key in $expected', async ({ key, expire, expected }) => {
    await database.insert(rateLimits).values({ key, expire });

    await server.runDueWork();

    expect(await findTablesContaining(server, [key])).toEqual(expected);
  });
});
