import type { ZoneInput } from '@nearwell/shared';

import type { TestBackend } from './backend';
import { addMember, createCaregiver, pairDevice } from './factories';
import type { PairedDevice } from './factories';
import { buildPosition, sendMessages } from './gateway';
import { NO_ZONE_ALERTS } from './rules';
import { createZone } from './zones';

export const DEFAULT_NAMES = {
  owner: 'Laura',
  member: 'Marc',
  contact: 'Rosa',
  wearer: 'Carmen',
  secondWearer: 'Josep',
  thirdWearer: 'Ramon',
  homeZone: 'Home',
  secondZone: 'Day centre',
};

export type Family = Awaited<ReturnType<typeof createFamily>>;

/** Adds a zone: by default Home, with a radius of 200 m and both notifications off. */
export function createZoneWithoutAlerts(paired: PairedDevice, overrides: Partial<ZoneInput> = {}) {
  return createZone(paired, { ...NO_ZONE_ALERTS, ...overrides });
}

/** Creates an owner, a member, and a wearer who has just reported from inside Home at 64%. */
export async function createFamily(backend: TestBackend, names = DEFAULT_NAMES) {
  const owner = await createCaregiver(backend, { displayName: names.owner });
  const paired = await pairDevice(backend, owner, {
    wearerName: names.wearer,
    sosContact: { name: names.contact, phone: '+34622000001' },
  });
  const member = await addMember(backend, paired, { displayName: names.member });
  const homeZone = await createZoneWithoutAlerts(paired, { name: names.homeZone });
  await sendMessages(backend, paired.device, buildPosition(20, { moving: false, bat: 64 }));
  return { ...paired, member, homeZone };
}
