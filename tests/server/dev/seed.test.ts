import { seedDatabase } from '@nearwell/dev/seed/seedDatabase';
import { EMPTY_LOGIN, MEMBER_LOGIN, OWNER_LOGIN } from '@nearwell/dev/seed/testLogins';
import { ALERT_TYPES } from '@nearwell/shared';
import { expect, it } from 'vitest';

import { getDevice, listAlerts, signIn, startTestDevServer } from './support';

// Local time, like the seed's schedules.
const seededAt = new Date('2027-03-03T10:42');
const server = await startTestDevServer({ seededAt });
const owner = await signIn(server, OWNER_LOGIN);

it.each([
  [
    'Carmen',
    'at home',
    { online: true, positionDescription: { kind: 'in_zone', zoneName: 'Home' } },
  ],
  ['Josep', 'out walking', { online: true, lastFix: { moving: true } }],
  ['Ramon', 'offline with a flat battery', { online: false, batteryPct: 3 }],
])('leaves %s %s', async (wearerName, _state, expectedDevice) => {
  expect(await getDevice(owner, wearerName)).toMatchObject(expectedDevice);
});

it('raises an alert of every type', async () => {
  const alerts = await listAlerts(owner);

  expect(new Set(alerts.map(({ type }) => type))).toEqual(new Set(ALERT_TYPES));
});

it("leaves only Ramon's battery alert unresolved", async () => {
  const alerts = await listAlerts(owner, { state: 'pending,open' });

  expect(alerts).toMatchObject([{ wearerName: 'Ramon', type: 'battery' }]);
});

it('puts the member on the auto-answer list', async () => {
  const member = await signIn(server, MEMBER_LOGIN);

  expect(await getDevice(member, 'Carmen')).toMatchObject({
    role: 'member',
    autoAnswersCaller: true,
  });
});

it('creates an account without devices', async () => {
  const client = await signIn(server, EMPTY_LOGIN);

  expect((await client.get('/devices')).body.items).toEqual([]);
});

it('changes nothing on a second run', async () => {
  const expectedAlerts = await listAlerts(owner);

  await seedDatabase(server.context.config.databaseUrl, seededAt);

  expect(await listAlerts(owner)).toEqual(expectedAlerts);
});
