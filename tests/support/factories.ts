import { findLatestCode } from '@nearwell/dev/server/InMemoryMailer';
import { deviceSchema, sessionSchema } from '@nearwell/shared';
import type { ClaimRequest, Device, SignUpRequest } from '@nearwell/shared';

import type { TestBackend } from './backend';

export const PASSWORD = 'correct horse battery';

let sequenceNumber = 0;

function getUniqueDigits(digitCount: number) {
  sequenceNumber += 1;
  return String(sequenceNumber).padStart(digitCount, '0');
}

export type Caregiver = Awaited<ReturnType<typeof createCaregiver>>;
export type PairedDevice = Awaited<ReturnType<typeof createPairedDevice>>;

/** Signs up an account with a phone number, and registers a push token for its session. */
export async function createCaregiver(
  backend: TestBackend,
  overrides: Partial<SignUpRequest> = {},
) {
  const digits = getUniqueDigits(6);
  const response = await backend.anonymous
    .post('/auth/signup')
    // A distinct documentation-range address keeps a test file under the sign-up limit.
    .set('X-Forwarded-For', `192.0.2.${sequenceNumber % 250}`)
    .send({
      email: `caregiver${digits}@example.com`,
      password: PASSWORD,
      displayName: 'Laura',
      phone: `+34600${digits}`,
      ...overrides,
    })
    .expect(201);
  const { token, account } = sessionSchema.parse(response.body);
  const client = backend.createClient(token);

  const pushToken = `push-token-${digits}`;
  await client.post('/push-tokens').send({ token: pushToken, platform: 'ios' }).expect(201);
  return { account, token, client, pushToken };
}

export async function registerPendant(backend: TestBackend) {
  const pendant = {
    imei: `35693803${getUniqueDigits(7)}`,
    simNumber: `+34611${getUniqueDigits(6)}`,
  };
  await backend.gateway
    .put(`/gateway/devices/${pendant.imei}`)
    .send({ simNumber: pendant.simNumber })
    .expect(201);
  return pendant;
}

export function buildClaim(
  claim: Pick<ClaimRequest, 'imei' | 'simNumber'> & Partial<ClaimRequest>,
) {
  return {
    wearerName: 'Carmen',
    timeZone: 'Europe/Madrid',
    sosContact: { name: 'Rosa', phone: '+34622000001' },
    ...claim,
  };
}

/** Pairs a new pendant with `owner`. */
export async function pairDevice(
  backend: TestBackend,
  owner: Caregiver,
  overrides: Partial<ClaimRequest> = {},
) {
  const claim = buildClaim({ ...(await registerPendant(backend)), ...overrides });
  const response = await owner.client.post('/devices').send(claim).expect(201);
  return { owner, device: deviceSchema.parse(response.body) };
}

/** Pairs a new pendant with a new owner. */
export async function createPairedDevice(
  backend: TestBackend,
  overrides: Partial<ClaimRequest> = {},
) {
  return pairDevice(backend, await createCaregiver(backend), overrides);
}

/** Invites a new account to `device` and accepts the invite. */
export async function addMember(
  backend: TestBackend,
  { owner, device }: { owner: Caregiver; device: Device },
  overrides: Partial<SignUpRequest> = {},
) {
  const member = await createCaregiver(backend, { displayName: 'Marc', ...overrides });
  const { email } = member.account;
  await owner.client.post(`/devices/${device.id}/members`).send({ email }).expect(201);
  const code = findLatestCode(await backend.getSentEmails(), email);
  await member.client.post('/invites/accept').send({ code }).expect(200);
  return member;
}

export function unpairDevice({ owner, device }: PairedDevice, wearerName = device.wearerName) {
  return owner.client.post(`/devices/${device.id}/unpair`).send({ wearerName });
}
