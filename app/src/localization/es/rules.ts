import type { rules as source } from '../en/rules';
import type { Translation } from '../translation';

export const rules: Translation<typeof source> = {
  title: 'Reglas',
  add: 'Añadir regla',
  yourRules: 'Tus reglas',
  alwaysOn: { title: 'Siempre activas', sos: 'SOS', fall: 'Caída', battery: 'Batería baja' },
  empty: {
    title: 'Aún no hay reglas',
    message: 'Añade una para saber si {{name}} tarda en volver o deja de moverse.',
  },
  types: {
    out_of_zone: {
      title: 'Fuera de zona',
      description: 'Demasiado tiempo sin volver',
    },
    inactivity: { title: 'Inactividad', description: 'Demasiado tiempo sin moverse' },
  },
  sentences: {
    outOfZone: 'Avisar si {{name}} pasa más de {{duration}} fuera de {{zones}}.',
    noZones: 'Avisar si {{name}} pasa más de {{duration}} fuera.',
    inactivity: 'Avisar si {{name}} lleva {{duration}} sin moverse, de día o de noche.',
    inactivityWithHours: 'Avisar si {{name}} lleva {{duration}} sin moverse, de {{from}} a {{to}}.',
    otherZones_one: '{{count}} zona más',
    otherZones_other: '{{count}} zonas más',
  },
  statuses: {
    noZones: 'Zona eliminada. Elige otra.',
    off: 'Desactivada',
    paused: 'En pausa: dispositivo sin señal',
    alerted: 'Alerta enviada: {{time}}',
    away: 'Fuera · Salida: {{time}}',
    atZone: 'Ahora en {{zoneName}}',
    positionUnknown: 'Posición sin confirmar',
  },
  editHint: 'Abre esta regla',
  saved: 'Regla guardada',
  staysOff: 'Está desactivada. Actívala en Reglas.',
  duration: {
    out_of_zone: 'Tiempo fuera',
    inactivity: 'Tiempo sin moverse',
    custom: 'Otro',
    minutes: 'Minutos',
    range: 'De {{min}} a {{max}}.',
  },
  checklist: {
    title: 'Fuera de',
    footnote: 'El tiempo solo cuenta fuera de todas las zonas elegidas.',
    search: 'Buscar zonas',
    noMatch: 'Ninguna zona se llama así.',
    showMore: 'Ver más zonas',
  },
  noZones: {
    title: 'Añade antes una zona',
    message: 'Esta regla cuenta el tiempo que {{name}} pasa fuera de una zona, como su casa.',
  },
  activeHours: {
    title: 'Horario activo',
    toggle: 'Solo a ciertas horas',
    from: 'Desde',
    to: 'Hasta',
    toNextDay: 'Hasta, al día siguiente',
    earlier: '{{label}}: antes',
    later: '{{label}}: más tarde',
    allDay: 'Dormir cuenta como no moverse, así que puede avisarte de noche.',
    timeZone: 'Es la hora local de {{name}} ({{timeZone}}).',
  },
  missing: {
    title: 'Esta regla se ha eliminado',
    message: 'Puede que la haya quitado otra persona. Puedes añadirla de nuevo en Reglas.',
  },
  deletion: {
    title: '¿Eliminar esta regla?',
    message: 'Nadie recibirá más sus alertas. Las anteriores se conservan.',
    confirm: 'Eliminar regla',
  },
};
