import { accounts } from '@nearwell/server/db/schema/accounts';
import { createLogger } from '@nearwell/server/services/logger';
import { beforeEach, describe, expect, it } from 'vitest';

import { createCaregiver, createPairedDevice } from '../../support/factories';
import { raiseAlert, SOS } from '../alerts/support';
import { startTestServer } from '../support/testServer';

let logLines: string[] = [];
const logger = createLogger('warn', { write: (line) => logLines.push(line) });
const server = await startTestServer({ logger });
const { database } = server.getContext();

function logError(error: unknown) {
  logger.error({ err: error }, 'Operation failed');
}

function getLastEntry() {
  return JSON.parse(logLines.at(-1)!);
}

beforeEach(() => {
  logLines = [];
});

describe('a logged database error', () => {
  async function logDuplicateAccountError() {
    const { email } = (await createCaregiver(server)).account;
    const values = { email, passwordHash: 'secret hash', displayName: 'Rosa\n    at Home' };
    await database
      .insert(accounts)
      .values({ ...values, createdAt: server.clock.now() })
      .catch(logError);
  }

  it("has neither the query's parameters nor the row in pg's detail", async () => {
    await logDuplicateAccountError();

    expect(JSON.stringify(getLastEntry())).not.toMatch(/example\.com|secret hash|Rosa|at Home/);
  });

  it('keeps the statement, the SQLSTATE, the constraint and the stack', async () => {
    await logDuplicateAccountError();

    expect(getLastEntry().err).toMatchObject({
      message: expect.stringContaining('insert into "accounts"'),
      stack: expect.arrayContaining([expect.stringContaining('drizzle-orm')]),
      cause: { code: '23505', message: expect.stringContaining('accounts_email_index') },
    });
  });

  it('omits a value that PostgreSQL quotes in its message', async () => {
    await database.$client.query('SELECT $1::uuid', ['Carmen "Mamá" Vidal']).catch(logError);

    expect(getLastEntry().err.message).toBe('invalid input syntax for type uuid: "[redacted]"');
  });
});

describe('the logger', () => {
  it.each([
    ['550 <laura@example.com> is unknown', '550 <[redacted]> is unknown'],
    ['Cannot dial +34 600 000 001', 'Cannot dial +[redacted]'],
    ['Code 12345678 is wrong', 'Code [redacted] is wrong'],
    ['No zone near 41.3874,2.1686.', 'No zone near [redacted],[redacted].'],
    [`POST /3/device/${'a1'.repeat(32)} failed`, 'POST /3/device/[redacted] failed'],
    ['connect ECONNREFUSED 127.0.0.1:5432', 'connect ECONNREFUSED 127.0.0.1:5432'],
  ])('writes the error "%s" as "%s"', (message, expectedMessage) => {
    logger.error(new Error(message));

    expect(getLastEntry()).toMatchObject({
      msg: expectedMessage,
      err: { message: expectedMessage },
    });
  });

  it('redacts a field with a sensitive name', () => {
    logger.warn({ token: 'abc', lat: 41.3874, status: 503 }, 'Event');

    expect(getLastEntry()).toMatchObject({ token: '[redacted]', lat: '[redacted]', status: 503 });
  });

  it('reports a rejected push with its reason, and without its token or text', async () => {
    const paired = await createPairedDevice(server);
    const reason = 'APNs 400 BadTopic';
    server.pushSender.queueResults(paired.owner.pushToken, { status: 'rejected', reason });

    await raiseAlert(server, paired, SOS);

    expect(getLastEntry()).toMatchObject({ msg: 'Push was not delivered', reason });
    expect(logLines.join()).not.toMatch(/push-token|Carmen/);
  });
});
