import { alertSchema } from '@nearwell/shared';

import type { Caregiver, PairedDevice } from '../../support/factories';
import { sendMessages } from '../../support/gateway';
import { getAlerts } from '../../support/queries';
import type { TestServer } from '../support/testServer';

export const SOS = { type: 'sos' };
export const LOW_BATTERY = { type: 'battery', bat: 19 };

/** Sends `message`, waits for the first attempt of each push, and returns the newest alert. */
export async function raiseAlert(server: TestServer, paired: PairedDevice, message: object) {
  await sendMessages(server, paired.device, message);
  await server.runDueWork();
  const [alert] = await getAlerts(paired);
  return alert!;
}

export async function getAlert(caregiver: Caregiver, { id }: { id: string }) {
  const response = await caregiver.client.get(`/alerts/${id}`).expect(200);
  return alertSchema.parse(response.body);
}

export async function acknowledgeAlert(caregiver: Caregiver, { id }: { id: string }) {
  const response = await caregiver.client.post(`/alerts/${id}/ack`).expect(200);
  return alertSchema.parse(response.body);
}

/** Stores `count` alerts that all have the current time, without pushes. */
export async function insertAlerts(
  server: TestServer,
  { device }: Pick<PairedDevice, 'device'>,
  { count, type, state }: { count: number; type: string; state: string },
) {
  await server.getContext().database.$client.query(
    `INSERT INTO alerts (device_key, type, state, created_at, occurred_at)
     SELECT key, $2, $3, $4, $4 FROM devices, generate_series(1, $5) WHERE id = $1`,
    [device.id, type, state, server.clock.now(), count],
  );
}
