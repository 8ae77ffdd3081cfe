import { RULE_INPUT, ZONE_INPUT } from './routeTable';
import type { Fixture } from './routeTable';
import { addMember, createCaregiver, createPairedDevice } from '../../support/factories';
import { sendMessages } from '../../support/gateway';
import { getAlerts } from '../../support/queries';
import { listMemberships } from '../members/support';
import { buildImage, uploadPhoto } from '../settings/support';
import type { TestServer } from '../support/testServer';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** Each returns a valid value. An entity that a route can delete is created anew for each request. */
const PATH_PARAMETER_FACTORIES: Record<string, (fixture: Fixture) => string | Promise<string>> = {
  ':deviceId': ({ device }) => device.id,
  ':imei': ({ device }) => device.imei,
  ':alertId': async (fixture) => (await getAlerts(fixture))[0]!.id,
  ':zoneId': (fixture) => createEntity(fixture, 'zones', ZONE_INPUT),
  ':ruleId': (fixture) => createEntity(fixture, 'rules', RULE_INPUT),
  ':membershipId': async (fixture) => {
    const { account } = await addMember(fixture.server, fixture);
    const memberships = await listMemberships(fixture);
    return memberships.find(({ accountId }) => accountId === account.id)!.id;
  },
};

/** Creates a device with a member, a pending invite, a photo and an open SOS. */
export async function createFixture(server: TestServer): Promise<Fixture> {
  const paired = await createPairedDevice(server);
  const member = await addMember(server, paired);
  const invitee = await createCaregiver(server);
  await createEntity(paired, 'members', { email: invitee.account.email });
  await uploadPhoto(paired, await buildImage().jpeg().toBuffer()).expect(200);
  await sendMessages(server, paired.device, { type: 'sos' });
  return { ...paired, server, member, invitee };
}

/** Returns the id of the new entity. */
export async function createEntity(
  { owner, device }: Pick<Fixture, 'owner' | 'device'>,
  collection: 'zones' | 'rules' | 'members',
  input: object,
): Promise<string> {
  const response = await owner.client
    .post(`/devices/${device.id}/${collection}`)
    .send(input)
    .expect(201);
  return response.body.id;
}

/** Returns the method of `route`, and its path with a valid value for each parameter. */
export async function resolveRoute(fixture: Fixture, route: string) {
  const [method, pathPattern] = route.split(' ') as [string, string];
  const segments = await Promise.all(
    pathPattern
      .split('/')
      .map(async (segment) =>
        segment.startsWith(':') ? PATH_PARAMETER_FACTORIES[segment]!(fixture) : segment,
      ),
  );
  return { method: method.toLowerCase() as Method, path: segments.join('/') };
}
