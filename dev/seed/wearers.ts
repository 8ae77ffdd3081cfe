import type {
  Coordinates,
  InactivityRuleInput,
  SosContactInput,
  ZoneInput,
} from '@nearwell/shared';

import { MEMBER_LOGIN, OWNER_LOGIN } from './testLogins';
import { CARMEN_PENDANT, JOSEP_PENDANT, RAMON_PENDANT } from '../simulator/fleet';
import type { PendantProfile } from '../simulator/fleet';
import { getGridPoint, GRID_ORIGIN } from '../streets';

export interface WearerSetup {
  wearerName: string;
  pendant: PendantProfile;
  emergencyNotes: string;
  sosContacts: [SosContactInput, ...SosContactInput[]];
  zones: ZoneInput[];
  outOfZoneRule: { zoneNames: string[]; minutes: number };
  inactivityRule: Omit<InactivityRuleInput, 'type'>;
  pendingInviteEmail?: string;
}

export const PLACES = {
  dayCentre: getGridPoint([4, 1]),
  market: getGridPoint([-2, -3]),
  gardens: getGridPoint([3, 2]),
  sistersFlat: getGridPoint([-6, 6]),
  cafe: getGridPoint([10, 7]),
  park: getGridPoint([6.7, 9.7]),
  parkCorner: getGridPoint([5, 9]),
  seafront: getGridPoint([10, 14]),
};

const LAURA = { name: OWNER_LOGIN.displayName, phone: OWNER_LOGIN.phone };
const MARC = { name: MEMBER_LOGIN.displayName, phone: MEMBER_LOGIN.phone };

export const CARMEN: WearerSetup = {
  wearerName: 'Carmen',
  pendant: CARMEN_PENDANT,
  emergencyNotes:
    'Takes a blood thinner (apixaban). Allergic to penicillin. Her neighbour Rosa, in flat 2B, has a spare key.',
  sosContacts: [LAURA, MARC],
  zones: [
    buildZone('Home', GRID_ORIGIN, 120),
    { ...buildZone('Day centre', PLACES.dayCentre, 100), notifyExit: false },
    { ...buildZone('Market', PLACES.market, 80), notifyEntry: false, notifyExit: false },
  ],
  outOfZoneRule: { zoneNames: ['Home', 'Day centre'], minutes: 90 },
  inactivityRule: { minutes: 180, activeFrom: '08:00', activeTo: '21:00', enabled: true },
  pendingInviteEmail: 'nuria@example.com',
};

export const JOSEP: WearerSetup = {
  wearerName: 'Josep',
  pendant: JOSEP_PENDANT,
  emergencyNotes: 'Type 2 diabetes, takes metformin. Hard of hearing: speak slowly and clearly.',
  sosContacts: [MARC, LAURA, { name: 'Pilar (neighbour)', phone: '+34600000004' }],
  zones: [
    { ...buildZone('Home', JOSEP_PENDANT.home, 100), notifyExit: false },
    { ...buildZone('Café', PLACES.cafe, 60), notifyEntry: false, notifyExit: false },
    { ...buildZone('Park', PLACES.park, 70), notifyEntry: false, notifyExit: false },
  ],
  // The simulator's stroll passes through Park on every lap, which keeps this rule from firing.
  outOfZoneRule: { zoneNames: ['Home', 'Café', 'Park'], minutes: 60 },
  inactivityRule: { minutes: 240, activeFrom: '09:00', activeTo: '20:00', enabled: true },
};

export const RAMON: WearerSetup = {
  wearerName: 'Ramon',
  pendant: RAMON_PENDANT,
  emergencyNotes: 'Has a pacemaker and walks with a stick. The concierge can open the door.',
  sosContacts: [LAURA, MARC],
  zones: [
    { ...buildZone('Home', RAMON_PENDANT.home, 100), notifyEntry: false },
    { ...buildZone('Day centre', PLACES.dayCentre, 100), notifyExit: false },
  ],
  outOfZoneRule: { zoneNames: ['Home', 'Day centre'], minutes: 60 },
  inactivityRule: { minutes: 720, activeFrom: null, activeTo: null, enabled: false },
};

export const WEARERS = [CARMEN, JOSEP, RAMON];

function buildZone(name: string, { lat, lng }: Coordinates, radiusM: number): ZoneInput {
  return { name, centerLat: lat, centerLng: lng, radiusM, notifyEntry: true, notifyExit: true };
}
