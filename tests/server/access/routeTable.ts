import { randomUUID } from 'node:crypto';

import { findLatestCode } from '@nearwell/dev/server/InMemoryMailer';

import { buildClaim, createCaregiver, PASSWORD, registerPendant } from '../../support/factories';
import type { Caregiver, PairedDevice } from '../../support/factories';
import { buildPosition } from '../../support/gateway';
import { buildZone } from '../../support/zones';
import type { TestServer } from '../support/testServer';

export interface Fixture extends PairedDevice {
  server: TestServer;
  member: Caregiver;
  invitee: Caregiver;
}

/** The owner is last, because their request may delete the device. */
export const CALLERS = [
  'nobody',
  'gateway',
  'stranger',
  'invitee',
  'removedMember',
  'member',
  'owner',
] as const;
export type Caller = (typeof CALLERS)[number];
type StatusByCaller = Record<Caller, number>;

export interface RouteCase {
  /** The method and the path, as its router declares them. */
  route: string;
  expected: StatusByCaller;
  /** Returns a valid query for a GET route, and a valid body for any other. */
  buildInput?: (fixture: Fixture) => object | Promise<object>;
}

export const ZONE_INPUT = buildZone();
export const RULE_INPUT = {
  type: 'inactivity',
  minutes: 60,
  activeFrom: '08:00',
  activeTo: '22:00',
  enabled: true,
};
const PROFILE_INPUT = { displayName: 'Laura', phone: '+34600112233' };
const PHONE_LIST_INPUT = { items: [{ name: 'Rosa', phone: '+34622000001' }] };

function allowAnyone(status: number): StatusByCaller {
  return { ...allowAccounts(status), nobody: status, gateway: status };
}

function allowAccounts(status: number): StatusByCaller {
  return { ...allowCaregivers(status), stranger: status, invitee: status, removedMember: status };
}

function allowCaregivers(status: number): StatusByCaller {
  return { ...allowOwner(status), member: status };
}

function allowOwner(status: number): StatusByCaller {
  const outsiders = { stranger: 404, invitee: 404, removedMember: 404 };
  return { nobody: 401, gateway: 401, ...outsiders, member: 403, owner: status };
}

const REFUSE_ALL = allowAnyone(401);

function allowGateway(status: number): StatusByCaller {
  return { ...REFUSE_ALL, gateway: status };
}

function defineRoute(
  route: string,
  expected: StatusByCaller,
  buildInput?: RouteCase['buildInput'],
): RouteCase {
  return { route, expected, buildInput };
}

function buildUniqueEmail() {
  return `${randomUUID()}@example.com`;
}

