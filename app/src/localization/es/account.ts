import type { account as source } from '../en/account';
import type { Translation } from '../translation';

export const account: Translation<typeof source> = {
  title: 'Cuenta',
  profile: {
    edit: 'Editar perfil',
    noPhone: 'Aún sin teléfono',
    nameHint: 'Los demás cuidadores ven este nombre.',
    phoneChanged: 'El colgante guarda sus propios números',
    phoneChangedHint:
      'Después de guardar, su titular debería revisar en Ajustes los números SOS y de respuesta automática.',
    saved: 'Perfil guardado',
  },
  notifications: {
    title: 'Alertas en este teléfono',
    on: 'Alertas de emergencia activadas',
    onHint: 'Este teléfono las permite, incluso con Nearwell cerrada.',
    offHint: 'Podrías no enterarte de un SOS o una caída mientras Nearwell esté cerrada.',
    unknown: 'Aún sin comprobar',
    unknownHint: 'Nearwell lo comprobará en cuanto tenga conexión.',
  },
  doNotDisturb: {
    title: 'El modo No molestar puede silenciar un SOS',
    hint: 'Toca aquí y activa la opción de ignorar No molestar.',
  },
  test: {
    idle: { title: 'Enviar una prueba', hint: 'Comprueba que las alertas te llegan.' },
    sent: { title: 'Prueba enviada', hint: 'Deja esta pantalla abierta hasta que llegue.' },
    received: { title: 'Prueba recibida', hint: 'Las alertas llegan a este teléfono.' },
    notReceived: {
      title: 'La prueba no ha llegado',
      hint: 'Revisa la conexión, desactiva el ahorro de batería y toca para repetirla.',
    },
    failed: { title: 'No se ha enviado la prueba' },
  },
  ringOnSilent: {
    title: 'Que suene siempre',
    summary: 'Oye una llamada SOS también de noche.',
    introTitle: 'No pierdas una llamada SOS',
    introMessage:
      'Tras un SOS o una caída, el colgante llama a sus números SOS. Haz que esa llamada suene siempre.',
    stepsTitle: 'En este teléfono',
    saveContact: 'Guarda el número del colgante como contacto.',
    ios: {
      editContact: 'Abre ese contacto, toca Editar y luego Tono de llamada.',
      allowCalls: 'Activa Excepción por emergencia y toca OK.',
      note: 'Sus llamadas sonarán aunque el teléfono esté silenciado o en un modo de concentración.',
    },
    android: {
      editContact: 'Abre ese contacto y toca la estrella.',
      allowCalls: 'En Ajustes, abre No molestar y permite las llamadas de contactos destacados.',
      note: 'De noche, usa No molestar y deja alto el volumen del tono. Un teléfono silenciado no suena.',
    },
    numbersTitle_one: 'Número que guardar',
    numbersTitle_other: 'Números que guardar',
    share: 'Copiar o compartir el número de {{name}}',
    noDevices: 'El número aparecerá aquí cuando añadas un dispositivo.',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message:
      'Este teléfono no recibirá alertas, ni de SOS ni de caídas, hasta que vuelvas a entrar.',
    confirm: 'Salir y detener las alertas',
    cancel: 'Mantener la sesión',
    reconnect: 'Conéctate para cerrar sesión',
  },
  deletion: {
    action: 'Eliminar mi cuenta y mis datos',
    screenTitle: 'Eliminar cuenta',
    title: 'No se puede deshacer',
    message: 'Tu sesión se cierra en todos los teléfonos y dejas de recibir alertas.',
    profile: {
      title: 'Tus datos',
      detail: 'Tu nombre, correo y teléfono se borran en 30 días como máximo.',
    },
    ownDevices: {
      title: 'Tus dispositivos',
      detail: 'Se desvinculan y dejan de pedir ayuda. Se borran su historial, zonas y alertas.',
    },
    sharedDevices: {
      title: 'Los compartidos contigo',
      detail: 'Dejas de verlos. Siguen funcionando para los demás.',
    },
    passwordHint: 'Escribe tu contraseña para confirmar.',
    reconnect: 'Conéctate para eliminar tu cuenta',
    done: 'Tu cuenta se ha eliminado',
    blocked: {
      title: 'Otros dependen de ti',
      message_one:
        'Eres titular de un dispositivo con más cuidadores. Cede la titularidad o desvincúlalo, y vuelve aquí.',
      message_other:
        'Eres titular de dispositivos con más cuidadores. Cede o desvincula cada uno, y vuelve aquí.',
      transfer: 'Elegir otro titular',
      unpair: 'Desvincular',
      caregivers: 'Compartido con {{names}}',
    },
  },
};
