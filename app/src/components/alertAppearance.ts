import { isEmergencyType } from '@nearwell/shared';
import type { Alert, AlertType } from '@nearwell/shared';

import type { IconName } from './Icon';
import { isActiveEmergency } from '../queries/alerts';
import type { PinTone } from '../services/map';
import type { Tone } from '../styles/colors';

interface AlertAppearance {
  icon: IconName;
  tone: Tone;
}

export const ALERT_TYPE_APPEARANCES: Record<AlertType, AlertAppearance> = {
  sos: { icon: 'sos', tone: 'danger' },
  fall: { icon: 'person-falling', tone: 'accent' },
  battery: { icon: 'battery-alert', tone: 'warning' },
  zone_entry: { icon: 'login', tone: 'primary' },
  zone_exit: { icon: 'logout', tone: 'primary' },
  out_of_zone: { icon: 'timer', tone: 'accent' },
  inactivity: { icon: 'airline-seat-recline-normal', tone: 'accent' },
};

export function getAlertAppearance(alert: Alert): AlertAppearance {
  const { icon, tone } = ALERT_TYPE_APPEARANCES[alert.type];
  if (alert.state === 'cancelled') return { icon, tone: 'neutral' };
  if (alert.state === 'pending') return { icon, tone: 'pendingFall' };
  return { icon, tone: isActiveEmergency(alert) ? 'emergency' : tone };
}

export function getAlertPinTone({ type, state }: Alert): PinTone {
  if (state === 'pending') return 'pending';
  return isEmergencyType(type) && state !== 'cancelled' ? 'emergency' : 'live';
}