export const ROUTE_TABLE = [
  defineRoute('GET /health', allowAnyone(200)),
  defineRoute('GET /metrics', REFUSE_ALL),

  defineRoute('PUT /gateway/devices/:imei', allowGateway(200), () => ({
    simNumber: '+34611000000',
  })),
  defineRoute('GET /gateway/configs', allowGateway(200), ({ device }) => ({ cursor: device.imei })),
  defineRoute('POST /gateway/messages', allowGateway(200), ({ server, device }) =>
    buildPosition(0, { imei: device.imei, bat: 64, at: server.clock.now().toISOString() }),
  ),

  defineRoute('POST /auth/signup', allowAnyone(201), () => ({
    email: buildUniqueEmail(),
    password: PASSWORD,
    ...PROFILE_INPUT,
  })),
  defineRoute('POST /auth/login', allowAnyone(200), ({ owner }) => ({
    email: owner.account.email,
    password: PASSWORD,
  })),
  defineRoute('POST /auth/reset', allowAnyone(202), () => ({ email: buildUniqueEmail() })),
  defineRoute('POST /auth/reset/confirm', allowAnyone(204), async ({ server }) => {
    const { email } = (await createCaregiver(server)).account;
    await server.anonymous.post('/auth/reset').send({ email }).expect(202);
    return { email, code: findLatestCode(server.mailer.sentEmails, email), password: PASSWORD };
  }),
  defineRoute('POST /auth/logout', allowAccounts(204)),

  defineRoute('GET /account', allowAccounts(200)),
  defineRoute('PATCH /account', allowAccounts(200), () => PROFILE_INPUT),
  defineRoute('POST /account/deletion', allowAccounts(202), () => ({ password: PASSWORD })),
  defineRoute('POST /account/test-notification', allowAccounts(202)),
  defineRoute('POST /push-tokens', allowAccounts(201), () => ({
    token: randomUUID(),
    platform: 'ios',
    locale: 'es-ES',
    allowsCriticalAlerts: true,
  })),

  defineRoute('GET /alerts', allowCaregivers(200), ({ device }) => ({
    deviceId: device.id,
    state: 'open',
    type: 'sos,fall',
    // Not sent, but listed so that the tests of arbitrary input cover it.
    cursor: undefined,
  })),
  defineRoute('GET /alerts/:alertId', allowCaregivers(200)),
  defineRoute('POST /alerts/:alertId/ack', allowCaregivers(200)),

  defineRoute('GET /devices', allowAccounts(200)),
  defineRoute('POST /devices', allowAccounts(201), async ({ server }) =>
    buildClaim(await registerPendant(server)),
  ),
  defineRoute('GET /devices/:deviceId', allowCaregivers(200)),
  defineRoute('PATCH /devices/:deviceId', allowOwner(200), () => ({
    wearerName: 'Carmen',
    timeZone: 'Europe/Madrid',
    positionIntervalMin: 1,
    emergencyNotes: 'Diabetic',
  })),
  defineRoute('GET /devices/:deviceId/latest', allowCaregivers(200)),
  defineRoute('GET /devices/:deviceId/fixes', allowCaregivers(200), () => ({ day: '2027-03-01' })),
  defineRoute('POST /devices/:deviceId/unpair', allowOwner(204), () => ({ wearerName: 'Carmen' })),

  defineRoute('GET /devices/:deviceId/photo', allowCaregivers(200)),
  defineRoute('PUT /devices/:deviceId/photo', allowOwner(200)),
  defineRoute('DELETE /devices/:deviceId/photo', allowOwner(200)),
  defineRoute('GET /devices/:deviceId/sos-contacts', allowOwner(200)),
  defineRoute('PUT /devices/:deviceId/sos-contacts', allowOwner(200), () => PHONE_LIST_INPUT),
  defineRoute('GET /devices/:deviceId/auto-answer-numbers', allowCaregivers(200)),
  defineRoute(
    'PUT /devices/:deviceId/auto-answer-numbers',
    allowOwner(200),
    () => PHONE_LIST_INPUT,
  ),

  defineRoute('GET /devices/:deviceId/members', allowCaregivers(200)),
  defineRoute('POST /devices/:deviceId/members', allowOwner(201), () => ({
    email: buildUniqueEmail(),
  })),
  defineRoute('DELETE /devices/:deviceId/members/:membershipId', allowOwner(204)),
  defineRoute('POST /devices/:deviceId/transfer', allowOwner(200), ({ member }) => ({
    accountId: member.account.id,
  })),
  defineRoute(
    'POST /invites/accept',
    { ...allowAccounts(400), invitee: 200 },
    ({ server, invitee }) => ({
      code: findLatestCode(server.mailer.sentEmails, invitee.account.email),
    }),
  ),

  defineRoute('GET /devices/:deviceId/zones', allowCaregivers(200)),
  defineRoute('POST /devices/:deviceId/zones', allowCaregivers(201), () => ZONE_INPUT),
  defineRoute('PATCH /devices/:deviceId/zones/:zoneId', allowCaregivers(200), () => ZONE_INPUT),
  defineRoute('DELETE /devices/:deviceId/zones/:zoneId', allowCaregivers(204)),
  defineRoute('GET /devices/:deviceId/rules', allowCaregivers(200)),
  defineRoute('POST /devices/:deviceId/rules', allowCaregivers(201), () => RULE_INPUT),
  defineRoute('PATCH /devices/:deviceId/rules/:ruleId', allowCaregivers(200), () => RULE_INPUT),
  defineRoute('DELETE /devices/:deviceId/rules/:ruleId', allowCaregivers(204)),
];
