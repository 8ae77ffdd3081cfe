import { HOUR_MS } from '@nearwell/shared';
import fc from 'fast-check';
import type { Response } from 'supertest';
import { describe, expect, it } from 'vitest';

import {
  JSON_PARAMETERS,
  jsonArbitrary,
  replaceEachValue,
  URL_COMPONENT_PARAMETERS,
  urlComponentArbitrary,
} from './arbitraries';
import { buildPosition } from '../../support/gateway';
import { ROUTE_TABLE, ZONE_INPUT } from '../access/routeTable';
import type { Fixture, RouteCase } from '../access/routeTable';
import { createEntity, createFixture, resolveRoute } from '../access/support';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

type InputCase = [route: string, buildInput: RouteCase['buildInput']];

/** The route table has one valid input for each route. Some routes take other shapes as well. */
const INPUT_CASES: InputCase[] = [
  ...ROUTE_TABLE.map(({ route, buildInput }): InputCase => [route, buildInput]),
  [
    'POST /gateway/messages',
    ({ device }) => buildPosition(0, { imei: device.imei, type: 'sos', bat: 64, at: null }),
  ],
  [
    'POST /gateway/messages',
    ({ device }) => ({ imei: device.imei, type: 'config_ack', configVersion: 1 }),
  ],
  [
    'POST /devices/:deviceId/rules',
    async (fixture) => ({
      type: 'out_of_zone',
      zoneIds: [await createEntity(fixture, 'zones', ZONE_INPUT)],
      minutes: 30,
    }),
  ],
];

const BODY_CASES = INPUT_CASES.filter(([route]) => !route.startsWith('GET '));
const QUERY_CASES = INPUT_CASES.filter(([route]) => route.startsWith('GET '));
const PATH_PARAMETER_CASES = ROUTE_TABLE.flatMap(({ route, buildInput }) =>
  (route.match(/:\w+/g) ?? []).map((parameter) => [parameter, route, buildInput] as const),
);

function getClient(fixture: Fixture, route: string) {
  return route.includes(' /gateway/') ? server.gateway : fixture.owner.client;
}

function expectNoServerError(response: Response, input: string) {
  expect(response.status, `status for ${input}`).toBeLessThan(500);
}

describe('arbitrary input never causes a server error', { timeout: 120_000 }, () => {
  it.each(BODY_CASES)('as the body of %s, or as any value in it', async (route, buildInput) => {
    const fixture = await createFixture(server);
    const client = getClient(fixture, route);
    const { method, path } = await resolveRoute(fixture, route);

    const property = fc.asyncProperty(jsonArbitrary, async (json) => {
      // Otherwise a rate limit, or the duplicate check of a message, would answer first.
      server.clock.advance(HOUR_MS);
      for (const body of replaceEachValue(await buildInput?.(fixture), json)) {
        expectNoServerError(await client[method](path).type('json').send(body), body);
      }
    });

    await fc.assert(property, JSON_PARAMETERS);
  });

  it.each(QUERY_CASES)('in the query of %s', async (route, buildInput) => {
    const fixture = await createFixture(server);
    const client = getClient(fixture, route);
    const { path } = await resolveRoute(fixture, route);
    const names = Object.keys((await buildInput?.(fixture)) ?? {});

    const property = fc.asyncProperty(urlComponentArbitrary, async (value) => {
      const queries = names.flatMap((name) => [
        `${name}=${value}`,
        `${name}=${value}&${name}=${value}`,
      ]);
      for (const query of [value, ...queries]) {
        expectNoServerError(await client.get(`${path}?${query}`), query);
      }
    });

    await fc.assert(property, URL_COMPONENT_PARAMETERS);
  });

  it.each(PATH_PARAMETER_CASES)('as %s of %s', async (parameter, route, buildInput) => {
    const fixture = await createFixture(server);
    const client = getClient(fixture, route);
    const { method, path } = await resolveRoute(fixture, route.replace(parameter, '<value>'));
    const body = await buildInput?.(fixture);

    const property = fc.asyncProperty(urlComponentArbitrary, async (value) => {
      expectNoServerError(await client[method](path.replace('<value>', value)).send(body), value);
    });

    await fc.assert(property, URL_COMPONENT_PARAMETERS);
  });
});
