import type { addDevice as source } from '../en/addDevice';
import type { Translation } from '../translation';

export const addDevice: Translation<typeof source> = {
  title: 'Añadir dispositivo',
  progress: 'Paso {{stepNumber}} de {{stepCount}}',
  continue: 'Continuar',
  finish: 'Terminar',
  photoFailed: 'No se ha podido guardar la foto',
  photoFailedHint: 'El dispositivo está añadido. Puedes poner la foto en Ajustes.',
  device: {
    title: 'Dale la vuelta al colgante',
    message: 'El ID es el número de 15 dígitos de su etiqueta, marcado como IMEI.',
    imei: 'ID del dispositivo',
    simNumber: 'Teléfono de la SIM',
    simNumberHint: 'El número del colgante, no el tuyo.',
    alreadyAdded: 'Ya tienes este dispositivo',
    alreadyAddedHint: 'Vuelve atrás para verlo en tu lista.',
  },
  wearer: {
    title: '¿Quién lo va a llevar?',
    message: 'Este nombre aparece en todas las alertas. La foto es opcional.',
    name: 'Nombre de quien lo llevará',
    consentTitle: 'Háblalo antes con esa persona',
    consentMessage:
      'Cuéntale que sus cuidadores verán dónde está y dónde ha estado, y podrán oírla al llamar al colgante.',
  },
  sos: {
    title: '¿A quién llama primero?',
    message: 'El colgante llama a este número cuando {{name}} pulsa SOS o se cae.',
    name: 'Nombre del contacto',
    phone: 'Teléfono SOS',
    phoneHint: 'Puedes añadir dos números más en Ajustes.',
  },
  alerts: {
    screenTitle: 'Notificaciones',
    title: 'Entérate si necesita ayuda',
    message: 'Permite las notificaciones para recibir alertas con Nearwell cerrada.',
    sos: { title: 'SOS', detail: 'Al pulsar el botón' },
    fall: { title: 'Caída', detail: 'Si no se cancela en 10 segundos' },
    battery: { title: 'Batería baja', detail: 'Cuando baja del 20%' },
    allow: 'Permitir notificaciones',
    deniedHint: 'Permite las notificaciones de Nearwell en los ajustes del teléfono.',
    openSettings: 'Abrir ajustes',
    skip: 'Ahora no',
  },
  invite: {
    screenTitle: 'Código de invitación',
    title: 'Cuida en compañía',
    message: 'Escribe el código que la persona titular del colgante ha enviado a {{email}}.',
    yourEmail: 'tu correo',
    codeHint: '¿No lo tienes? Pídele una invitación.',
    submit: 'Aceptar invitación',
  },
};
