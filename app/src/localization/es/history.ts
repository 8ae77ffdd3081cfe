import type { history as source } from '../en/history';
import type { Translation } from '../translation';

export const history: Translation<typeof source> = {
  title: 'Historial',
  timeZoneNote: 'Horario de {{timeZone}}',
  mapLabel: 'Mapa de dónde estuvo {{name}} este día',
  showWholeDay: 'Ver todo el día en el mapa',
  expandSheet: 'Ver toda la lista',
  collapseSheet: 'Ver el mapa',
  sliderLabel: 'Hora del día',
  sliderHint: 'Desliza o toca el mapa para ver la hora',
  totals: '{{distance}} en {{duration}}',
  noTrips: 'Sin salidas registradas',
  routeUnknown: 'Ruta desconocida',
  calendar: {
    title: 'Elige un día',
    message: 'El historial se guarda {{dayCount}} días.',
    previousMonth: 'Mes anterior',
    nextMonth: 'Mes siguiente',
  },
  periods: {
    trip: 'Recorrió aprox. {{distance}}',
    gap: 'Sin señal',
    stay: 'En un mismo lugar',
    singleFix: 'Una posición registrada',
    approximateStay: 'Posición aproximada',
    approximate: 'Aproximada, margen de {{distance}}',
    partlyApproximate: 'Posición aproximada parte del tiempo',
  },
  times: {
    range: 'De {{start}} a {{end}}',
    until: 'Hasta: {{end}}',
    since: 'Desde: {{start}}',
    allDaySoFar: 'Todo el día, hasta ahora',
    after: 'De {{start}} en adelante',
    lastSignal: 'Última señal: {{time}}',
  },
  outliers_one: 'No se muestra {{count}} posición improbable.',
  outliers_other: 'No se muestran {{count}} posiciones improbables.',
  incomplete: 'Sin actualizar de {{time}} en adelante',
  empty: {
    title: 'Sin movimiento registrado este día',
    message:
      'El dispositivo no envió ninguna posición. Puede que estuviera apagado o sin cobertura.',
    messageUntil:
      'En la última consulta ({{time}}), el dispositivo no había enviado ninguna posición.',
  },
};
