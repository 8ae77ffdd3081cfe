import { runInTransaction } from '@nearwell/server/db/database';
import type { Transaction } from '@nearwell/server/db/database';
import type { AlertQuery } from '@nearwell/server/modules/alerts/alertQuery';
import { listAlerts } from '@nearwell/server/modules/alerts/alertService';
import { describe, expect, it } from 'vitest';

import { insertAlerts } from './support';
import { createPairedDevice } from '../../support/factories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { database } = server.getContext();

// With these statistics the planner expects a quarter of the rows to be open emergencies.
const paired = await createPairedDevice(server);
await insertAlerts(server, paired, { count: 1, type: 'sos', state: 'open' });
await insertAlerts(server, paired, { count: 25_000, type: 'sos', state: 'acknowledged' });
await insertAlerts(server, paired, { count: 25_000, type: 'zone_exit', state: 'open' });
await database.$client.query('ANALYZE');

async function getReadRowCount(transaction: Transaction) {
  const { rows } = await transaction.$client.query(
    `SELECT seq_tup_read + idx_tup_fetch AS count
     FROM pg_stat_xact_user_tables WHERE relname = 'alerts'`,
  );
  return Number(rows[0].count);
}

function countRowsReadBy(query: AlertQuery) {
  return runInTransaction(database, async (transaction) => {
    const initialCount = await getReadRowCount(transaction);
    await listAlerts(transaction, paired.owner.account.id, query);
    return (await getReadRowCount(transaction)) - initialCount;
  });
}

describe('with 50,000 stored alerts', () => {
  const now = server.clock.now();

  it.each<[string, AlertQuery]>([
    ['the first page', {}],
    ['a later page', { cursor: { createdAt: now, occurredAt: now, sequenceNumber: 20_000 } }],
    ['the poll for emergencies', { state: ['pending', 'open'], type: ['sos', 'fall'] }],
  ])('%s reads fewer than 150 rows', async (_name, query) => {
    const rowCount = await countRowsReadBy(query);

    expect(rowCount).toBeGreaterThan(0);
    expect(rowCount).toBeLessThan(150);
  });
});
