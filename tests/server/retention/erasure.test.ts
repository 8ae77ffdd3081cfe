import { DAY_MS } from '@nearwell/shared';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { findTablesContaining, readAllTables } from './support';
import { PASSWORD } from '../../support/factories';
import type { Caregiver } from '../../support/factories';
import { buildPosition, HOME, sendMessages } from '../../support/gateway';
import { getAlerts } from '../../support/queries';
import { RULE_INPUT, ZONE_INPUT } from '../access/routeTable';
import { createEntity, createFixture } from '../access/support';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

// These tests assert on whole tables, so each needs an empty database.
afterEach(async () => {
  vi.restoreAllMocks();
  await server.getContext().database.$client.query('DELETE FROM devices; DELETE FROM accounts');
});

/** Uses the API to put a row into every table. */
async function populateDatabase() {
  const fixture = await createFixture(server);
  const { owner, member, device } = fixture;
  await createEntity(fixture, 'zones', ZONE_INPUT);
  await createEntity(fixture, 'rules', RULE_INPUT);
  await owner.client
    .put(`/devices/${device.id}/auto-answer-numbers`)
    .send({ items: [owner.account, member.account] })
    .expect(200);
  await server.anonymous.post('/auth/reset').send({ email: member.account.email }).expect(202);
  await sendMessages(server, device, buildPosition(0, HOME), { type: 'sos', at: undefined });
  await server.runDueWork();

  // The push that announces the acknowledgement stays in the outbox.
  vi.spyOn(server.pushSender, 'sendPush').mockResolvedValue({ status: 'retry', reason: 'outage' });
  const [alert] = await getAlerts(fixture);
  await member.client.post(`/alerts/${alert!.id}/ack`).expect(200);
  return fixture;
}

async function listPopulatedTables() {
  const tables = await readAllTables(server);
  return tables.filter(({ rows }) => rows.length > 0).map(({ name }) => name);
}

async function deleteAccounts(...caregivers: Caregiver[]) {
  for (const { client } of caregivers) {
    await client.post('/account/deletion').send({ password: PASSWORD }).expect(202);
  }
  await server.advanceClock(DAY_MS);
}

describe('a scan of every table', () => {
  it('starts from a row in each, so that a new table cannot escape it', async () => {
    await populateDatabase();

    const tables = await readAllTables(server);

    expect(tables.filter(({ rows }) => rows.length === 0)).toEqual([]);
  });

  it("finds only the pendant and the caregivers' accounts after unpairing", async () => {
    const { owner, device } = await populateDatabase();

    await owner.client
      .post(`/devices/${device.id}/unpair`)
      .send({ wearerName: 'Carmen' })
      .expect(204);

    expect(await listPopulatedTables()).toEqual([
      'accounts',
      'password_resets',
      'pendants',
      'push_tokens',
      'rate_limits',
      'sessions',
    ]);
    expect(
      await findTablesContaining(server, [device.id, 'Carmen', '+34622000001', String(HOME.lat)]),
    ).toEqual([]);
  });

  it("finds nothing of a member after the account's purge", async () => {
    const { member } = await populateDatabase();
    const { id, email, phone, displayName } = member.account;

    await deleteAccounts(member);

    const values = [id, email, phone!, `"${displayName}"`, member.pushToken];
    expect(await findTablesContaining(server, values)).toEqual([]);
  });

  it("finds nothing of an invitee after the account's purge", async () => {
    const { invitee } = await populateDatabase();

    await deleteAccounts(invitee);

    expect(await findTablesContaining(server, [invitee.account.id, invitee.account.email])).toEqual(
      [],
    );
  });

  it('finds only the pendant and hashed rate limits once every account is purged', async () => {
    const { owner, member, invitee } = await populateDatabase();

    await deleteAccounts(member, owner, invitee);

    expect(await listPopulatedTables()).toEqual(['pendants', 'rate_limits']);
  });
});
