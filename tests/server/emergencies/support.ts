import type { PairedDevice } from '../../support/factories';
import { getAlerts } from '../../support/queries';

export const SOS = { type: 'sos' };
export const FALL = { type: 'fall' };
export const FALL_CANCEL = { type: 'fall_cancel' };

export async function getNewestAlert(paired: PairedDevice) {
  const [alert] = await getAlerts(paired);
  if (!alert) throw new Error(`Device ${paired.device.id} has no alert`);
  return { ...alert, eventTypes: alert.events.map(({ type }) => type) };
}

export async function acknowledgeNewestAlert(paired: PairedDevice) {
  const { id } = await getNewestAlert(paired);
  await paired.owner.client.post(`/alerts/${id}/ack`).expect(200);
}
