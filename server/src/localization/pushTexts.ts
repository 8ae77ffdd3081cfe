import type { AlertType, Locale } from '@nearwell/shared';

interface HeadlineValues {
  wearerName: string;
  zoneNames: string;
  ruleDuration: string;
}

interface PushTexts {
  headlines: Record<AlertType, (values: HeadlineValues) => string>;
  formatZoneCount: (count: number) => string;
  formatRepeatedSos: (wearerName: string) => string;
  formatAcknowledgement: (caregiverName: string) => string;
  unnamedCaregiver: string;
  unacknowledged: string;
  formatEventAge: (age: string) => string;
  noPosition: string;
  formatApproximatePosition: (position: string, accuracy: string) => string;
  formatEarlierPosition: (position: string, age: string) => string;
  formatOfflineTitle: (wearerName: string) => string;
  formatOfflineBody: (age: string) => string;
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
    formatZoneCount: (count) => `all ${count} zones`,
    formatRepeatedSos: (wearerName) => `${wearerName} pressed SOS again`,
    formatAcknowledgement: (caregiverName) => `${caregiverName} acknowledged the alert`,
    unnamedCaregiver: 'A caregiver',
    unacknowledged: 'No one has acknowledged yet',
    formatEventAge: (age) => `This happened ${age} ago`,
    noPosition: 'Position not known',
    formatApproximatePosition: (position, accuracy) =>
      `${position} (accurate to about ${accuracy})`,
    formatEarlierPosition: (position, age) => `Position ${age} ago: ${position}`,
    formatOfflineTitle: (wearerName) => `${wearerName}’s device is offline`,
    formatOfflineBody: (age) => `No signal for ${age}. It cannot send alerts until it reconnects.`,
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
    formatZoneCount: (count) => `las ${count} zonas`,
    formatRepeatedSos: (wearerName) => `${wearerName} ha vuelto a pulsar SOS`,
    formatAcknowledgement: (caregiverName) => `${caregiverName} ha confirmado la alerta`,
    unnamedCaregiver: 'Alguien',
    unacknowledged: 'Nadie ha confirmado la alerta todavía',
    formatEventAge: (age) => `Ocurrió hace ${age}`,
    noPosition: 'Posición desconocida',
    formatApproximatePosition: (position, accuracy) =>
      `${position} (precisión aprox. de ${accuracy})`,
    formatEarlierPosition: (position, age) => `Posición de hace ${age}: ${position}`,
    formatOfflineTitle: (wearerName) => `El dispositivo de ${wearerName} está sin conexión`,
    formatOfflineBody: (age) =>
      `Sin señal desde hace ${age}. No puede enviar alertas hasta que vuelva a conectarse.`,
    test: { title: 'Notificación de prueba', body: 'Así suena una alerta de emergencia.' },
  },
};
