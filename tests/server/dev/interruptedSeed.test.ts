import { seedDatabase } from '@nearwell/dev/seed/seedDatabase';
import { createTemporaryDatabase } from '@nearwell/dev/server/databases';
import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';

const ROW_COUNTS_QUERY = `SELECT
  (SELECT count(*) FROM accounts) AS accounts,
  (SELECT count(*) FROM alerts) AS alerts,
  (SELECT count(*) FROM fixes) AS fixes`;

it('starts over after a run that did not complete', { timeout: 120_000 }, async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  const client = new pg.Client({ connectionString: database.url });
  await client.connect();
  onTestFinished(() => client.end());
  const now = new Date('2027-03-03T10:42');
  await seedDatabase(database.url, now);
  const expectedRowCounts = (await client.query(ROW_COUNTS_QUERY)).rows;
  await client.query('DROP TABLE dev_seed_completed; DELETE FROM alerts');

  await seedDatabase(database.url, now);

  expect((await client.query(ROW_COUNTS_QUERY)).rows).toEqual(expectedRowCounts);
});
