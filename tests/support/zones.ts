import { createListSchema, zoneSchema } from '@nearwell/shared';
import type { ZoneInput } from '@nearwell/shared';

import type { TestBackend } from './backend';
import { createPairedDevice } from './factories';
import type { PairedDevice } from './factories';
import { getPointNorthOfHome } from './gateway';

export function buildCenter(distanceFromHomeM: number) {
  const { lat, lng } = getPointNorthOfHome(distanceFromHomeM);
  return { centerLat: lat, centerLng: lng };
}

/** Returns the zone Home: radius 200 m, both toggles on. */
export function buildZone(overrides: Partial<ZoneInput> = {}): ZoneInput {
  const toggles = { notifyEntry: true, notifyExit: true };
  return { name: 'Home', ...buildCenter(0), radiusM: 200, ...toggles, ...overrides };
}

export async function createZone({ owner, device }: PairedDevice, overrides?: Partial<ZoneInput>) {
  const request = owner.client.post(`/devices/${device.id}/zones`).send(buildZone(overrides));
  return zoneSchema.parse((await request.expect(201)).body);
}

export async function updateZone({ owner, device }: PairedDevice, zoneId: string, update: object) {
  const request = owner.client.patch(`/devices/${device.id}/zones/${zoneId}`).send(update);
  return zoneSchema.parse((await request.expect(200)).body);
}

export async function deleteZone({ owner, device }: PairedDevice, zoneId: string) {
  await owner.client.delete(`/devices/${device.id}/zones/${zoneId}`).expect(204);
}

export async function getZones({ owner, device }: PairedDevice) {
  const response = await owner.client.get(`/devices/${device.id}/zones`).expect(200);
  return createListSchema(zoneSchema).parse(response.body).items;
}

export async function createDeviceWithHome(backend: TestBackend, overrides?: Partial<ZoneInput>) {
  const paired = await createPairedDevice(backend);
  return { ...paired, home: await createZone(paired, overrides) };
}
