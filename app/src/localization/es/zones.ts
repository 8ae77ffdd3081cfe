import type { zones as source } from '../en/zones';
import type { Translation } from '../translation';

export const zones: Translation<typeof source> = {
  title: 'Zonas',
  add: 'Añadir zona',
  count_one: '{{count}} zona',
  count_other: '{{count}} zonas',
  mapLabel: 'Mapa de todas las zonas',
  hereNow: 'Aquí ahora',
  notifications: {
    both: 'Avisa al entrar y al salir',
    entry: 'Solo avisa al entrar',
    exit: 'Solo avisa al salir',
    none: 'No avisa al entrar ni al salir',
  },
  empty: {
    title: 'Aún no hay zonas',
    message: 'Marca sus lugares habituales y sabrás cuándo llega o sale {{name}}.',
  },
  editor: {
    title: 'Zona',
    mapLabel: 'Mapa de esta zona',
    hints: {
      setCenter: 'Mantén pulsado para fijar el centro',
      moveCenter: 'Mantén pulsado para mover el centro',
      noPosition: 'Aún no hay posición. Acerca el mapa y mantén pulsado.',
      centerRequired: 'Falta el centro: mantén pulsado el mapa.',
    },
    useCurrentPosition: 'Usar la posición actual',
    useLastPosition: 'Usar la última posición',
    name: 'Nombre de la zona',
    radius: 'Radio',
    notifyEntry: 'Avisar al entrar',
    notifyExit: 'Avisar al salir',
    saved: 'Zona guardada',
  },
  missing: {
    title: 'Esta zona se ha eliminado',
    message: 'Puede que la haya quitado otra persona. Puedes añadirla de nuevo en Zonas.',
  },
  deletion: {
    title: '¿Eliminar {{name}}?',
    message: 'Nadie recibirá más alertas de esta zona. Las anteriores se conservan.',
    confirm: 'Eliminar zona',
    affectedRules_one: 'Esto cambia {{count}} regla',
    affectedRules_other: 'Esto cambia {{count}} reglas',
    ruleTurnsOff: 'Se desactiva: es su única zona',
    ruleContinues: 'Conserva sus otras zonas',
    moreRules: 'Y {{count}} más. Revisa después las reglas.',
    rulesUnknown: 'Las reglas que solo usen esta zona se desactivarán.',
  },
};
