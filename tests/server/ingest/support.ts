import { createListSchema, fixSchema, MINUTE_MS } from '@nearwell/shared';

import type { PairedDevice } from '../../support/factories';
import { sendMessages } from '../../support/gateway';
import { getAlerts } from '../../support/queries';
import type { TestServer } from '../support/testServer';

/** Returns the server's time plus `offsetMs`, as the `at` of a message. */
export function getTimestamp(server: TestServer, offsetMs = 0) {
  return new Date(server.clock.now().getTime() + offsetMs).toISOString();
}

/** Sends each message in a request of its own, a minute after the previous one. */
export async function sendEachMinute(
  server: TestServer,
  device: { imei: string },
  ...messages: object[]
) {
  for (const message of messages) {
    await server.advanceClock(MINUTE_MS);
    await sendMessages(server, device, message);
  }
}

export function getStatuses(results: { status: string }[]) {
  return results.map(({ status }) => status);
}

/** Returns the types of the device's alerts, oldest first. */
export async function getAlertTypes(paired: PairedDevice) {
  return (await getAlerts(paired)).map(({ type }) => type).reverse();
}

export async function getTodaysFixes(server: TestServer, { owner, device }: PairedDevice) {
  // The Swedish date format is YYYY-MM-DD.
  const day = server.clock.now().toLocaleDateString('sv', { timeZone: device.timeZone });
  const response = await owner.client.get(`/devices/${device.id}/fixes`).query({ day }).expect(200);
  return createListSchema(fixSchema).parse(response.body).items;
}
