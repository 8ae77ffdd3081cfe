import type { devices as source } from '../en/devices';
import type { Translation } from '../translation';

export const devices: Translation<typeof source> = {
  greeting: 'Hola, {{name}}',
  greetingWithoutName: 'Hola',
  openAccount: 'Cuenta',
  mayNeedHelp_one: '{{names}} puede necesitar ayuda',
  mayNeedHelp_other: '{{names}} pueden necesitar ayuda',
  emptyTitle: 'Aún no hay dispositivos',
  emptyMessage: 'Ten a mano el colgante y el número de su SIM. Son unos dos minutos.',
  add: 'Añadir dispositivo',
  enterInviteCode: 'Tengo un código de invitación',
  inZoneSince: '{{position}} · llegada: {{time}}',
  lastKnownPosition: 'Última posición conocida: {{position}}',
  waitingForPosition: 'Esperando la primera posición',
  neverConnected: 'Aún sin conectar',
  offline: 'Dispositivo sin señal',
  offlineFor: '{{elapsed}} sin señal',
  battery: '{{batteryPct}}% de batería',
};
