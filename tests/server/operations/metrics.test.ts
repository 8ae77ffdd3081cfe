import { SECOND_MS } from '@nearwell/shared';
import { describe, expect, it } from 'vitest';

import { createPairedDevice } from '../../support/factories';
import { sendMessages } from '../../support/gateway';
import { raiseAlert, SOS } from '../alerts/support';
import { RETRY, startPushOutage } from '../push/support';
import { METRICS_TOKEN, startTestServer } from '../support/testServer';

const server = await startTestServer();

async function getMetric(series: string) {
  const { text } = await server.createClient(METRICS_TOKEN).get('/metrics').expect(200);
  const line = text.split('\n').find((candidate) => candidate.startsWith(`${series} `));
  return Number(line?.slice(series.length) ?? 0);
}

describe('GET /metrics', () => {
  it('refuses a request without its own token', async () => {
    const responses = [
      await server.anonymous.get('/metrics'),
      await server.gateway.get('/metrics'),
    ];

    expect(responses.map(({ status }) => status)).toEqual([401, 401]);
  });

  it('counts gateway messages', async () => {
    const series = 'nearwell_gateway_messages_total{status="accepted"}';
    const { device } = await createPairedDevice(server);
    const initialCount = await getMetric(series);

    await sendMessages(server, device, { type: 'heartbeat' }, { type: 'battery', bat: 80 });

    expect(await getMetric(series)).toBe(initialCount + 2);
  });

  it('measures the latency from the alert to its accepted push, retries included', async () => {
    const series = 'nearwell_push_latency_seconds_sum{priority="high"}';
    const paired = await createPairedDevice(server);
    const initialSum = await getMetric(series);
    server.pushSender.queueResults(paired.owner.pushToken, RETRY);

    await raiseAlert(server, paired, SOS);
    await server.advanceClock(2 * SECOND_MS);

    expect(await getMetric(series)).toBe(initialSum + 2);
  });

  it('reports the age of the oldest push until it is delivered', async () => {
    const series = 'nearwell_oldest_undelivered_push_age_seconds{priority="high"}';
    const paired = await createPairedDevice(server);
    const endOutage = startPushOutage(server, paired.owner);
    await raiseAlert(server, paired, SOS);

    await server.advanceClock(30 * SECOND_MS);
    expect(await getMetric(series)).toBe(30);

    endOutage();
    await server.advanceClock(5 * SECOND_MS);
    expect(await getMetric(series)).toBe(0);
  });
});
