import type { ServerContext } from '@nearwell/server/context';
import { signUp } from '@nearwell/server/modules/auth/service';
import { resumeSession } from '@nearwell/server/modules/auth/sessions';
import { getDeviceAccess } from '@nearwell/server/modules/devices/deviceAccess';
import type { DeviceAccess } from '@nearwell/server/modules/devices/deviceAccess';
import { claimDevice } from '@nearwell/server/modules/devices/pairing';
import { updateDevice } from '@nearwell/server/modules/devices/service';
import { acceptInvite } from '@nearwell/server/modules/members/acceptInvite';
import { inviteCaregiver } from '@nearwell/server/modules/members/invites';
import { registerPushToken } from '@nearwell/server/modules/push/pushTokens';
import { createRule } from '@nearwell/server/modules/rules/service';
import {
  replaceAutoAnswerNumbers,
  replaceSosContacts,
} from '@nearwell/server/modules/settings/phoneLists';
import { createZone } from '@nearwell/server/modules/zones/service';

import { EMPTY_LOGIN, MEMBER_LOGIN, OWNER_LOGIN, TEST_PASSWORD } from './testLogins';
import type { TestLogin } from './testLogins';
import { WEARERS } from './wearers';
import type { WearerSetup } from './wearers';
import { findLatestCode } from '../server/InMemoryMailer';
import type { DevServer } from '../server/startDevServer';

/** Account ids. */
export interface Caregivers {
  ownerId: string;
  memberId: string;
}

/** Creates the test accounts, and pairs and configures the wearers' pendants. */
export async function createHousehold(server: DevServer): Promise<Caregivers> {
  const { context, mailer } = server;
  const ownerId = await createAccount(context, OWNER_LOGIN);
  const memberId = await createAccount(context, MEMBER_LOGIN);
  await createAccount(context, EMPTY_LOGIN);

  for (const wearer of WEARERS) {
    const access = await pairDevice(context, ownerId, wearer);
    await createZonesAndRules(context, access, wearer);

    await inviteCaregiver(context, access, { email: MEMBER_LOGIN.email }, 'en');
    const code = findLatestCode(mailer.sentEmails, MEMBER_LOGIN.email);
    await acceptInvite(context, memberId, { code });
    if (wearer.pendingInviteEmail) {
      await inviteCaregiver(context, access, { email: wearer.pendingInviteEmail }, 'en');
    }
  }
  return { ownerId, memberId };
}

/** The account gets a push token, so that the timelines of its alerts show a delivery. */
async function createAccount(
  context: ServerContext,
  { displayName, email, phone }: TestLogin,
): Promise<string> {
  const request = { displayName, email, phone, password: TEST_PASSWORD };
  const { token, account } = await signUp(context, request, { ipAddress: 'seed' });
  const session = await resumeSession(context, token);
  if (!session) throw new Error(`The new session of ${email} is not valid`);
  await registerPushToken(context, session, { token: `seed-${account.id}`, platform: 'ios' });
  return account.id;
}

async function pairDevice(
  context: ServerContext,
  ownerId: string,
  { wearerName, pendant, emergencyNotes, sosContacts }: WearerSetup,
): Promise<DeviceAccess> {
  const device = await claimDevice(context, ownerId, {
    imei: pendant.imei,
    simNumber: pendant.simNumber,
    wearerName,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    sosContact: sosContacts[0],
  });
  const access = await getDeviceAccess(context.database, ownerId, device.id);
  await updateDevice(context, access, { emergencyNotes });
  await replaceSosContacts(context, access, { items: sosContacts });
  await replaceAutoAnswerNumbers(context, access, { items: sosContacts });
  return access;
}

async function createZonesAndRules(
  context: ServerContext,
  access: DeviceAccess,
  { zones, outOfZoneRule, inactivityRule }: WearerSetup,
): Promise<void> {
  const zoneIds: string[] = [];
  for (const input of zones) {
    const zone = await createZone(context, access, input);
    if (outOfZoneRule.zoneNames.includes(zone.name)) zoneIds.push(zone.id);
  }
  const { minutes } = outOfZoneRule;
  await createRule(context, access, { type: 'out_of_zone', zoneIds, minutes, enabled: true });
  await createRule(context, access, { type: 'inactivity', ...inactivityRule });
}
