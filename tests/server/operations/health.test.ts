import { describe, expect, it, onTestFinished } from 'vitest';

import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function renameTable(oldName: string, newName: string) {
  await server.getContext().database.$client.query(`ALTER TABLE ${oldName} RENAME TO ${newName}`);
  await server.runDueWork();
}

describe('GET /health', () => {
  it('answers 200 without a token', async () => {
    const response = await server.anonymous.get('/health').expect(200);

    expect(response.body).toEqual({ isDatabaseAvailable: true, areWorkersHealthy: true });
  });

  it('answers 503 while a worker fails, although the database responds', async () => {
    await renameTable('push_deliveries', 'renamed_deliveries');
    onTestFinished(() => renameTable('renamed_deliveries', 'push_deliveries'));

    const response = await server.anonymous.get('/health').expect(503);

    expect(response.body).toEqual({ isDatabaseAvailable: true, areWorkersHealthy: false });
  });
});
