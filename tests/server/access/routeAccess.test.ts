import { createApiRouter } from '@nearwell/server/createApiRouter';
import { combineWorkers } from '@nearwell/server/workers/pollingWorker';
import type { Router } from 'express';
import type { Agent } from 'supertest';
import { describe, expect, it } from 'vitest';

import { CALLERS, ROUTE_TABLE } from './routeTable';
import type { Caller, Fixture, RouteCase } from './routeTable';
import { createFixture, resolveRoute } from './support';
import { addMember, createCaregiver } from '../../support/factories';
import { getMembershipPath } from '../members/support';
import { buildImage } from '../settings/support';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

const JPEG = await buildImage().jpeg().toBuffer();

/** Returns "METHOD /path" for each route of `router` and of the routers mounted in it. */
function listRoutes(router: Pick<Router, 'stack'>): string[] {
  return router.stack.flatMap(({ route, handle }) => {
    if (route) return route.stack.map(({ method }) => `${method.toUpperCase()} ${route.path}`);
    return 'stack' in handle ? listRoutes(handle as Router) : [];
  });
}

async function createClients(fixture: Fixture): Promise<Record<Caller, Agent>> {
  const removedMember = await addMember(server, fixture);
  await fixture.owner.client.delete(await getMembershipPath(fixture, removedMember)).expect(204);
  return {
    nobody: server.anonymous,
    gateway: server.gateway,
    stranger: (await createCaregiver(server)).client,
    invitee: fixture.invitee.client,
    removedMember: removedMember.client,
    member: fixture.member.client,
    owner: fixture.owner.client,
  };
}

async function sendValidRequest(client: Agent, fixture: Fixture, { route, buildInput }: RouteCase) {
  const { method, path } = await resolveRoute(fixture, route);
  const input = (await buildInput?.(fixture)) ?? {};
  if (route === 'PUT /devices/:deviceId/photo')
    return client.put(path).attach('photo', JPEG, 'photo.jpg');
  return method === 'get' ? client.get(path).query(input) : client[method](path).send(input);
}

describe('access to routes', () => {
  it('has a table entry for every route of the server', () => {
    const routes = listRoutes(createApiRouter(server.getContext(), combineWorkers([])));

    expect(new Set(ROUTE_TABLE.map(({ route }) => route))).toEqual(new Set(routes));
  });

  it.each(ROUTE_TABLE.map((routeCase) => [routeCase.route, routeCase] as const))(
    '%s answers each caller as expected',
    async (_route, routeCase) => {
      const fixture = await createFixture(server);
      const clients = await createClients(fixture);

      const statuses: Partial<Record<Caller, number>> = {};
      for (const caller of CALLERS) {
        statuses[caller] = (await sendValidRequest(clients[caller], fixture, routeCase)).status;
      }

      expect(statuses).toEqual(routeCase.expected);
    },
  );

  describe.each(['/devices', '/alerts'])('the unfiltered list %s', (path) => {
    it.each(['stranger', 'invitee', 'removedMember'] as const)(
      'is empty for the %s',
      async (caller) => {
        const clients = await createClients(await createFixture(server));

        expect((await clients[caller].get(path)).body.items).toEqual([]);
      },
    );
  });

  const nestedEntityRoutes = ROUTE_TABLE.map(({ route }) => route).filter((route) =>
    /:deviceId\/.*:/.test(route),
  );

  it.each(nestedEntityRoutes)("%s does not reach another device's entity", async (route) => {
    const { owner, device } = await createFixture(server);
    const otherFixture = await createFixture(server);
    const { method, path } = await resolveRoute(
      otherFixture,
      route.replace(':deviceId', device.id),
    );

    await owner.client[method](path).send({}).expect(404);
  });
});
