import type { liveMap as source } from '../en/liveMap';
import type { Translation } from '../translation';

export const liveMap: Translation<typeof source> = {
  mapLabel: 'Mapa de dónde está {{name}}',
  showSatellite: 'Ver imagen de satélite',
  showStreets: 'Ver mapa de calles',
  recenter: 'Centrar el mapa en {{name}}',
  expandSheet: 'Ver las alertas de hoy',
  collapseSheet: 'Ver el mapa',
  is: '{{name}} está {{position}}',
  was: '{{name}} estaba {{position}}',
  lastKnownPosition: 'Última posición conocida',
  since: 'Llegada: {{time}}',
  noOpenAlerts: 'Sin alertas abiertas',
  positionAge: 'Posición: {{age}}',
  approximate: 'Aproximada, margen de {{distance}}',
  explanations: {
    neverConnected: 'Carga el dispositivo y enciéndelo. Las alertas empiezan en cuanto se conecte.',
    noFix:
      'El dispositivo está encendido y las alertas funcionan. Sácalo unos minutos al aire libre para que encuentre su posición.',
    staleFix:
      'El dispositivo está encendido, pero hace un rato que no encuentra su posición. Es normal en interiores.',
    offline:
      'No te llegarán alertas de SOS ni de caída: el dispositivo puede estar apagado o sin cobertura.',
    offlineLowBattery:
      'No te llegarán alertas de SOS ni de caída: el dispositivo puede haberse quedado sin batería.',
  },
  addHome: 'Añadir Casa',
  homeZoneName: 'Casa',
  todaysAlerts: 'Alertas de hoy',
  checkingAlerts: 'Comprobando las alertas…',
  noAlertsToday: 'Hoy no hay alertas.',
};
