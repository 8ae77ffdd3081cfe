import type { AlertType, Locale } from '@nearwell/shared';

interface HeadlineValues {
  wearerName: string;
  zoneNames: string;
  ruleDuration: string;
}

interface PushTexts {
  headlines: Record<AlertType, (values: HeadlineValues) => string>;
  zoneCount: (count: number) => string;
  repeatedSos: (wearerName: string) => string;
  acknowledged: (caregiverName: string) => string;
  unnamedCaregiver: string;
  unacknowledged: string;
  eventAge: (age: string) => string;
  noPosition: string;
  approximatePosition: (position: string, accuracy: string) => string;
  earlierPosition: (position: string, age: string) => string;
  offlineTitle: (wearerName: string) => string;
  offlineBody: (age: string) => string;
  test: { title: string; body: string };
}

export const PUSH_TEXTS: Record<Locale, PushTexts> = {
  en: {
    headlines: {
      sos: ({ wearerName }) => `${wearerName} pressed SOS`,
      fall: ({ wearerName }) => `${wearerName} may have fallen`,
      battery: ({ wearerName }) => `${wearerName}’s device is low on battery`,
      zone_entry: ({ wearerName, zoneNames }) => `${wearerName} arrived at ${zoneNames}`,
      zone_exit: ({ wearerName, zoneNames }) => `${wearerName} left ${zoneNames}`,
      out_of_zone: ({ wearerName, zoneNames, ruleDuration }) =>
        `${wearerName} has been away from ${zoneNames} for ${ruleDuration}`,
      inactivity: ({ wearerName, ruleDuration }) =>
        `${wearerName} has not moved for ${ruleDuration}`,
    },
    zoneCount: (count) => `all ${count} zones`,
    repeatedSos: (wearerName) => `${wearerName} pressed SOS again`,
    acknowledged: (caregiverName) => `${caregiverName} acknowledged the alert`,
    unnamedCaregiver: 'A caregiver',
    unacknowledged: 'No one has acknowledged yet',
    eventAge: (age) => `This happened ${age} ago`,
    noPosition: 'Position not known',
    approximatePosition: (position, accuracy) => `${position} (accurate to about ${accuracy})`,
    earlierPosition: (position, age) => `Position ${age} ago: ${position}`,
    offlineTitle: (wearerName) => `${wearerName}’s device is offline`,
    offlineBody: (age) => `No signal for ${age}. It cannot send alerts until it reconnects.`,
    test: { title: 'Test notification', body: 'This is how an emergency alert sounds.' },
  },
  es: {
    headlines: {
      sos: ({ wearerName }) => `${wearerName} ha pulsado SOS`,
      fall: ({ wearerName }) => `${wearerName} puede haberse caído`,
      battery: ({ wearerName }) => `El dispositivo de ${wearerName} tiene poca batería`,
      zone_entry: ({ wearerName, zoneNames }) => `${wearerName} ha llegado a ${zoneNames}`,
      zone_exit: ({ wearerName, zoneNames }) => `${wearerName} ha salido de ${zoneNames}`,
      out_of_zone: ({ wearerName, zoneNames, ruleDuration }) =>
        `${wearerName} lleva ${ruleDuration} fuera de ${zoneNames}`,
      inactivity: ({ wearerName, ruleDuration }) =>
        `${wearerName} lleva ${ruleDuration} sin moverse`,
    },
    zoneCount: (count) => `las ${count} zonas`,
    repeatedSos: (wearerName) => `${wearerName} ha vuelto a pulsar SOS`,
    acknowledged: (caregiverName) => `${caregiverName} ha confirmado la alerta`,
    unnamedCaregiver: 'Alguien',
    unacknowledged: 'Nadie ha confirmado la alerta todavía',
    eventAge: (age) => `Ocurrió hace ${age}`,
    noPosition: 'Posición desconocida',
    approximatePosition: (position, accuracy) => `${position} (precisión aprox. de ${accuracy})`,
    earlierPosition: (position, age) => `Posición de hace ${age}: ${position}`,
    offlineTitle: (wearerName) => `El dispositivo de ${wearerName} está sin conexión`,
    offlineBody: (age) =>
      `Sin señal desde hace ${age}. No puede enviar alertas hasta que vuelva a conectarse.`,
    test: { title: 'Notificación de prueba', body: 'Así suena una alerta de emergencia.' },
  },
};
