import type { alerts as source } from '../en/alerts';
import type { Translation } from '../translation';

export const alerts: Translation<typeof source> = {
  title: 'Alertas',
  filterLabel: 'Mostrar',
  filters: { all: 'Todas', open: 'Abiertas', emergencies: 'Emergencias' },
  empty: {
    all: {
      title: 'Aún no hay alertas',
      message: 'Las alertas de SOS, caída y batería baja están siempre activas. Aparecerán aquí.',
    },
    open: { title: 'No hay alertas abiertas', message: 'No queda nada por atender.' },
    emergencies: {
      title: 'Sin emergencias',
      message: 'No ha habido ninguna alerta de SOS ni de caída.',
    },
  },
  notChecked: {
    title: 'No se han podido comprobar las alertas',
    message: 'No había ninguna la última vez. Conéctate para ver si ha cambiado.',
  },
  showAll: 'Ver todas las alertas',
  summaries: {
    sos: 'SOS pulsado',
    fall: 'Caída detectada',
    possibleFall: 'Posible caída',
    battery: 'Batería baja, {{batteryPct}}%',
    zone_entry: 'Llegó a {{zoneName}}',
    zone_exit: 'Salió de {{zoneName}}',
    out_of_zone: 'Más de {{duration}} fuera',
    inactivity: '{{duration}} sin movimiento',
  },
  sentences: {
    sos: '{{name}} pulsó SOS',
    fall: 'El dispositivo detectó una caída',
    battery: 'La batería bajó al {{batteryPct}}%',
    zone_entry: '{{name}} llegó a {{zoneName}}',
    zone_exit: '{{name}} salió de {{zoneName}}',
    out_of_zone: '{{name}} llevaba más de {{duration}} fuera de {{zoneName}}',
    inactivity: '{{name}} llevaba {{duration}} sin moverse',
  },
  headlines: { sos: '{{name}} ha pulsado\u00A0SOS', fall: '{{name}} puede haberse caído' },
  states: {
    pending: 'En espera',
    open: 'Abierta',
    cancelled: 'Cancelada en el dispositivo',
    acknowledged: 'Alguien se hizo cargo',
    acknowledgedBy: '{{name}} se hizo cargo',
    acknowledgedByYou: 'Te hiciste cargo',
  },
  noPosition: 'Sin posición',
  lastKnownPosition: 'Última posición: {{position}}',
  view: 'Ver',
};
