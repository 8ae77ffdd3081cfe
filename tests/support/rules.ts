import { createListSchema, MINUTE_MS, ruleSchema } from '@nearwell/shared';

import type { TestBackend } from './backend';
import type { PairedDevice } from './factories';
import { sendMessages } from './gateway';
import { createDeviceWithHome } from './zones';

export const NO_ZONE_ALERTS = { notifyEntry: false, notifyExit: false };
const REPORT_INTERVAL_MIN = 10;

export async function createRule({ owner, device }: PairedDevice, input: object) {
  const response = await owner.client.post(`/devices/${device.id}/rules`).send(input).expect(201);
  return ruleSchema.parse(response.body);
}

export async function updateRule({ owner, device }: PairedDevice, ruleId: string, update: object) {
  const request = owner.client.patch(`/devices/${device.id}/rules/${ruleId}`).send(update);
  return ruleSchema.parse((await request.expect(200)).body);
}

export async function getRules({ owner, device }: PairedDevice) {
  const response = await owner.client.get(`/devices/${device.id}/rules`).expect(200);
  return createListSchema(ruleSchema).parse(response.body).items;
}

/** Returns a device whose only alerts come from an out-of-zone rule on Home. */
export async function createDeviceWithOutOfZoneRule(backend: TestBackend, minutes: number) {
  const paired = await createDeviceWithHome(backend, NO_ZONE_ALERTS);
  const rule = await createRule(paired, {
    type: 'out_of_zone',
    zoneIds: [paired.home.id],
    minutes,
  });
  return { ...paired, rule };
}

/** Lets `durationMin` pass, sending `message` often enough to stay online and once at the end. */
export async function sendPeriodicMessages(
  backend: TestBackend,
  device: { imei: string },
  message: object,
  durationMin: number,
) {
  for (let remainingMin = durationMin; remainingMin > 0; remainingMin -= REPORT_INTERVAL_MIN) {
    await backend.advanceClock(Math.min(remainingMin, REPORT_INTERVAL_MIN) * MINUTE_MS);
    await sendMessages(backend, device, message);
  }
}
