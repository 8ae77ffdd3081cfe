import type { caregivers as source } from '../en/caregivers';
import type { Translation } from '../translation';

export const caregivers: Translation<typeof source> = {
  title: 'Cuidadores',
  active: 'Cuidan de {{name}}',
  ownName: '{{name}} (tú)',
  owner: 'Titular',
  alertsOff: 'No recibe alertas',
  hints: {
    alertsOff:
      'Quien tiene las alertas desactivadas puede no enterarse de una emergencia. Debe abrir Nearwell y activar las notificaciones.',
    owner: 'Todos los cuidadores ven el mapa, reciben alertas y pueden editar zonas y reglas.',
    member: 'Solo la persona titular puede invitar o quitar cuidadores.',
  },
  emptyTitle: 'Comparte el cuidado',
  emptyMessage:
    'Invita a un familiar o a un vecino, para que alguien reciba la alerta cuando tú no puedas.',
  invitedCount_one: '{{count}} invitación',
  invitedCount_other: '{{count}} invitaciones',
  offline: 'Conéctate para continuar',
  invite: {
    title: 'Invitar a alguien',
    intro:
      'Le enviaremos un código por correo. Tendrá 7 días para entrar en Nearwell con esa misma dirección y escribirlo.',
    emailLabel: 'Correo de esa persona',
    abilities: 'Esta persona podrá',
    seePosition: 'Ver dónde está y ha estado {{name}}',
    getAlerts: 'Recibir y atender todas las alertas',
    editRules: 'Editar zonas y reglas',
    send: 'Enviar invitación',
    sent: 'Invitación enviada',
  },
  pending: {
    title: 'Invitaciones',
    expiry: 'Caduca: {{time}}',
    sheetTitle: 'Aún sin aceptar',
    message: 'La invitación se envió a {{email}}. Si la reenvías, cambiará el código.',
    resend: 'Reenviar',
    revoke: 'Retirar invitación',
    revoked: 'Invitación retirada',
  },
  remove: {
    action: 'Quitar de los cuidadores',
    confirm: 'Quitar',
    title: '¿Quitar a {{name}}?',
    message: 'Dejará de recibir alertas al instante y ya no verá dónde está {{wearerName}}.',
  },
  review: {
    title: 'Revisa las dos listas de números',
    message:
      'Has quitado a {{name}}, pero el dispositivo aún podría llamar o contestar a un número suyo.',
    autoAnswer: 'Ver respuesta automática',
    sos: 'Ver números SOS',
    done: 'Listo',
  },
  transfer: {
    action: 'Ceder la titularidad',
    confirm: 'Hacer titular',
    title: '¿Hacer titular a {{name}}?',
    message:
      'Seguirás recibiendo todas las alertas. Solo {{name}} podrá cambiar los ajustes, gestionar los cuidadores o deshacer esto.',
    done: '{{name}} es ahora titular',
  },
  leave: {
    action: 'Dejar este dispositivo',
    title: '¿Dejar de cuidar de {{name}}?',
    message: 'Ya no recibirás alertas ni verás el mapa. Para volver, necesitarás otra invitación.',
    confirm: 'Dejar',
    done: 'Ya no recibes las alertas de {{name}}',
  },
};
