import type { Coordinates } from '@nearwell/shared';

import { getGridPoint } from '../streets';

export interface PendantProfile {
  imei: string;
  simNumber: string;
  home: Coordinates;
  /** What the pendant does when the simulator starts. By default it rests and reports. */
  initialAction?: 'stroll' | 'go_silent';
}

export const CARMEN_PENDANT: PendantProfile = {
  imei: '356938035640011',
  simNumber: '+34600000101',
  home: getGridPoint([0.25, -0.25]),
};

export const JOSEP_PENDANT: PendantProfile = {
  imei: '356938035640029',
  simNumber: '+34600000102',
  home: getGridPoint([8, 4]),
  initialAction: 'stroll',
};

export const RAMON_PENDANT: PendantProfile = {
  imei: '356938035640037',
  simNumber: '+34600000103',
  home: getGridPoint([7, -1]),
  initialAction: 'go_silent',
};

/** The pendants that the simulator drives. The seed pairs the first three. */
export const FLEET: readonly PendantProfile[] = [
  CARMEN_PENDANT,
  JOSEP_PENDANT,
  RAMON_PENDANT,
  { imei: '356938035643809', simNumber: '+34600000104', home: getGridPoint([2, -1]) },
  { imei: '356938035643817', simNumber: '+34600000105', home: getGridPoint([-2, 1]) },
  { imei: '356938035643825', simNumber: '+34600000106', home: getGridPoint([2, 2]) },
];
